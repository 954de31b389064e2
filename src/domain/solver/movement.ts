import type { Frame } from '../frame';
import type { BySide } from '../locations';
import type { Head } from './head';
import type { Place } from './points';
import type { Rest } from './restingFace';

/** The latest face beside the resting one. */
export interface Movement {
  head: Head;
  rest: Rest;
}

/** The sign of x that leads away from the midline. */
export const OUTWARD: BySide<number> = { left: 1, right: -1 };

/** How far a place is from where it rests, along one axis. */
export function movedMm({ head, rest }: Movement, place: Place, axis: number): number {
  let sum = 0;
  for (let i = 0; i < place.length; i++) {
    const at = place[i] * 3 + axis;
    sum += head.points[at] - rest.points[at];
  }
  return sum / place.length;
}

export const positive = (value: number): number => (value > 0 ? value : 0);

export const withinOne = (value: number): number => (value > 1 ? 1 : positive(value));

/** The part that two movements have in common: none if they go opposite ways. */
export function shared(a: number, b: number): number {
  return positive(Math.min(a, b)) - positive(-Math.max(a, b));
}

/** Where a side passes 1, scales both down: clipping only the stronger would hide the difference. */
export function keepRatio(frame: Frame, { left, right }: BySide<number>): void {
  const larger = Math.max(frame[left], frame[right]);
  if (larger > 1) {
    frame[left] /= larger;
    frame[right] /= larger;
  }
}
