import { PAIR, bySide, otherSide, type BySide, type Side } from '../locations';
import type { Take } from '../take';
import type { Figure } from './figure';
import { trackedTimeMs } from './gaps';
import { crossingMs, findPeaks, joinPeaks, type Peak } from './peaks';
import { median, percentile } from './statistics';
import {
  firstFrom,
  smoothed,
  traceOf,
  trackedFrames,
  valuesBetween,
  whyUnreadable,
  type Span,
  type Trace,
  type Tracked,
} from './trace';

/** Under 0.2, because at 30 Hz the frames can miss the top of a blink that shallow. */
const MIN_PROMINENCE = 0.15;
/** How far either way from a peak its local level is looked for. */
const REACH_MS = 600;
/** At half depth. Anything shorter is a glitch, and anything longer a held closure. */
const MIN_DURATION_MS = 35;
const MAX_DURATION_MS = 650;
/** Prominence over duration. A lid that sinks with a glance or a smile is slower than a blink. */
const MIN_BRISKNESS_PER_S = 0.75;
/** Peaks closer than this are one closure that faltered. */
const MIN_INTERVAL_MS = 180;
/** Beyond this the pupil is covered. Looking down lowers the lid too, but less. */
export const SHUT_FROM = 0.7;
/** Evens out a fast tracker's noise, and changes nothing up to 100 Hz. */
const SMOOTHING_MS = 9;

/** Its span runs from when the lid starts to fall until it is back. */
export interface Blink extends Span {
  peakMs: number;
  /** Above the local level. */
  depth: number;
  /** The time spent beyond half its depth. */
  durationMs: number;
}

export interface EyeBlinks {
  count: Figure;
  /** For each tracked minute. */
  ratePerMin: Figure;
  medianDepth: Figure;
  medianDurationMs: Figure;
  /** This eye's median depth while the other blinks, which shows one that barely closes. */
  depthDuringOther: Figure;
}

function lidTrace(tracked: Tracked, side: Side): Trace {
  return smoothed(traceOf(tracked, PAIR.eyeBlink[side]), SMOOTHING_MS);
}

function depthIn(lid: Trace, { startMs, endMs }: Span): number {
  const level = percentile(valuesBetween(lid, startMs - REACH_MS, endMs + REACH_MS), 0.25);
  return Math.max(0, percentile(valuesBetween(lid, startMs, endMs), 1) - level);
}

function blinkAt(lid: Trace, { before, top, after }: Peak): Blink | null {
  const { tMs, values } = lid;
  const peakMs = tMs[top];
  const from = Math.max(before, firstFrom(tMs, peakMs - REACH_MS));
  const to = Math.min(after, firstFrom(tMs, peakMs + REACH_MS) - 1);
  const base = Math.max(
    percentile(values.subarray(from, top + 1), 0),
    percentile(values.subarray(top, to + 1), 0),
  );
  const prominence = values[top] - base;
  if (prominence < MIN_PROMINENCE || base >= SHUT_FROM) {
    return null;
  }
  const spanAt = (share: number): Span => ({
    startMs: crossingMs(lid, top, from, base + share * prominence),
    endMs: crossingMs(lid, top, to, base + share * prominence),
  });
  const half = spanAt(0.5);
  const durationMs = half.endMs - half.startMs;
  const longestMs = Math.min(MAX_DURATION_MS, (1000 * prominence) / MIN_BRISKNESS_PER_S);
  if (durationMs < MIN_DURATION_MS || durationMs > longestMs) {
    return null;
  }
  const span = spanAt(0.1);
  return { ...span, peakMs, depth: depthIn(lid, span), durationMs };
}

function blinksIn(lid: Trace): Blink[] {
  const { tMs, values } = lid;
  const peaks = joinPeaks(
    values,
    findPeaks(values, MIN_PROMINENCE),
    (first, second) => tMs[second.top] - tMs[first.top] < MIN_INTERVAL_MS,
  );
  return peaks.flatMap(peak => blinkAt(lid, peak) ?? []);
}

/** Each eye's blinks, in order. Partial blinks count, and held closures do not. */
export function findBlinks(take: Take): BySide<Blink[]> {
  const tracked = trackedFrames(take);
  return bySide(side => blinksIn(lidTrace(tracked, side)));
}

export function summariseBlinks(take: Take): BySide<EyeBlinks> {
  const tracked = trackedFrames(take);
  const minutes = trackedTimeMs(tracked) / 60000;
  const lids = bySide(side => lidTrace(tracked, side));
  const blinks = bySide(side => blinksIn(lids[side]));
  const reasons = bySide(
    side => whyUnreadable(tracked, PAIR.eyeBlink[side]) ?? (minutes > 0 ? null : 'faceLost'),
  );
  const medianOver = (side: Side, valueOf: (blink: Blink) => number): Figure =>
    reasons[side] ??
    (blinks[side].length ? median(blinks[side].map(valueOf)) : 'tooLittleMovement');

  return bySide(side => ({
    count: reasons[side] ?? blinks[side].length,
    ratePerMin: reasons[side] ?? blinks[side].length / minutes,
    medianDepth: medianOver(side, blink => blink.depth),
    medianDurationMs: medianOver(side, blink => blink.durationMs),
    depthDuringOther:
      reasons[side] ?? medianOver(otherSide(side), blink => depthIn(lids[side], blink)),
  }));
}
