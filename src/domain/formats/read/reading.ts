import type { SideMapping } from '../../sides';
import type { Take } from '../../take';
import type { TakeLabels } from '../jsonFormat';

export interface Reading {
  take: Take;
  /** The kind of file, in words. */
  formatName: string;
  /** What was exchanged to put the file on the subject's own sides. */
  sides: SideMapping;
  /** When to doubt that, in a sentence. */
  sidesAdvice?: string;
  /** Whatever else was decided or left out, a sentence each. */
  remarks: string[];
  labels: TakeLabels;
}

/** Work that yields the fraction done whenever its caller may pause. */
export type Steps<Result> = Generator<number, Result, void>;

/** The option that would let a file be read. */
export type Question = 'timeUnit' | 'rateHz' | 'liveLinkHeader';

/** A fault of the file, as opposed to one of the app. */
export class ReadError extends Error {
  readonly reason: string;
  /** "row 12", counted as a spreadsheet shows it, or "frame 12". */
  readonly place?: string;
  readonly question?: Question;

  constructor(reason: string, { place, question }: { place?: string; question?: Question } = {}) {
    super(reason);
    this.reason = reason;
    this.place = place;
    this.question = question;
  }

  inFile(fileName: string): ReadError {
    this.message = `${fileName}${this.place ? `, ${this.place}` : ''}: ${this.reason}`;
    return this;
  }
}

export function rowError(row: number, reason: string): ReadError {
  return new ReadError(reason, { place: `row ${row}` });
}

/** A cell as an error message shows it. Beyond ASCII its encoding is unknown. */
export function quoted(cell: string): string {
  const shown = cell.slice(0, 30).replace(/[^ -~]+/g, '?');
  return `“${shown}${cell.length > 30 ? '…' : ''}”`;
}
