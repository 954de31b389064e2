import { CHANNEL, type Frame } from '../frame';
import { PAIR, type Side } from '../locations';
import { unmix, type ModelFaults } from './models';
import { keepRatio, movedMm, type Movement } from './movement';
import { SIDE_PLACES, Y } from './points';

/** The movement that reads 1. */
const FULL_MM = { outerUp: 10, innerUp: 8, down: 5 };
/** How far a still brow seems to rise over the eye's corners when that eye shuts. */
const RISE_WITH_BLINK_MM = 1.2;

function riseMm(face: Movement, side: Side, end: 'innerBrow' | 'outerBrow', frame: Frame): number {
  const places = SIDE_PLACES[side];
  const overEyeMm = movedMm(face, places[end], Y) - movedMm(face, places.eyeCorners, Y);
  return overEyeMm - RISE_WITH_BLINK_MM * frame[PAIR.eyeBlink[side]];
}

/** The frame must already hold the eyes. */
export function solveBrows(face: Movement, { browLeak }: ModelFaults, frame: Frame): void {
  const outerLeft = riseMm(face, 'left', 'outerBrow', frame);
  const outerRight = riseMm(face, 'right', 'outerBrow', frame);
  const innerLeft = riseMm(face, 'left', 'innerBrow', frame);
  const innerRight = riseMm(face, 'right', 'innerBrow', frame);
  frame[CHANNEL.browOuterUpLeft] = unmix(outerLeft, outerRight, browLeak) / FULL_MM.outerUp;
  frame[CHANNEL.browOuterUpRight] = unmix(outerRight, outerLeft, browLeak) / FULL_MM.outerUp;
  frame[CHANNEL.browDownLeft] = -unmix(innerLeft, innerRight, browLeak) / FULL_MM.down;
  frame[CHANNEL.browDownRight] = -unmix(innerRight, innerLeft, browLeak) / FULL_MM.down;
  frame[CHANNEL.browInnerUp] = (innerLeft + innerRight) / 2 / FULL_MM.innerUp;
  keepRatio(frame, PAIR.browOuterUp);
  keepRatio(frame, PAIR.browDown);
}
