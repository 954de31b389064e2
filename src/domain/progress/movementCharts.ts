import type { AssessmentResults } from '../../types/model/assessment';
import type { AffectedSide } from '../../types/model/subject';
import type { Figure } from '../assessment/results';
import { WITHHELD_WORDS, figureText, percentText, ratioBasis } from '../assessment/wording';
import type { Range, TrendSeries } from '../charts/trend';
import type { Expression } from '../expressions';
import { SIDES, SIDE_NAMES } from '../locations';
import { signedText } from '../measures/figure';

export interface MovementChart {
  title: string;
  series: TrendSeries[];
  domain: Range;
  format(value: number): string;
  /** How many visits have no point, and why. */
  omitted: string | null;
}

function seriesOf(name: string, visits: AssessmentResults[], figures: Figure[]): TrendSeries {
  const points = visits.flatMap(({ startedAt, tracker }, order) => {
    const value = figures[order];
    return typeof value === 'number' ? { at: startedAt, value, trackerId: tracker?.id } : [];
  });
  return { name, points };
}

function omissionsIn(figures: Figure[]): string | null {
  const reasons = figures.flatMap(figure =>
    typeof figure === 'number' ? [] : WITHHELD_WORDS[figure],
  );
  return reasons.length > 0
    ? `No figure for ${reasons.length} of ${figures.length} visits: ${[...new Set(reasons)].join('; ')}.`
    : null;
}

function singleChart(
  visits: AssessmentResults[],
  expression: Expression,
  measure: 'ratio' | 'size' | 'leftPull',
  title: string,
): MovementChart {
  const figures = visits.map(({ expressions }) => expressions[expression][measure]);
  const series = [seriesOf(title, visits, figures)];
  return { title, series, domain: [0, 1], format: figureText, omitted: omissionsIn(figures) };
}

export function sidesChart(
  visits: AssessmentResults[],
  expression: Expression,
  measure: 'excursion' | 'reached',
): MovementChart {
  const figures = SIDES.map(side =>
    visits.map(({ expressions }) => expressions[expression][measure][side]),
  );
  return {
    title: measure === 'reached' ? 'Level reached' : 'Excursion',
    series: SIDES.map((side, at) => ({ ...seriesOf(SIDE_NAMES[side], visits, figures[at]), side })),
    domain: [0, 1],
    format: figureText,
    omitted: omissionsIn(figures[0]),
  };
}

/** A ratio always comes with both excursions, and eye closure leads with the levels reached. */
export function movementCharts(
  visits: AssessmentResults[],
  expression: Expression,
  affectedSide: AffectedSide,
): MovementChart[] {
  if (expression === 'pucker') {
    const pull = singleChart(visits, expression, 'leftPull', 'Pull to the left (+) or right (−)');
    return [
      singleChart(visits, expression, 'size', 'Size'),
      { ...pull, domain: [-0.3, 0.3], format: signedText },
    ];
  }
  return [
    ...(expression === 'eyeClosure' ? [sidesChart(visits, expression, 'reached')] : []),
    sidesChart(visits, expression, 'excursion'),
    { ...singleChart(visits, expression, 'ratio', ratioBasis(affectedSide)), format: percentText },
  ];
}
