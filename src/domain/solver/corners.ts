import type { BySide } from '../locations';
import { leftMm, upMm } from './drift';
import { DEGREES } from './head';
import { positive, shared, withinOne, type Movement } from './movement';
import { SIDE_PLACES } from './points';

/** Widening corners also go back round the teeth, by this much more than the models report. */
const UNSEEN_RETREAT = 1;
/** The share of a smile's lift that is missed at its far corner, ÷ sin² of the yaw. */
const HIDDEN_LIFT = 3.5;
/** That share at 25°, as far as it has been measured. */
const MOST_HIDDEN = 0.6;
/** An expression alone can seem to turn the head this far. */
const TURN_SLACK_DEGREES = 3;
/** This far beyond that, a 45° smile's lifts tell its sides apart as well as its widening does. */
const EQUAL_TRUST_DEGREES = 3;

/** How a corner of the mouth has moved, as it would be seen from the front. */
export interface Corner {
  outMm: number;
  upMm: number;
  /** The part of `upMm` that was added for the head's turn. */
  hiddenMm: number;
}

/**
 * A turn leaves the mouth's width and its corners' lifts sound, but slides it sideways by an amount
 * that differs between faces. So the widening is also shared between the sides as the lift is, and
 * the two answers are weighed by their variances. That of the slide grows with the turn, and that
 * of the lifts as the movement gets more level.
 */
function shareWidening({ left, right }: BySide<Corner>, turnDegrees: number): void {
  const widened = left.outMm + right.outMm;
  const lifted = left.upMm + right.upMm;
  if (widened <= 0 || lifted <= 0) {
    return;
  }
  // Dividing by a small lift alone would magnify its errors, and could wipe out a weak side.
  const leftShare = withinOne((1 + (left.upMm - right.upMm) / Math.max(lifted, widened)) / 2);
  const slideVariance = (turnDegrees / EQUAL_TRUST_DEGREES) ** 2;
  const trustInLift = slideVariance / (slideVariance + (widened / lifted) ** 2);
  left.outMm += trustInLift * (leftShare * widened - left.outMm);
  right.outMm = widened - left.outMm;
}

/** `pulledDownMm` is how far the jaw has taken both corners. */
export function readCorners(face: Movement, pulledDownMm: number): BySide<Corner> {
  const { left, right } = SIDE_PLACES;
  const aside = Math.sin(face.head.yaw / DEGREES);

  const leftAcross = leftMm(face, left.mouthCorner);
  const rightAcross = leftMm(face, right.mouthCorner);
  const parallax = (-UNSEEN_RETREAT * (leftAcross - rightAcross) * aside) / 2;
  const slide = parallax + shared(leftAcross - parallax, rightAcross - parallax);

  const leftUp = upMm(face, left.mouthCorner) + pulledDownMm;
  const rightUp = upMm(face, right.mouthCorner) + pulledDownMm;
  const hidden = (Math.min(MOST_HIDDEN, HIDDEN_LIFT * aside ** 2) * positive(leftUp + rightUp)) / 2;
  const leftHidden = aside > 0 ? hidden : 0;
  const rightHidden = hidden - leftHidden;

  const corners = {
    left: { outMm: leftAcross - slide, upMm: leftUp + leftHidden, hiddenMm: leftHidden },
    right: { outMm: slide - rightAcross, upMm: rightUp + rightHidden, hiddenMm: rightHidden },
  };
  shareWidening(corners, positive(Math.abs(face.head.yaw - face.rest.yaw) - TURN_SLACK_DEGREES));
  return corners;
}
