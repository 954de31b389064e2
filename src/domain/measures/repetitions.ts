import type { Take } from '../take';
import type { Figure, Reason } from './figure';
import { crossingMs, findPeaks, joinPeaks, type Peak } from './peaks';
import { median, percentile } from './statistics';
import { MIN_MOVEMENT, restLevel } from './symmetry';
import {
  firstFrom,
  smoothed,
  traceOf,
  trackedFrames,
  valuesBetween,
  whyUnreadable,
  type Span,
  type Trace,
} from './trace';

const SMOOTHING_MS = 20;
/** A hold that wavers is one repetition, unless it drops to this share of its height. */
const RELEASED_AT = 2 / 3;
/** A twitch under this share of the median repetition is not one of them. */
const LEAST_SHARE = 0.3;
/** Speed is taken over this long at any frame rate, or a fast tracker's noise would set it. */
const SPEED_WINDOW_MS = 60;

/** Its span is the time spent beyond half its height. */
interface Repetition extends Span {
  /** Its highest value, above rest. */
  size: number;
  /** The fastest rise, in the location's 0 to 1 a second. */
  peakSpeedPerS: number;
}

export interface Repetitions {
  each: Repetition[];
  /** From the first to the last, as a share of the first: −0.25 is a quarter less. */
  sizeChange: Figure;
  speedChange: Figure;
}

function aboveRest(trace: Trace): Trace {
  const { tMs, values } = smoothed(trace, SMOOTHING_MS);
  const rest = restLevel(values);
  return { tMs, values: values.map(value => Math.max(0, value - rest)) };
}

function peakSpeedPerS({ tMs, values }: Trace, from: number, toMs: number): number {
  const end = firstFrom(tMs, toMs);
  let fastest = 0;
  for (let at = from, later = from; at < end; at++) {
    while (later < tMs.length && tMs[later] - tMs[at] < SPEED_WINDOW_MS) {
      later++;
    }
    if (later < tMs.length) {
      fastest = Math.max(fastest, (values[later] - values[at]) / (tMs[later] - tMs[at]));
    }
  }
  return fastest * 1000;
}

function halfHeightSpan(movement: Trace, { before, top, after }: Peak): Span {
  const halfway = (foot: number): number =>
    crossingMs(movement, top, foot, (movement.values[top] + movement.values[foot]) / 2);
  return { startMs: halfway(before), endMs: halfway(after) };
}

function repeatedPeaks(movement: Trace): (Peak & Span)[] {
  const { values } = movement;
  const isOneHold = (first: Peak, second: Peak): boolean =>
    values[first.after] > RELEASED_AT * Math.min(values[first.top], values[second.top]);
  const peaks = joinPeaks(values, findPeaks(values, MIN_MOVEMENT), isOneHold)
    .map(peak => ({ ...peak, ...halfHeightSpan(movement, peak) }))
    .filter(({ startMs, endMs }) => endMs - startMs > SPEED_WINDOW_MS);
  const least = LEAST_SHARE * median(peaks.map(({ top }) => values[top]));
  return peaks.filter(({ top }) => values[top] >= least);
}

function changeIn(each: Repetition[], key: 'size' | 'peakSpeedPerS'): Figure {
  if (each.length === 1) {
    return 'notApplicable';
  }
  if (each.length === 0 || each[0].size < MIN_MOVEMENT || each[0][key] === 0) {
    return 'tooLittleMovement';
  }
  return each[each.length - 1][key] / each[0][key] - 1;
}

/**
 * The repetitions of one location, or of a pair's two, with a result for each index given.
 * They are found on whichever moves most, so a weak side has small repetitions rather than none.
 */
export function findRepetitions(take: Take, indices: number[]): Repetitions[] | Reason {
  const tracked = trackedFrames(take);
  const reason = whyUnreadable(tracked, ...indices);
  if (reason) {
    return reason;
  }
  const movements = indices.map(index => aboveRest(traceOf(tracked, index)));
  const largest = movements.reduce((a, b) => ({
    tMs: a.tMs,
    values: a.values.map((value, at) => Math.max(value, b.values[at])),
  }));
  const peaks = repeatedPeaks(largest);

  return movements.map(movement => {
    const each = peaks.map(({ before, startMs, endMs }) => ({
      startMs,
      endMs,
      size: percentile(valuesBetween(movement, startMs, endMs), 1),
      peakSpeedPerS: peakSpeedPerS(movement, before, endMs),
    }));
    return {
      each,
      sizeChange: changeIn(each, 'size'),
      speedChange: changeIn(each, 'peakSpeedPerS'),
    };
  });
}
