const DEGREES = 180 / Math.PI;

// Each takes a 4 × 4 matrix by columns, with x to the face's left, y up and z out of the face,
// and reads it as a yaw, then a pitch, then a roll. A uniform scale makes no difference.

export const yawOf = (m: readonly number[]): number => Math.atan2(m[8], m[10]) * DEGREES;

export const pitchOf = (m: readonly number[]): number =>
  Math.atan2(0 - m[9], Math.hypot(m[8], m[10])) * DEGREES;

export const rollOf = (m: readonly number[]): number => Math.atan2(m[1], m[5]) * DEGREES;
