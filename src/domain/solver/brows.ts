import { CHANNEL, type Frame } from '../frame';
import { PAIR, type Side } from '../locations';
import { unmixPair, type ModelFaults } from './models';
import { keepRatio, movedMm, type Movement } from './movement';
import { SIDE_PLACES, Y } from './points';

/** The movement that reads 1. */
const FULL_MM = { outerUp: 10, innerUp: 8, down: 5 };
/**
 * What each end of a brow is measured over, and how far that sinks when the eye shuts. The outer
 * end has only the corner straight below it, so that an error in the head's roll cancels.
 */
const BASES = {
  innerBrow: { place: 'eyeCorners', withBlinkMm: 1.2 },
  outerBrow: { place: 'outerEyeCorner', withBlinkMm: 2.6 },
} as const;

function riseMm(face: Movement, side: Side, end: keyof typeof BASES, frame: Frame): number {
  const places = SIDE_PLACES[side];
  const { place, withBlinkMm } = BASES[end];
  const overEyeMm = movedMm(face, places[end], Y) - movedMm(face, places[place], Y);
  return overEyeMm - withBlinkMm * frame[PAIR.eyeBlink[side]];
}

/** The eye's corners rise a little in a squint or an upward gaze, which is no frown. */
function loweredMm(face: Movement, side: Side, overEyeMm: number): number {
  return -Math.max(overEyeMm, movedMm(face, SIDE_PLACES[side].innerBrow, Y));
}

/** The frame must already hold the eyes. */
export function solveBrows(face: Movement, { browLeak }: ModelFaults, frame: Frame): void {
  const innerLeft = riseMm(face, 'left', 'innerBrow', frame);
  const innerRight = riseMm(face, 'right', 'innerBrow', frame);
  frame[CHANNEL.browOuterUpLeft] = riseMm(face, 'left', 'outerBrow', frame) / FULL_MM.outerUp;
  frame[CHANNEL.browOuterUpRight] = riseMm(face, 'right', 'outerBrow', frame) / FULL_MM.outerUp;
  frame[CHANNEL.browDownLeft] = loweredMm(face, 'left', innerLeft) / FULL_MM.down;
  frame[CHANNEL.browDownRight] = loweredMm(face, 'right', innerRight) / FULL_MM.down;
  frame[CHANNEL.browInnerUp] = (innerLeft + innerRight) / 2 / FULL_MM.innerUp;
  unmixPair(frame, PAIR.browOuterUp, browLeak);
  unmixPair(frame, PAIR.browDown, browLeak);
  keepRatio(frame, PAIR.browOuterUp);
  keepRatio(frame, PAIR.browDown);
}
