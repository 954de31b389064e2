import type { Side } from '../locations';

export interface TrendPoint {
  /** Milliseconds since 1970. */
  at: number;
  value: number;
  /** Points are joined only to those of the same tracker. */
  trackerId?: string;
}

export interface TrendSeries {
  name: string;
  side?: Side;
  points: readonly TrendPoint[];
}

export type Range = readonly [low: number, high: number];

const MARGIN = 0.07;
const HOUR_MS = 3_600_000;

export function inDateOrder<Item extends { at: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.at - b.at);
}

/** A series as one line for each tracker, each in date order. */
export function linesByTracker(points: readonly TrendPoint[]): TrendPoint[][] {
  const ordered = inDateOrder(points);
  const trackerIds = [...new Set(ordered.map(point => point.trackerId))];
  return trackerIds.map(id => ordered.filter(point => point.trackerId === id));
}

/** Holds every date clear of the edges, and a lone date in the middle. */
export function dateRange(dates: readonly number[]): Range {
  const [first, last] = [Math.min(...dates), Math.max(...dates)];
  const margin = MARGIN * (last - first) || HOUR_MS;
  return [first - margin, last + margin];
}

/** Widens a range by fifths of itself until it holds every value, so that its ends stay round. */
export function widened([low, high]: Range, values: readonly number[]): Range {
  const step = (high - low) / 5;
  const beyond = (excess: number): number => (excess > 0 ? Math.ceil(excess / step) * step : 0);
  return [low - beyond(low - Math.min(...values)), high + beyond(Math.max(...values) - high)];
}
