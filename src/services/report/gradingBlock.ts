import { sheet } from '../../config/print';
import { EXPRESSIONS } from '../../domain/expressions';
import { SIDE_NAMES } from '../../domain/locations';
import { latestBySide } from '../../domain/progress/visits';
import {
  RESTING_ITEMS,
  RESTING_NAMES,
  RESTING_OPTIONS,
  SECTIONS,
  SECTION_KEYS,
  STANDARD_EXPRESSIONS,
  type SectionKey,
} from '../../domain/sunnybrook/form';
import { describeSum, formatScore, itemScores } from '../../domain/sunnybrook/scores';
import type { Grading } from '../../types/model/grading';
import { formatDate } from '../../utils/format';
import { SMALL, drawAbsence, drawHeading, drawSmallPrint } from './blocks';
import type { Pen } from './pen';

const TITLE = 'Sunnybrook grading';
const COLUMN = 124;
const GAP = 16;
const ROW = 11.5;
const HEIGHT = 7 * ROW + 9;

const sideAndDate = ({ gradedSide, gradedAt }: Grading): string =>
  `${SIDE_NAMES[gradedSide]} side, ${formatDate(gradedAt)}`;

function itemNames({ restingScores }: Grading, section: SectionKey): string[] {
  return section === 'resting'
    ? RESTING_ITEMS.map(
        item =>
          `${RESTING_NAMES[item].split(' ')[0]}: ${RESTING_OPTIONS[restingScores[item]].label}`,
      )
    : EXPRESSIONS.map(expression => STANDARD_EXPRESSIONS[expression].name);
}

function drawSection(
  pen: Pen,
  x: number,
  top: number,
  grading: Grading,
  section: SectionKey,
): void {
  const { name, weight } = SECTIONS[section];
  const scores = itemScores(grading, section);
  function row(label: string, score: number | undefined, y: number, bold = false): void {
    pen.text(label, x, y, { size: 8, bold });
    pen.text(String(score), x + COLUMN, y, { bold, align: 'right' });
  }
  pen.text(name, x, top + ROW - 1, { ...SMALL, bold: true });
  itemNames(grading, section).forEach((item, order) =>
    row(item, scores[order], top + (order + 2) * ROW),
  );
  pen.rule(x, x + COLUMN, top + 6 * ROW + 5);
  row(
    weight > 1 ? `Total × ${weight}` : 'Total',
    grading[`${section}Total`],
    top + 7 * ROW + 5,
    true,
  );
}

export function drawGrading(pen: Pen, start: number, gradings: Grading[]): number {
  const [grading, otherSide] = latestBySide(gradings);
  if (!grading) {
    return drawAbsence(pen, start, TITLE, 'No gradings yet.');
  }
  const top = drawHeading(pen, start, TITLE, sideAndDate(grading));
  SECTION_KEYS.forEach((section, order) =>
    drawSection(pen, sheet.left + order * (COLUMN + GAP), top, grading, section),
  );

  const x = sheet.left + SECTION_KEYS.length * (COLUMN + GAP);
  const middle = (x + sheet.right) / 2;
  pen.box({ x, y: top + 4, width: sheet.right - x, height: HEIGHT - 5 }, 'wash');
  pen.text('Composite', middle, top + 23, { bold: true, align: 'centre' });
  pen.text(formatScore(grading.composite), middle, top + 58, {
    size: 32,
    bold: true,
    ink: 'accent',
    align: 'centre',
  });
  pen.text('out of 100', middle, top + 74, { ...SMALL, align: 'centre' });
  if (!otherSide) {
    return top + HEIGHT;
  }
  const summary = `${sideAndDate(otherSide)}: composite ${formatScore(otherSide.composite)}. ${describeSum(otherSide)}.`;
  return drawSmallPrint(pen, top + HEIGHT + 2, summary, { size: 8 });
}
