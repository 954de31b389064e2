import { CHANNEL, type Frame } from '../frame';
import { PAIR, type Side } from '../locations';
import { DEGREES } from './head';
import { unmixPair, type ModelFaults } from './models';
import { OUTWARD, keepRatio, movedMm, positive, type Movement } from './movement';
import { MIDLINE, SIDE_PLACES, X, Y, type Place } from './points';

/** The movement that reads 1. */
const FULL_MM = {
  smile: 11,
  frown: 6,
  stretch: 6,
  upperUp: 5,
  sideways: 8,
  pucker: 8,
  funnel: 5,
  roll: 3,
  shrug: 5,
  jawOpen: 25,
  jawSideways: 5,
};
/** The line that a smile is measured along, 30° above level. */
const SMILE = { out: 0.87, up: 0.5 };
/** How much of the jaw's drop the mouth's corners and the upper lip follow. */
const WITH_JAW = { corner: 0.55, inward: 0.05, upperLip: 0.1 };
/** The lips alone can seem to lower the jaw this far. */
const JAW_SLACK_MM = 4;
/** How much a lip thins for each millimetre that the mouth widens or opens. */
const THINNING = 0.3;
/** How far the models let a still mouth slide and tilt for each degree that the head turns. */
const DRIFT_MM = { leftWithYaw: 0.09, tiltWithYaw: 0.045, downWithPitch: 0.1 };
/** Widening corners also go back round the teeth, by this much more than the models report. */
const UNSEEN_RETREAT = 1;

function leftMm(face: Movement, place: Place): number {
  return movedMm(face, place, X) - DRIFT_MM.leftWithYaw * (face.head.yaw - face.rest.yaw);
}

function upMm(face: Movement, place: Place): number {
  return movedMm(face, place, Y) + DRIFT_MM.downWithPitch * (face.head.pitch - face.rest.pitch);
}

/** The part that two movements have in common: none if they go opposite ways. */
function shared(a: number, b: number): number {
  return positive(Math.min(a, b)) - positive(-Math.max(a, b));
}

function solveSide(face: Movement, side: Side, jawMm: number, slideMm: number, frame: Frame): void {
  const { mouthCorner, upperLip } = SIDE_PLACES[side];
  const tiltMm = OUTWARD[side] * DRIFT_MM.tiltWithYaw * (face.head.yaw - face.rest.yaw);
  const out = OUTWARD[side] * (leftMm(face, mouthCorner) - slideMm);
  const up = upMm(face, mouthCorner) + tiltMm + WITH_JAW.corner * jawMm;
  const lipUp = upMm(face, upperLip) + tiltMm / 2 + WITH_JAW.upperLip * jawMm;
  frame[PAIR.mouthSmile[side]] = (SMILE.out * out + SMILE.up * up) / FULL_MM.smile;
  // A smile widens the mouth as far as it lifts it, and takes the upper lip half way.
  frame[PAIR.mouthStretch[side]] = (out - positive(up)) / FULL_MM.stretch;
  frame[PAIR.mouthUpperUp[side]] = (lipUp - positive(up) / 2) / FULL_MM.upperUp;
  // A stretch lowers the corner by half of what it widens.
  frame[PAIR.mouthFrown[side]] = (-up - positive(out) / 2) / FULL_MM.frown;
}

export function solveMouth(face: Movement, { smileLeak }: ModelFaults, frame: Frame): void {
  const top = upMm(face, MIDLINE.upperLipTop);
  const upperEdge = upMm(face, MIDLINE.upperLipEdge);
  const lowerEdge = upMm(face, MIDLINE.lowerLipEdge);
  const bottom = upMm(face, MIDLINE.lowerLipBottom);
  const parted = positive(upperEdge - lowerEdge);
  // The models follow the lip closely but may take the chin only half way, so it just confirms.
  const jaw = positive(-shared(bottom, 2 * upMm(face, MIDLINE.chin)));
  const sureJaw = Math.min(jaw, 2 * positive(jaw - JAW_SLACK_MM));

  const leftCorner = leftMm(face, SIDE_PLACES.left.mouthCorner);
  const rightCorner = leftMm(face, SIDE_PLACES.right.mouthCorner);
  const widened = (leftCorner - rightCorner) / 2;
  const parallax = -UNSEEN_RETREAT * widened * Math.sin(face.head.yaw / DEGREES);
  const slide = parallax + shared(leftCorner - parallax, rightCorner - parallax);
  const thinned = THINNING * (positive(widened) + parted);
  const lipsLeft = leftMm(face, MIDLINE.upperLipEdge);
  const chinLeft = leftMm(face, MIDLINE.chin);
  // Lips pulled aside drag the skin of the chin up to half as far.
  const jawLeft = shared(chinLeft, chinLeft - lipsLeft / 2);

  solveSide(face, 'left', sureJaw, slide, frame);
  solveSide(face, 'right', sureJaw, slide, frame);
  unmixPair(frame, PAIR.mouthSmile, smileLeak);
  keepRatio(frame, PAIR.mouthSmile);
  keepRatio(frame, PAIR.mouthStretch);
  keepRatio(frame, PAIR.mouthUpperUp);
  keepRatio(frame, PAIR.mouthFrown);

  frame[CHANNEL.jawOpen] = jaw / FULL_MM.jawOpen;
  frame[CHANNEL.jawLeft] = jawLeft / FULL_MM.jawSideways;
  frame[CHANNEL.jawRight] = -jawLeft / FULL_MM.jawSideways;
  frame[CHANNEL.mouthClose] = (jaw - parted) / FULL_MM.jawOpen;
  frame[CHANNEL.mouthLeft] = lipsLeft / FULL_MM.sideways;
  frame[CHANNEL.mouthRight] = -lipsLeft / FULL_MM.sideways;
  frame[CHANNEL.mouthPucker] = -widened / FULL_MM.pucker;
  frame[CHANNEL.mouthFunnel] = Math.min(-widened - WITH_JAW.inward * jaw, parted) / FULL_MM.funnel;
  frame[CHANNEL.mouthRollUpper] = (upperEdge - top - thinned) / FULL_MM.roll;
  frame[CHANNEL.mouthRollLower] = (bottom - lowerEdge - thinned) / FULL_MM.roll;
  frame[CHANNEL.mouthShrugLower] = Math.min(bottom, lowerEdge) / FULL_MM.shrug;
}
