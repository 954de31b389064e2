import { CHANNEL } from '../frame';
import { PAIR, SIDES, bySide, type BySide, type Side } from '../locations';
import type { Take } from '../take';
import { SHUT_FROM, findBlinks } from './blinks';
import type { Figure } from './figure';
import { firstFrom, traceOf, trackedFrames, whyUnreadable, type Span, type Tracked } from './trace';

/** Degrees from straight ahead, towards the subject's own left and right. */
export type GazeRange = Record<'up' | 'down' | Side, Figure>;

/** A direction has to be held this long, so that a stray frame does not set the range. */
const HOLD_MS = 100;
/** The eye's angle is disturbed a little before a blink shows, and after. */
const BLINK_MARGIN_MS = 50;

const PITCH: BySide<number> = { left: CHANNEL.eyeLeftPitch, right: CHANNEL.eyeRightPitch };
const YAW: BySide<number> = { left: CHANNEL.eyeLeftYaw, right: CHANNEL.eyeRightYaw };

/** 1 for each tracked frame in which the eye can be seen. */
function openFrames(tracked: Tracked, side: Side, blinks: Span[]): Uint8Array {
  const { tMs, values } = traceOf(tracked, PAIR.eyeBlink[side]);
  const open = new Uint8Array(values.length);
  for (let at = 0; at < values.length; at++) {
    open[at] = values[at] < SHUT_FROM ? 1 : 0;
  }
  for (const { startMs, endMs } of blinks) {
    open.fill(
      0,
      firstFrom(tMs, startMs - BLINK_MARGIN_MS),
      firstFrom(tMs, endMs + BLINK_MARGIN_MS),
    );
  }
  return open;
}

/** The furthest that an angle was held below zero and above it. */
function heldExtremes(tracked: Tracked, channel: number, open: Uint8Array): [Figure, Figure] {
  const reason = whyUnreadable(tracked, channel);
  if (reason) {
    return [reason, reason];
  }
  const { tMs, values } = traceOf(tracked, channel);
  let lowest = Infinity;
  let highest = -Infinity;
  for (let from = 0; from < values.length; from++) {
    let least = values[from];
    let most = least;
    for (let at = from; open[at] === 1 && (least > highest || most < lowest); at++) {
      least = Math.min(least, values[at]);
      most = Math.max(most, values[at]);
      if (tMs[at] - tMs[from] >= HOLD_MS) {
        highest = Math.max(highest, least);
        lowest = Math.min(lowest, most);
        break;
      }
    }
  }
  return lowest === Infinity
    ? ['notMeasured', 'notMeasured']
    : [Math.max(0, -lowest), Math.max(0, highest)];
}

/** How far each eye turned in each direction, blinks and closures left out. */
export function gazeRange(take: Take): BySide<GazeRange> {
  const tracked = trackedFrames(take);
  const blinks = findBlinks(take);
  const eitherEye = SIDES.flatMap(side => blinks[side]);
  return bySide(side => {
    const open = openFrames(tracked, side, eitherEye);
    const [up, down] = heldExtremes(tracked, PITCH[side], open);
    const [right, left] = heldExtremes(tracked, YAW[side], open);
    return { up, down, left, right };
  });
}
