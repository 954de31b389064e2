import type { SubjectEvent } from '../../types/model/event';
import type { Grading } from '../../types/model/grading';
import type { TrendSeries } from '../charts/trend';
import { SIDES, SIDE_NAMES } from '../locations';
import type { Totals } from '../sunnybrook/scores';
import { EVENT_NAMES } from './events';

/** A line for each side that was graded: the two sides' scores are not one trend. */
export function gradingSeries(gradings: Grading[], total: keyof Totals): TrendSeries[] {
  const graded = SIDES.filter(side => gradings.some(({ gradedSide }) => gradedSide === side));
  return graded.map(side => ({
    name: SIDE_NAMES[side],
    side: graded.length > 1 ? side : undefined,
    points: gradings
      .filter(({ gradedSide }) => gradedSide === side)
      .map(grading => ({ at: grading.gradedAt, value: grading[total] })),
  }));
}

export const datesOf = (series: TrendSeries[]): number[] =>
  series.flatMap(({ points }) => points.map(({ at }) => at));

const MONTH_MS = 30 * 24 * 3_600_000;

/** An onset years before the first visit would squeeze every visit into a chart's corner. */
export function eventsNear(events: SubjectEvent[], dates: number[]): SubjectEvent[] {
  const [first, last] = [Math.min(...dates), Math.max(...dates)];
  const reachMs = Math.max(MONTH_MS, (last - first) / 2);
  return events.filter(
    ({ happenedAt }) => happenedAt >= first - reachMs && happenedAt <= last + reachMs,
  );
}

export function eventMarks(
  events: SubjectEvent[],
  dates: number[],
): { at: number; label: string }[] {
  return eventsNear(events, dates).map(({ happenedAt, kind }) => ({
    at: happenedAt,
    label: EVENT_NAMES[kind],
  }));
}
