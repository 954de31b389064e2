import type { Practice, PractisedMovement } from '../../types/model/practice';
import type { AffectedSide } from '../../types/model/subject';
import { withheldMeasures } from '../assessment/measureExpression';
import { readExpression } from '../assessment/reading';
import type { ExpressionResult, Figure } from '../assessment/results';
import type { TrendPoint, TrendSeries } from '../charts/trend';
import type { Expression } from '../expressions';
import { SIDES, SIDE_NAMES } from '../locations';

export interface MovementTrend {
  expression: Expression;
  series: TrendSeries[];
  latest: ExpressionResult;
}

/** Takes the practices oldest first. */
export function trendsOf(
  practices: readonly Practice[],
  affectedSide: AffectedSide,
): MovementTrend[] {
  const all = practices.flatMap(({ movements, startedAt, tracker }) =>
    movements.map(movement => ({ ...movement, startedAt, tracker })),
  );
  return [...new Set(all.map(each => each.expression))].map(expression => {
    const own = all.filter(each => each.expression === expression);
    const pointsOf = (figureOf: (movement: PractisedMovement) => Figure): TrendPoint[] =>
      own.flatMap(each => {
        const value = figureOf(each);
        return typeof value === 'number'
          ? { at: each.startedAt, value, trackerId: each.tracker.id }
          : [];
      });
    const { excursion, size, tracker } = own[own.length - 1];
    const measures = { ...withheldMeasures(expression, 'notApplicable'), excursion, size };
    return {
      expression,
      latest: readExpression(measures, affectedSide, tracker),
      series:
        expression === 'pucker'
          ? [{ name: 'Lips', points: pointsOf(each => each.size) }]
          : SIDES.map(side => ({
              name: SIDE_NAMES[side],
              side,
              points: pointsOf(each => each.excursion[side]),
            })),
    };
  });
}
