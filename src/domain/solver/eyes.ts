import { CHANNEL, type Frame } from '../frame';
import { PAIR, otherSide, type Side } from '../locations';
import { DEGREES } from './head';
import { unmix, type ModelFaults } from './models';
import { OUTWARD, movedMm, positive, withinOne, type Movement } from './movement';
import { SIDE_PLACES, X, Y, meanOf } from './points';

/** The movement that reads 1. */
const FULL_MM = { wide: 3, squint: 2 };
const FULL_GAZE_DEGREES = 30;
/** The radius that the iris seems to turn on. The lids hide part of its way up and down. */
const IRIS_RADIUS_MM = { across: 10.5, up: 6 };
/** Between these closures the iris goes out of sight, and the gaze fades to straight ahead. */
const IRIS_SEEN = 0.55;
const IRIS_HIDDEN = 0.8;
/** The gap that both models may still report between shut lids. */
const SHUT_GAP_MM = 1.2;
/** From this closure on, the models report the lids where they are. */
const NEARLY_SHUT = 0.85;
/** An eye that rests narrower than this is already partly closed. */
const NARROWEST_OPEN_MM = 4;

const PITCH = { left: CHANNEL.eyeLeftPitch, right: CHANNEL.eyeRightPitch };
const YAW = { left: CHANNEL.eyeLeftYaw, right: CHANNEL.eyeRightYaw };

function lidGapMm(points: Float64Array, side: Side): number {
  const { upperLid, lowerLid } = SIDE_PLACES[side];
  return meanOf(points, upperLid, Y) - meanOf(points, lowerLid, Y);
}

function openGapMm({ rest }: Movement, side: Side): number {
  return Math.max(NARROWEST_OPEN_MM, lidGapMm(rest.points, side));
}

function narrowing(face: Movement, side: Side): number {
  return 1 - lidGapMm(face.head.points, side) / openGapMm(face, side);
}

function closureOf(face: Movement, side: Side, faults: ModelFaults): number {
  const { halfClosure, lidLeak } = faults;
  const own = unmix(narrowing(face, side), narrowing(face, otherSide(side)), lidLeak);
  const seen = withinOne(own / (1 - SHUT_GAP_MM / openGapMm(face, side)));
  const nearHalf = Math.min(seen / halfClosure, (NEARLY_SHUT - seen) / (NEARLY_SHUT - halfClosure));
  return seen + (0.5 - halfClosure) * positive(nearHalf);
}

function turnDegrees(shiftMm: number, radiusMm: number): number {
  return Math.asin(Math.max(-1, Math.min(1, shiftMm / radiusMm))) * DEGREES;
}

export function solveEye(face: Movement, side: Side, faults: ModelFaults, frame: Frame): void {
  const { eyeCorners, lowerLid, iris } = SIDE_PLACES[side];
  const closure = closureOf(face, side, faults);
  const cornersUpMm = movedMm(face, eyeCorners, Y);
  const irisUpMm = movedMm(face, iris, Y) - cornersUpMm;
  const irisLeftMm = movedMm(face, iris, X) - movedMm(face, eyeCorners, X);
  // The lower lid also rises with an upward gaze.
  const squintMm = movedMm(face, lowerLid, Y) - cornersUpMm - positive(irisUpMm);

  frame[PAIR.eyeBlink[side]] = closure;
  frame[PAIR.eyeWide[side]] = (-narrowing(face, side) * openGapMm(face, side)) / FULL_MM.wide;
  frame[PAIR.eyeSquint[side]] = withinOne(squintMm / FULL_MM.squint) * (1 - closure * closure);

  const inSight = withinOne((IRIS_HIDDEN - closure) / (IRIS_HIDDEN - IRIS_SEEN));
  const pitch = inSight * turnDegrees(-irisUpMm, IRIS_RADIUS_MM.up);
  const yaw = inSight * turnDegrees(irisLeftMm, IRIS_RADIUS_MM.across);
  frame[PITCH[side]] = pitch;
  frame[YAW[side]] = yaw;
  frame[PAIR.eyeLookDown[side]] = pitch / FULL_GAZE_DEGREES;
  frame[PAIR.eyeLookUp[side]] = -pitch / FULL_GAZE_DEGREES;
  frame[PAIR.eyeLookOut[side]] = (OUTWARD[side] * yaw) / FULL_GAZE_DEGREES;
  frame[PAIR.eyeLookIn[side]] = (-OUTWARD[side] * yaw) / FULL_GAZE_DEGREES;
}
