import { FRAME_SIZE, T_MS } from '../frame';
import { findRepetitions } from '../measures/repetitions';
import type { Site } from '../measures/sites';
import { indexAtTime, takeOf, type Take } from '../take';
import { mapBoth, type Both } from './choices';

function firstMovementMs(take: Take, site: Site): number | undefined {
  const found = findRepetitions(take, site.indices);
  return typeof found === 'string' ? undefined : found[0].each[0]?.startMs;
}

function startingAt(take: Take, tMs: number): Take {
  const data = take.data.slice(indexAtTime(take, tMs) * FRAME_SIZE);
  const firstMs = data[T_MS];
  for (let at = T_MS; at < data.length; at += FRAME_SIZE) {
    data[at] -= firstMs;
  }
  return takeOf(data, take.tracker);
}

/** Skips the longer wait, so that the first movements start together. Null if either has none. */
export function linedUp(takes: Both<Take>, site: Site): Both<Take> | null {
  const [aMs, bMs] = mapBoth(takes, take => firstMovementMs(take, site));
  if (aMs === undefined || bMs === undefined) {
    return null;
  }
  const [a, b] = takes;
  return aMs > bMs ? [startingAt(a, aMs - bMs), b] : [a, startingAt(b, bMs - aMs)];
}
