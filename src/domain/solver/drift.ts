import { movedMm, type Movement } from './movement';
import { X, Y, type Place } from './points';
import type { HeadPose } from './sighting';

/** How far a still place seems to slide to the subject's left for each degree of yaw. */
interface Drift {
  levelMm: number;
  /** What each degree of pitch adds to that. */
  withPitchMm: number;
}

/** The models give every face much the same depth, and let the anchors creep over the skin. */
const DRIFT: Drift = { levelMm: 0.04, withPitchMm: -0.007 };
/** For the middle of the lips, which stands further forward. */
export const LIPS_DRIFT: Drift = { levelMm: 0.08, withPitchMm: -0.004 };
const DOWN_WITH_PITCH_MM = 0.1;

function driftMm({ yaw, pitch }: HeadPose, { levelMm, withPitchMm }: Drift): number {
  return yaw * (levelMm + withPitchMm * pitch);
}

/** How far a place on the lower face has gone to the subject's left, less what a turn explains. */
export function leftMm(face: Movement, place: Place, drift: Drift = DRIFT): number {
  return movedMm(face, place, X) - driftMm(face.head, drift) + driftMm(face.rest, drift);
}

/** How far a place on the lower face has risen, less what a nod explains. */
export function upMm(face: Movement, place: Place): number {
  return movedMm(face, place, Y) + DOWN_WITH_PITCH_MM * (face.head.pitch - face.rest.pitch);
}
