import type { Span } from '../measures/trace';

export interface Tick {
  at: number;
  label: string;
}

const STEPS_MS = [100, 200, 500, 1e3, 2e3, 5e3, 10e3, 20e3, 30e3, 60e3, 120e3, 180e3, 300e3];

/** At most `count` round times, in seconds as every other time in an analysis is. */
export function timeTicks({ startMs, endMs }: Span, count: number): Tick[] {
  const stepMs = STEPS_MS.find(ms => (endMs - startMs) / ms < count) ?? endMs;
  const ticks: Tick[] = [];
  for (let at = Math.ceil(startMs / stepMs) * stepMs; at <= endMs; at += stepMs) {
    ticks.push({ at, label: `${(at / 1000).toFixed(stepMs < 1000 ? 1 : 0)} s` });
  }
  return ticks;
}

/** As many of the rising values as stand `least` apart, with the first and the last if they do. */
export function spacedOut(values: readonly number[], least: number): number[] {
  const last = values[values.length - 1];
  const kept: number[] = [];
  for (const value of new Set(values)) {
    const clearOfPrevious = kept.length === 0 || value - kept[kept.length - 1] >= least;
    if (value === last || (clearOfPrevious && last - value >= least)) {
      kept.push(value);
    }
  }
  return kept;
}
