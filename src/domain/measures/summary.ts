import { LOCATIONS, PAIRS, bySide, type BySide, type Pair, type PairKey } from '../locations';
import type { Take } from '../take';
import { readsCoupled, type Figure, type Reason } from './figure';
import { movementBalance, symmetryIndex, type Balance } from './symmetry';
import { trackedFrames, whyUnreadable, type Trace, type Tracked } from './trace';

export interface Statistics {
  min: number;
  max: number;
  mean: number;
  range: number;
  /** When the maximum was first reached. */
  peakTMs: number;
}

export type LocationSummary = Statistics | Reason;

export interface PairSummary extends Balance, BySide<LocationSummary> {
  symmetryIndex: Figure;
  /** The balance is a number, but is to be shown as the reason `coupled`. */
  coupled: boolean;
}

export interface TakeSummary {
  /** By location index. */
  locations: LocationSummary[];
  pairs: Record<PairKey, PairSummary>;
}

/** A location's trace and its statistics, in one pass. At least one frame must be tracked. */
export function readLocation(
  { take, offsets, tMs }: Tracked,
  index: number,
): Trace & { statistics: Statistics } {
  const column = take.data.subarray(index);
  const count = offsets.length;
  const values = new Float32Array(count);
  let min = column[offsets[0]];
  let max = min;
  let peak = 0;
  let sum = 0;
  for (let at = 0; at < count; at++) {
    const value = (values[at] = column[offsets[at]]);
    sum += value;
    if (value > max) {
      max = value;
      peak = at;
    } else if (value < min) {
      min = value;
    }
  }
  const statistics = { min, max, mean: sum / count, range: max - min, peakTMs: tMs[peak] };
  return { tMs, values, statistics };
}

export function statistic(summary: LocationSummary, key: keyof Statistics): Figure {
  return typeof summary === 'string' ? summary : summary[key];
}

export function summariseLocation(tracked: Tracked, index: number): LocationSummary {
  return whyUnreadable(tracked, index) ?? readLocation(tracked, index).statistics;
}

export function summarisePair(tracked: Tracked, pair: Pair): PairSummary {
  const reason = whyUnreadable(tracked, pair.left, pair.right);
  if (reason) {
    const sides = bySide(side => summariseLocation(tracked, pair[side]));
    return { ...sides, symmetryIndex: reason, balance: reason, weakerSide: null, coupled: false };
  }
  const traces = bySide(side => readLocation(tracked, pair[side]));
  const values = bySide(side => traces[side].values);
  // A healthy sideways glance is "in" for one eye only, so gaze has no balance.
  const { balance, weakerSide }: Balance =
    pair.kind === 'gaze' ? { balance: 'notApplicable', weakerSide: null } : movementBalance(values);
  return {
    ...bySide(side => traces[side].statistics),
    symmetryIndex: symmetryIndex(values),
    balance,
    weakerSide,
    coupled: readsCoupled(tracked.take.tracker, pair.key, balance),
  };
}

/** Every location's statistics, and every pair's symmetry index and movement balance. */
export function summariseTake(take: Take): TakeSummary {
  const tracked = trackedFrames(take);
  const pairs = Object.fromEntries(
    PAIRS.map(pair => [pair.key, summarisePair(tracked, pair)]),
  ) as TakeSummary['pairs'];
  const locations = LOCATIONS.map(({ index, pair, side }) =>
    pair && side !== 'none' ? pairs[pair][side] : summariseLocation(tracked, index),
  );
  return { locations, pairs };
}
