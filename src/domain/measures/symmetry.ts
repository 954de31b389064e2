import type { BySide, Side } from '../locations';
import { ALIKE_FROM, type Figure } from './figure';
import { percentile } from './statistics';

/** The least rise over rest that counts as a movement. */
export const MIN_MOVEMENT = 0.15;
const MIN_ACTIVE_FRAMES = 3;

export interface Balance {
  balance: Figure;
  /** The side that moves less, named only when it is clearly so. */
  weakerSide: Side | null;
}

export const restLevel = (values: ArrayLike<number>): number => percentile(values, 0.1);

/** The mean over frames of 1 − |L − R| ÷ max(L, R, 0.01). */
export function symmetryIndex({ left, right }: BySide<Float32Array>): number {
  const count = left.length;
  let unevenness = 0;
  for (let at = 0; at < count; at++) {
    const a = left[at];
    const b = right[at];
    unevenness += a > b ? (a - b) / (a > 0.01 ? a : 0.01) : (b - a) / (b > 0.01 ? b : 0.01);
  }
  return 1 - unevenness / count;
}

/** The smaller movement as a share of the larger, over the frames in which either side moves. */
export function movementBalance({ left, right }: BySide<Float32Array>): Balance {
  const leftRest = restLevel(left);
  const rightRest = restLevel(right);
  const least = MIN_MOVEMENT;
  let active = 0;
  let smaller = 0;
  let larger = 0;
  let leftTotal = 0;
  let rightTotal = 0;
  for (let at = 0, count = left.length; at < count; at++) {
    let a = left[at] - leftRest;
    let b = right[at] - rightRest;
    if (a >= least || b >= least) {
      a = a > 0 ? a : 0;
      b = b > 0 ? b : 0;
      active++;
      smaller += a < b ? a : b;
      larger += a < b ? b : a;
      leftTotal += a;
      rightTotal += b;
    }
  }
  if (active < MIN_ACTIVE_FRAMES) {
    return { balance: 'tooLittleMovement', weakerSide: null };
  }
  const isClear = Math.min(leftTotal, rightTotal) < ALIKE_FROM * Math.max(leftTotal, rightTotal);
  const lesser = leftTotal < rightTotal ? 'left' : 'right';
  return { balance: smaller / larger, weakerSide: isClear ? lesser : null };
}
