import { sheet } from '../../config/print';
import { describeEvent } from '../../domain/progress/events';
import { latestBySide, type History } from '../../domain/progress/visits';
import type { Subject } from '../../types/model/subject';
import { formatDate } from '../../utils/format';
import { FULL_WIDTH, drawHeading } from './blocks';
import type { Pen } from './pen';

export interface Note {
  label: string;
  text: string;
}

const LINE = 10.5;
const INDENT = 68;
const TYPE = { size: 8 };
const SHORTENED = '… [shortened; the whole text is in the app]';

export function notesOf({ conditionNote }: Subject, { gradings, events }: History): Note[] {
  const [grading] = latestBySide(gradings);
  const numbered = events.map(
    (event, order) => `(${order + 1}) ${formatDate(event.happenedAt)}, ${describeEvent(event)}`,
  );
  const texts = {
    Condition: conditionNote,
    // Newest first, so that it is the oldest that a full page leaves out.
    Events: numbered.reverse().join('; '),
    Rater: grading?.rater,
    'Grading note': grading?.note,
  };
  return Object.entries(texts).flatMap(([label, text]) => (text ? { label, text } : []));
}

/** Takes lines from the longest note until all fit, so that a short one is never crowded out. */
function shareLines(wanted: number[], room: number): number[] {
  const given = [...wanted];
  let excess = given.reduce((sum, count) => sum + count, 0) - Math.max(room, given.length);
  for (; excess > 0; excess--) {
    given[given.indexOf(Math.max(...given))]--;
  }
  return given;
}

export function drawNotes(pen: Pen, start: number, bottom: number, notes: Note[]): void {
  if (notes.length === 0) {
    return;
  }
  const width = FULL_WIDTH - INDENT;
  let y = drawHeading(pen, start, 'Notes');
  const wrapped = notes.map(({ text }) =>
    text.split(/\s*\n\s*/).flatMap(paragraph => pen.wrap(paragraph, width, TYPE)),
  );
  const given = shareLines(
    wrapped.map(lines => lines.length),
    Math.floor((bottom - y) / LINE),
  );
  notes.forEach(({ label }, order) => {
    const lines = wrapped[order].slice(0, given[order]);
    if (lines.length < wrapped[order].length) {
      lines.push(pen.wrap(lines.pop()!, width - pen.widthOf(SHORTENED, TYPE), TYPE)[0] + SHORTENED);
    }
    pen.text(label, sheet.left, y + LINE, { ...TYPE, bold: true });
    lines.forEach(line => pen.text(line, sheet.left + INDENT, (y += LINE), TYPE));
  });
}
