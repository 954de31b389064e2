import type { Frame } from '../frame';
import type { BySide } from '../locations';
import type { LandmarkModel } from './sighting';

/** The measured faults of a landmark model, which the solver undoes. */
export interface ModelFaults {
  /** How closed it reports an eye that is half closed. */
  halfClosure: number;
  /** What a still lid, brow or mouth corner seems to do, as a share of what the other one does. */
  lidLeak: number;
  browLeak: number;
  smileLeak: number;
}

/** Each leak is less than photographs show: undoing more would eat a weak side's movement. */
export const MODEL_FAULTS: Record<LandmarkModel, ModelFaults> = {
  faceMesh: {
    halfClosure: 0.36,
    lidLeak: 0,
    browLeak: 0,
    smileLeak: 0.025,
  },
  landmarker: {
    halfClosure: 0.5,
    lidLeak: 0.3,
    browLeak: 0.08,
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
