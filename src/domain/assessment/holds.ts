import type { Cue } from '../expressions';
import { percentile } from '../measures/statistics';
import { firstFrom, type Span, type Trace } from '../measures/trace';

/** Under this, a side is taken not to move. */
export const LEAST_MOVEMENT = 0.1;

const EARLIEST_MS = 400;
const LATEST_MS = 1200;
/** A level kept for less than this is a blink or a twitch. */
const SHORTEST_HOLD_MS = 500;
/** The face is not at rest this close to the half-way points of a movement. */
const RISE_MS = 400;
const FALL_MS = 600;

/** The steady part of one repetition. */
export interface Hold extends Span {
  /** When the rise to it could have begun, at the earliest. */
  earliestMs: number;
}

/** The longest stretch near the cue that stays above half the movement's height, if any. */
function findMovement(
  { tMs, values }: Trace,
  floor: number,
  cue: Cue,
  frameMs: number,
): Span | null {
  const from = firstFrom(tMs, cue.startMs - EARLIEST_MS);
  const to = firstFrom(tMs, cue.endMs + LATEST_MS);
  const heldShare = SHORTEST_HOLD_MS / frameMs / (to - from);
  const height = heldShare < 1 ? percentile(values.subarray(from, to), 1 - heldShare) - floor : 0;
  // Halved, since one side alone may be moving.
  if (height < LEAST_MOVEMENT / 2) {
    return null;
  }
  const halfWay = floor + height / 2;
  const longest = { startMs: 0, endMs: 0 };
  for (let at = from, start = from; at < to; at++) {
    if (values[at] < halfWay) {
      start = at + 1;
    } else if (tMs[at] - tMs[start] > longest.endMs - longest.startMs) {
      longest.startMs = tMs[start];
      longest.endMs = tMs[at];
    }
  }
  return longest.endMs - longest.startMs >= SHORTEST_HOLD_MS ? longest : null;
}

/** Each cue's hold, and the rest around them. `drive` is the mean of both sides' movement. */
export function findHolds(
  drive: Trace,
  cues: readonly Cue[],
  frameMs: number,
): { holds: Hold[]; rests: Span[] } {
  const floor = percentile(drive.values, 0.05);
  const holds: Hold[] = [];
  const rests: Span[] = [];
  let endedMs = -FALL_MS;
  for (const cue of cues) {
    const { startMs, endMs } = findMovement(drive, floor, cue, frameMs) ?? cue;
    const lengthMs = endMs - startMs;
    holds.push({
      earliestMs: Math.max(endedMs, cue.startMs - LATEST_MS),
      // More is trimmed from the start, where a lagging side is still rising.
      startMs: startMs + 0.3 * lengthMs,
      endMs: endMs - 0.15 * lengthMs,
    });
    rests.push({ startMs: endedMs + FALL_MS, endMs: startMs - RISE_MS });
    endedMs = endMs;
  }
  rests.push({ startMs: endedMs + FALL_MS, endMs: Infinity });
  return { holds, rests };
}
