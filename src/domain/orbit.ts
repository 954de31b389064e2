import type { Side } from './locations';
import { clamp } from './measures/statistics';

/** Where the mask is seen from. Positive yaw is from the subject's left, positive pitch from above. */
export interface Orbit {
  yawDegrees: number;
  pitchDegrees: number;
  zoom: number;
}

export const FRONT_VIEW: Orbit = { yawDegrees: 0, pitchDegrees: 0, zoom: 1 };

const MAX_PITCH_DEGREES = 45;
const MIN_ZOOM = 0.7;
const MAX_ZOOM = 3;
/** This near to a profile, neither edge of the screen is a side of the face. */
const PROFILE_DEGREES = 25;

/** Adds the change's angles and multiplies by its zoom. */
export function orbitBy(orbit: Orbit, change: Partial<Orbit>): Orbit {
  const { yawDegrees, pitchDegrees, zoom } = { ...FRONT_VIEW, ...change };
  const yaw = orbit.yawDegrees + yawDegrees;
  return {
    yawDegrees: yaw - 360 * Math.round(yaw / 360),
    pitchDegrees: clamp(orbit.pitchDegrees + pitchDegrees, -MAX_PITCH_DEGREES, MAX_PITCH_DEGREES),
    zoom: clamp(orbit.zoom * zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

export type Viewpoint = 'front' | 'behind' | Side;

export function viewpointOf({ yawDegrees }: Orbit): Viewpoint {
  const pastProfile = Math.abs(yawDegrees) - 90;
  if (Math.abs(pastProfile) < PROFILE_DEGREES) {
    return yawDegrees > 0 ? 'left' : 'right';
  }
  return pastProfile < 0 ? 'front' : 'behind';
}
