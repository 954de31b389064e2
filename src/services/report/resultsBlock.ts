import { sheet } from '../../config/print';
import { oneSide } from '../../domain/assessment/reading';
import { figureText, ratioBasis, sideQuestion } from '../../domain/assessment/wording';
import { EXPRESSIONS } from '../../domain/expressions';
import { SIDES, SIDE_NAMES, type BySide } from '../../domain/locations';
import { clamp } from '../../domain/measures/statistics';
import { hasUncheckedSides } from '../../domain/progress/visits';
import type { AssessmentResults } from '../../types/model/assessment';
import { formatDateTime } from '../../utils/format';
import { SMALL, drawAbsence, drawHeading, drawSmallPrint } from './blocks';
import type { Pen } from './pen';
import { bothText, resultRows, type Cell } from './resultRows';

const TITLE = 'Measured movement';
const ROW = 21;
const BAR = 68;
const EDGES = [0, 88, 214, 302, 374, 432].map(x => sheet.left + x).concat(sheet.right + 6);
const SIDE_LINES = [9, 17.5];
const SIDE_FIGURE = { size: 7.5 };
const NOTE = { ...SMALL, size: 6.5 };

function drawCell(
  pen: Pen,
  column: number,
  top: number,
  { figure, words, speeds }: Cell,
  bold = false,
): void {
  const x = EDGES[column];
  if (speeds) {
    SIDES.forEach((side, order) => {
      const type = typeof speeds[side] === 'number' ? SIDE_FIGURE : NOTE;
      pen.text(figureText(speeds[side], 1), x, top + SIDE_LINES[order], type);
    });
  }
  const notes = words ? pen.wrap(words, EDGES[column + 1] - x - 6, NOTE) : [];
  const lines = figure ? [figure, ...notes] : notes;
  lines.forEach((line, order) => {
    const y = top + (lines.length > 1 ? 9.5 : 13.5) + 8 * order;
    pen.text(line, x, y, figure && order === 0 ? { size: 8, bold } : NOTE);
  });
}

/** The left bar is filled and the right one hollow, so that they differ without colour. */
function drawBars(pen: Pen, top: number, values: BySide<number>): void {
  SIDES.forEach((side, order) => {
    const [x, y] = [EDGES[1], top + SIDE_LINES[order]];
    const width = Math.max(0.5, BAR * clamp(values[side], 0, 1));
    pen.text(SIDE_NAMES[side], x, y, { size: 7, ink: side });
    pen.box({ x: x + 24, y: y - 4.5, width, height: 4 }, side === 'left' ? side : 'paper', side);
    pen.text(figureText(values[side]), x + 28 + width, y, SIDE_FIGURE);
  });
}

function drawFootnotes(pen: Pen, top: number, results: AssessmentResults): number {
  const { rest, tracker, subject, sideInDoubt } = results;
  const doubted = sideInDoubt && oneSide(subject.affectedSide);
  const levels = rest.map(
    level =>
      `${level.label.toLowerCase()} ${bothText(level, level.unit ? 1 : 2)}${level.unit ? ` ${level.unit}` : ''}`,
  );
  const warnings = [
    ...(hasUncheckedSides(results)
      ? ['Sides unchecked: no side check has confirmed left and right for these recordings.']
      : []),
    ...(doubted ? [sideQuestion(doubted)] : []),
  ];
  const notes = [
    `At rest, left/right: ${levels.join('; ') || figureText('notRecorded')}.`,
    `Tracker: ${tracker?.name}. Excursion is movement from rest, on the tracker’s scale of 0 to 1. Left and right are the subject’s own.`,
  ];
  const warned = warnings.reduce(
    (y, text) => drawSmallPrint(pen, y, text, { size: 7.5, bold: true }),
    top,
  );
  return notes.reduce((y, text) => drawSmallPrint(pen, y, text), warned);
}

export function drawResults(pen: Pen, start: number, visits: AssessmentResults[]): number {
  const results = visits
    .filter(({ recordings }) => EXPRESSIONS.some(expression => recordings[expression]))
    .pop();
  if (!results) {
    return drawAbsence(pen, start, TITLE, 'No guided assessment yet.');
  }
  const { affectedSide } = results.subject;
  const state = results.finishedAt === null ? 'Unfinished assessment' : 'Guided assessment';
  let top = drawHeading(pen, start, TITLE, `${state}, ${formatDateTime(results.startedAt)}`);
  const headings: Cell[] = [
    { figure: 'Expression' },
    { figure: 'Excursion' },
    { figure: 'Movement ratio', words: ratioBasis(affectedSide).toLowerCase() },
    { figure: 'Peak speed', words: 'per second' },
    { figure: 'Onset lag' },
    {
      figure: 'Synkinesis',
      words: oneSide(affectedSide) ? 'largest excess' : 'watched, left/right',
    },
  ];
  headings.forEach((cell, column) => drawCell(pen, column, top, cell, true));
  for (const { name, sides, cells } of EXPRESSIONS.flatMap(each =>
    resultRows(results.expressions[each]),
  )) {
    top += ROW;
    if (name.figure) {
      pen.rule(sheet.left, sheet.right, top);
    }
    drawCell(pen, 0, top, name);
    if ('left' in sides) {
      drawBars(pen, top, sides);
    } else {
      drawCell(pen, 1, top, sides);
    }
    for (const [order, cell] of cells.entries()) {
      drawCell(pen, order + 2, top, cell, order === 0);
    }
  }
  pen.rule(sheet.left, sheet.right, top + ROW);
  return drawFootnotes(pen, top + ROW + 2, results);
}
