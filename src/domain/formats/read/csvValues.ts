import { CHANNEL_KEYS, TRACKED } from '../../frame';
import type { ChannelColumn, CsvHeader } from './csvHeader';
import type { CsvSource } from './csvSource';
import { isMissing, numberIn } from './csvText';
import { ReadError, quoted, rowError } from './reading';

/** Trackers stray a little outside 0–1. Further out, the column is on another scale. */
const STRAY = 0.5;
const NO = /^\s*(0([.,]0*)?|false|no)\s*$/i;

/** A row that stops early: harmless at the end of a file, and a fault anywhere else. */
export class IncompleteRow extends ReadError {
  constructor(row: number, reason: string) {
    super(reason, { place: `row ${row}` });
  }
}

const widthReason = (cells: string[], names: string[]): string =>
  `The row has ${cells.length} cells, but the header has ${names.length}.`;

function numberAt(cells: string[], { at, title }: ChannelColumn, row: number): number {
  const cell = cells[at];
  const value = numberIn(cell);
  if (!Number.isNaN(value)) {
    return value;
  }
  if (isMissing(cell)) {
    throw new IncompleteRow(row, `${title} has no value.`);
  }
  const reason = `${title} is ${quoted(cell)}, which is not a number.`;
  throw at === cells.length - 1 ? new IncompleteRow(row, reason) : rowError(row, reason);
}

function clampedAt(cells: string[], column: ChannelColumn, row: number): number {
  const value = numberAt(cells, column, row);
  if (value < -STRAY || value > 1 + STRAY) {
    throw rowError(row, `${column.title} is ${value}, but values run from 0 to 1.`);
  }
  return value > 1 ? 1 : value > 0 ? value : 0;
}

/** Turns a row's cells into a frame's channels. */
export class ValueReader {
  private readonly header: CsvHeader;
  /** By channel. */
  private readonly angleScales: number[];
  private readonly flagAt: number;
  /** The first row with a face settles which columns are filled; the rest must stay empty. */
  private firstRow = 0;
  private locations: ChannelColumn[] = [];
  private angles: ChannelColumn[] = [];
  private empty: ChannelColumn[] = [];

  constructor(header: CsvHeader, source: CsvSource) {
    this.header = header;
    this.angleScales = CHANNEL_KEYS.map((_, channel) => source.angleScale(channel));
    this.flagAt = header.names.findIndex(name => /^(tracked|blendshapecount)$/.test(name));
    this.settle(() => true);
  }

  /** Channels with no column, or an empty one. */
  absentChannels(): number[] {
    const filled = [...this.locations, ...this.angles].map(column => column.channel);
    return [...CHANNEL_KEYS.keys()].filter(channel => !filled.includes(channel));
  }

  /** Writes the frame that begins at `start`, which must hold zeros. */
  read(cells: string[], row: number, data: Float32Array, start: number): void {
    if (!this.hasFace(cells, row)) {
      return;
    }
    if (!this.firstRow) {
      this.firstRow = row;
      this.settle(({ at }) => !isMissing(cells[at]));
    }
    const { locations, angles, empty, angleScales } = this;
    for (let i = 0, count = locations.length; i < count; i++) {
      const column = locations[i];
      const cell = cells[column.at];
      const value = +cell;
      // Nearly every cell is plain, and a call for each would take as long as parsing the file.
      data[start + column.channel] = (value > 0 ? value <= 1 : value === 0 && cell[0] === '0')
        ? value
        : clampedAt(cells, column, row);
    }
    for (let i = 0; i < angles.length; i++) {
      const { at, channel } = angles[i];
      const value = +cells[at];
      const angle = value && value > -360 && value < 360 ? value : numberAt(cells, angles[i], row);
      data[start + channel] = angle * angleScales[channel] || 0;
    }
    for (let i = 0; i < empty.length; i++) {
      if (!isMissing(cells[empty[i].at])) {
        throw rowError(this.firstRow, `${empty[i].title} has no value, though row ${row} has one.`);
      }
    }
    data[start + TRACKED] = 1;
  }

  /** Refuses a units row that contradicts how the angles are read. */
  checkAngleUnits(units: string[], row: number): void {
    for (const { at, channel, title } of this.header.angles) {
      const inDegrees = Math.abs(this.angleScales[channel]) === 1;
      if ((inDegrees ? /\brad/i : /deg|°/i).test(units[at] ?? '')) {
        const [stated, read] = inDegrees ? ['radians', 'degrees'] : ['degrees', 'radians'];
        throw rowError(row, `${title} is in ${stated}, but this kind of file must hold ${read}.`);
      }
    }
  }

  checkNotTooWide(cells: string[], row: number): void {
    const { width, names } = this.header;
    if (cells.length > width && !cells.slice(width).every(isMissing)) {
      throw rowError(
        row,
        `${widthReason(cells, names)} Every column needs a title, row names too.`,
      );
    }
  }

  private settle(isFilled: (column: ChannelColumn) => boolean): void {
    const { locations, angles } = this.header;
    this.locations = locations.filter(isFilled);
    this.angles = angles.filter(isFilled);
    this.empty = [...locations, ...angles].filter(column => !isFilled(column));
  }

  private hasFace(cells: string[], row: number): boolean {
    const { names, locations } = this.header;
    this.checkNotTooWide(cells, row);
    if (this.flagAt >= 0 && NO.test(cells[this.flagAt])) {
      return false;
    }
    if (cells.length < names.length) {
      throw new IncompleteRow(row, widthReason(cells, names));
    }
    return locations.some(({ at }) => !isMissing(cells[at]));
  }
}
