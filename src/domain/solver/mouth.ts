import { CHANNEL, type Frame } from '../frame';
import { PAIR, type Side } from '../locations';
import { readCorners, type Corner } from './corners';
import { LIPS_DRIFT, leftMm, upMm } from './drift';
import { unmixPair, type ModelFaults } from './models';
import { keepRatio, positive, shared, type Movement } from './movement';
import { MIDLINE, SIDE_PLACES } from './points';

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

function solveSide(face: Movement, side: Side, jawMm: number, corner: Corner, frame: Frame): void {
  const { outMm: out, upMm: up, hiddenMm } = corner;
  const lipUp = upMm(face, SIDE_PLACES[side].upperLip) + hiddenMm / 2 + WITH_JAW.upperLip * jawMm;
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

  const corners = readCorners(face, WITH_JAW.corner * sureJaw);
  const widened = (corners.left.outMm + corners.right.outMm) / 2;
  const thinned = THINNING * (positive(widened) + parted);
  const lipsLeft = leftMm(face, MIDLINE.upperLipEdge, LIPS_DRIFT);
  const chinLeft = leftMm(face, MIDLINE.chin);
  // Lips pulled aside drag the skin of the chin up to half as far.
  const jawLeft = shared(chinLeft, chinLeft - lipsLeft / 2);

  solveSide(face, 'left', sureJaw, corners.left, frame);
  solveSide(face, 'right', sureJaw, corners.right, frame);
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
