import type { Timeline } from '../../domain/charts/timeline';
import { linesByTracker, type TrendPoint, type TrendSeries } from '../../domain/charts/trend';
import { SIDE_NAMES } from '../../domain/locations';
import { figureText, secondsText } from '../../domain/measures/figure';
import { countOf, formatDate } from '../../utils/format';

export const LINE_NAMES = { ...SIDE_NAMES, none: 'Value' };

/** A longer trend is told by its first point and its latest ones. */
const SPOKEN_POINTS = 6;

export function describeTimeline({ durationMs, gaps, traces }: Timeline): string {
  const lines = traces.map(trace => {
    const { min, max, peakTMs } = trace.statistics;
    return `${LINE_NAMES[trace.side]} from ${figureText(min)} to a peak of ${figureText(max)} at ${secondsText(peakTMs)}.`;
  });
  const lost = gaps.length > 0 ? `, with ${countOf(gaps.length, 'gap')}` : '';
  return [`${secondsText(durationMs)} long${lost}.`, ...lines].join(' ');
}

export function describeSeries(
  { name, points }: TrendSeries,
  format: (value: number) => string,
): string {
  const told = (some: TrendPoint[]): string =>
    some.map(({ at, value }) => `${format(value)} on ${formatDate(at)}`).join(', ');
  const lines = linesByTracker(points).map(line =>
    line.length > SPOKEN_POINTS
      ? `${told(line.slice(0, 1))}, ${line.length - SPOKEN_POINTS} more, then ${told(line.slice(1 - SPOKEN_POINTS))}`
      : told(line),
  );
  return `${name}: ${lines.join('; with another tracker, ') || 'nothing yet'}.`;
}
