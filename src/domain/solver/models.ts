import type { Frame } from '../frame';
import type { BySide } from '../locations';
import type { LandmarkModel } from './sighting';

/** The measured faults of a landmark model, which the solver undoes. */
export interface ModelFaults {
  /** The gap that it still reports between shut lids. */
  shutGapMm: BySide<number>;
  /** How closed it reports an eye that is half closed. */
  halfClosure: number;
  /** What a still lid, brow or mouth corner seems to do, as a share of what the other one does. */
  lidLeak: number;
  browLeak: number;
  smileLeak: number;
}

/** Each leak is about the least that was measured: undoing more would eat a weak side's movement. */
export const MODEL_FAULTS: Record<LandmarkModel, ModelFaults> = {
  faceMesh: {
    shutGapMm: { left: 1.1, right: 0.5 },
    halfClosure: 0.36,
    lidLeak: 0,
    browLeak: 0,
    smileLeak: 0.06,
  },
  landmarker: {
    shutGapMm: { left: 1.1, right: 1.1 },
    halfClosure: 0.5,
    lidLeak: 0.3,
    browLeak: 0.1,
    smileLeak: 0,
  },
};

/**
 * One side's own movement, where a model mixes the two. It is linear: equal sides stay as they are,
 * and there is no threshold for a small movement to fall under.
 */
export function unmix(own: number, other: number, leak: number): number {
  return (own - leak * other) / (1 - leak);
}

export function unmixPair(frame: Frame, { left, right }: BySide<number>, leak: number): void {
  const leftSeen = frame[left];
  frame[left] = unmix(leftSeen, frame[right], leak);
  frame[right] = unmix(frame[right], leftSeen, leak);
}
