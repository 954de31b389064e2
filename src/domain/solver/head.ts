import { LANDMARK_COUNT, type HeadPose, type Sighting } from './sighting';
import { USED_POINTS } from './points';

/** Every face is scaled to an adult's distance between the middles of the eyes. */
const EYE_SPACING_MM = 63;
const DEGREES = 180 / Math.PI;

/** A sighting with the head's place, turn and size taken out. */
export interface Head extends HeadPose {
  /** Flat x, y, z in millimetres from between the eyes: to the subject's left, up and forward. */
  points: Float64Array;
}

export const newHead = (): Head => ({
  points: new Float64Array(LANDMARK_COUNT * 3),
  pitch: 0,
  yaw: 0,
  roll: 0,
});

export function alignHead({ landmarks: p, width, height }: Sighting, head: Head): void {
  const up = -height / width;
  let xx = p[1086] + p[789] - p[399] - p[99];
  let xy = (p[1087] + p[790] - p[400] - p[100]) * up;
  let xz = p[401] + p[101] - p[1088] - p[791];
  const spacing = Math.hypot(xx, xy, xz);
  xx /= spacing;
  xy /= spacing;
  xz /= spacing;
  let yx = p[30] - p[18];
  let yy = (p[31] - p[19]) * up;
  let yz = p[20] - p[32];
  const along = xx * yx + xy * yy + xz * yz;
  yx -= along * xx;
  yy -= along * xy;
  yz -= along * xz;
  const length = Math.hypot(yx, yy, yz);
  yx /= length;
  yy /= length;
  yz /= length;
  const zx = xy * yz - xz * yy;
  const zy = xz * yx - xx * yz;
  const zz = xx * yy - xy * yx;
  const ox = (p[1086] + p[789] + p[399] + p[99]) / 4;
  const oy = (p[1087] + p[790] + p[400] + p[100]) / 4;
  const oz = (p[1088] + p[791] + p[401] + p[101]) / 4;
  const scale = (2 * EYE_SPACING_MM) / spacing;
  for (let i = 0; i < USED_POINTS.length; i++) {
    const at = USED_POINTS[i] * 3;
    const x = (p[at] - ox) * scale;
    const y = (p[at + 1] - oy) * up * scale;
    const z = (oz - p[at + 2]) * scale;
    head.points[at] = x * xx + y * xy + z * xz;
    head.points[at + 1] = x * yx + y * yy + z * yz;
    head.points[at + 2] = x * zx + y * zy + z * zz;
  }
  head.pitch = -Math.asin(zy) * DEGREES;
  head.yaw = Math.atan2(zx, zz) * DEGREES;
  head.roll = Math.atan2(xy, yy) * DEGREES;
}
