import type { Practice, PractisedMovement } from '../../types/model/practice';
import type { AffectedSide } from '../../types/model/subject';
import { withheldMeasures } from '../assessment/measureExpression';
import { readExpression } from '../assessment/reading';
import type { ExpressionResult } from '../assessment/results';
import type { Expression } from '../expressions';

export interface MovementTrend {
  expression: Expression;
  /** Oldest first. */
  points: { time: number; result: ExpressionResult }[];
}

/** Trackers differ too much to share a trend, so only the latest one's practices are in it. */
export function trendsOf(
  practices: readonly Practice[],
  affectedSide: AffectedSide,
): MovementTrend[] {
  const latest = practices[practices.length - 1];
  const trends = new Map<Expression, MovementTrend>();
  function read({ expression, excursion, size }: PractisedMovement): ExpressionResult {
    const measures = {
      ...withheldMeasures(expression, 'notApplicable'),
      withheld: null,
      excursion,
      size,
    };
    return readExpression(measures, affectedSide, latest.tracker);
  }
  for (const { startedAt, movements } of practices.filter(
    ({ tracker }) => tracker.id === latest.tracker.id,
  )) {
    for (const movement of movements) {
      const trend = trends.get(movement.expression) ?? {
        expression: movement.expression,
        points: [],
      };
      trend.points.push({ time: startedAt, result: read(movement) });
      trends.set(movement.expression, trend);
    }
  }
  return [...trends.values()];
}
