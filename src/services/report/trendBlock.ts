import { sheet } from '../../config/print';
import { isCoupled } from '../../domain/assessment/movements';
import { SHORT_NAMES, WITHHELD_WORDS } from '../../domain/assessment/wording';
import { EXPRESSIONS } from '../../domain/expressions';
import { SIDES, SIDE_NAMES } from '../../domain/locations';
import { sidesChart } from '../../domain/progress/movementCharts';
import { gradingSeries } from '../../domain/progress/trends';
import { hasUncheckedSides, type History } from '../../domain/progress/visits';
import type { AssessmentResults } from '../../types/model/assessment';
import { countOf } from '../../utils/format';
import { FULL_WIDTH, drawAbsence, drawHeading, drawSmallPrint } from './blocks';
import { drawChart, drawTrace } from './chart';
import type { Box, Pen } from './pen';

const PAIRED = EXPRESSIONS.filter(expression => expression !== 'pucker');
const TITLE = 'Trend';
const HEIGHT = 144;
const GAP = 14;
const COMPOSITE_WIDTH = 215;

function drawLegend(pen: Pen, y: number): void {
  SIDES.forEach((side, order) => {
    const x = sheet.right - 100 + 54 * order;
    drawTrace(
      pen,
      [
        [x, y - 3],
        [x + 20, y - 3],
      ],
      side,
    );
    pen.text(SIDE_NAMES[side], x + 26, y, { size: 8, ink: side });
  });
}

function drawMovements(pen: Pen, box: Box, visits: AssessmentResults[]): void {
  const [width, height] = [(box.width - GAP) / 2, box.height / 2];
  PAIRED.forEach((expression, order) => {
    const chart = sidesChart(
      visits,
      expression,
      expression === 'eyeClosure' ? 'reached' : 'excursion',
    );
    const place = {
      x: box.x + (order % 2) * (width + GAP),
      y: box.y + (order >> 1) * (height + 2),
      width,
      height: height - 2,
    };
    drawChart(pen, place, {
      ...chart,
      title: `${SHORT_NAMES[expression]}, ${chart.title.toLowerCase()}`,
    });
  });
}

export function drawTrend(
  pen: Pen,
  start: number,
  { visits, gradings, events }: History<AssessmentResults>,
): number {
  const measured = visits.filter(({ tracker }) => tracker);
  const latest = measured.at(-1)?.tracker;
  const alike = measured.filter(({ tracker }) => tracker?.id === latest?.id);
  const [graded, assessed] = [gradings.length > 1, alike.length > 1];
  let end: number;
  if (graded || assessed) {
    const y = drawHeading(pen, start, TITLE) + 2;
    const series = gradingSeries(gradings, 'composite');
    const split = graded ? sheet.left + COMPOSITE_WIDTH + GAP : sheet.left;
    if (graded) {
      const box = {
        x: sheet.left,
        y,
        width: assessed ? COMPOSITE_WIDTH : FULL_WIDTH,
        height: HEIGHT,
      };
      drawChart(pen, box, {
        title: 'Sunnybrook composite',
        series,
        domain: [0, 100],
        events,
        valued: series.length === 1,
      });
    }
    if (assessed) {
      drawMovements(pen, { x: split, y, width: sheet.right - split, height: HEIGHT }, alike);
    }
    if (assessed || series.length > 1) {
      drawLegend(pen, y - 10);
    }
    end = y + HEIGHT;
  } else {
    end = drawAbsence(
      pen,
      start,
      TITLE,
      'A trend needs two gradings, or two assessments with one tracker.',
    );
  }
  const others = measured.length - alike.length;
  const coupled = PAIRED.filter(expression => assessed && latest && isCoupled(expression, latest));
  const unchecked = assessed ? alike.filter(hasUncheckedSides).length : 0;
  const caveats = [
    ...(unchecked > 0 ? [`Sides unchecked in ${countOf(unchecked, 'assessment')}.`] : []),
    ...coupled.map(
      expression =>
        `${SHORT_NAMES[expression]}: where the lines are close, ${WITHHELD_WORDS.coupled}.`,
    ),
    ...(others > 0
      ? [`Left out: ${countOf(others, 'assessment')} made with another tracker.`]
      : []),
  ];
  return caveats.length > 0 ? drawSmallPrint(pen, end, caveats.join(' ')) : end;
}
