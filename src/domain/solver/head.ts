import { ANCHORS, MIDLINE, SIDE_PLACES, USED_POINTS, X, Y, Z, meanOf } from './points';
import { LANDMARK_COUNT, type HeadPose, type Sighting } from './sighting';

/** Every face is scaled to an adult's distance between the middles of the eyes. */
const EYE_SPACING_MM = 62;
/** Arm's length. Without it, the nearer half of a turned face seems to move further. */
const CAMERA_DISTANCE_MM = 500;
export const DEGREES = 180 / Math.PI;

/** A sighting with the head's place, turn and size taken out. */
export interface Head extends HeadPose {
  /** Flat x, y, z in millimetres: to the subject's left, up and forward. */
  points: Float64Array;
}

export function newHead(): Head {
  return { points: new Float64Array(LANDMARK_COUNT * 3), pitch: 0, yaw: 0, roll: 0 };
}

/** Turns the face to the front, by the line through its eyes and the line up its middle. */
export function readHead({ landmarks, width, height }: Sighting, head: Head): void {
  const leftEye = SIDE_PLACES.left.eyeCorners;
  const rightEye = SIDE_PLACES.right.eyeCorners;
  const { forehead, underNose } = MIDLINE;
  const yScale = -height / width;

  let ax = meanOf(landmarks, leftEye, X) - meanOf(landmarks, rightEye, X);
  let ay = (meanOf(landmarks, leftEye, Y) - meanOf(landmarks, rightEye, Y)) * yScale;
  let az = meanOf(landmarks, rightEye, Z) - meanOf(landmarks, leftEye, Z);
  const eyeSpacing = Math.sqrt(ax * ax + ay * ay + az * az);
  ax /= eyeSpacing;
  ay /= eyeSpacing;
  az /= eyeSpacing;

  const noseX = meanOf(landmarks, underNose, X);
  const noseY = meanOf(landmarks, underNose, Y);
  const noseZ = meanOf(landmarks, underNose, Z);
  let ux = meanOf(landmarks, forehead, X) - noseX;
  let uy = (meanOf(landmarks, forehead, Y) - noseY) * yScale;
  let uz = noseZ - meanOf(landmarks, forehead, Z);
  const lean = ax * ux + ay * uy + az * uz;
  ux -= lean * ax;
  uy -= lean * ay;
  uz -= lean * az;
  const upLength = Math.sqrt(ux * ux + uy * uy + uz * uz);
  ux /= upLength;
  uy /= upLength;
  uz /= upLength;

  // Forward is across × up.
  const fx = ay * uz - az * uy;
  const fy = az * ux - ax * uz;
  const fz = ax * uy - ay * ux;
  head.pitch = -Math.asin(fy) * DEGREES;
  head.yaw = Math.atan2(fx, fz) * DEGREES;
  head.roll = Math.atan2(ay, uy) * DEGREES;

  const { points } = head;
  const toMm = EYE_SPACING_MM / eyeSpacing;
  for (let i = 0, used = USED_POINTS; i < used.length; i++) {
    const at = used[i] * 3;
    const z = (noseZ - landmarks[at + 2]) * toMm;
    const toMmAtDepth = toMm * (1 - z / CAMERA_DISTANCE_MM);
    const x = (landmarks[at] - noseX) * toMmAtDepth;
    const y = (landmarks[at + 1] - noseY) * yScale * toMmAtDepth;
    points[at] = x * ax + y * ay + z * az;
    points[at + 1] = x * ux + y * uy + z * uz;
    points[at + 2] = x * fx + y * fy + z * fz;
  }
}

/**
 * Returns what lays a face on the resting one, by the least-squares similarity of their anchors.
 * After `readHead` the turn that is left is about a degree, so one linear step finds it.
 */
export function fitterTo(rest: Float64Array): (head: Head) => void {
  const centre = [X, Y, Z].map(axis => meanOf(rest, ANCHORS, axis));
  const target = rest.map((value, at) => value - centre[at % 3]);
  const [restX, restY, restZ] = centre;
  const [xx, yy, zz] = [X, Y, Z].map(axis =>
    ANCHORS.reduce((sum, point) => sum + target[point * 3 + axis] ** 2, 0),
  );

  return head => {
    const { points } = head;
    const centreX = meanOf(points, ANCHORS, X);
    const centreY = meanOf(points, ANCHORS, Y);
    const centreZ = meanOf(points, ANCHORS, Z);
    let turnX = 0;
    let turnY = 0;
    let turnZ = 0;
    let overlap = 0;
    for (let i = 0, anchors = ANCHORS; i < anchors.length; i++) {
      const at = anchors[i] * 3;
      const x = points[at] - centreX;
      const y = points[at + 1] - centreY;
      const z = points[at + 2] - centreZ;
      turnX += y * target[at + 2] - z * target[at + 1];
      turnY += z * target[at] - x * target[at + 2];
      turnZ += x * target[at + 1] - y * target[at];
      overlap += x * target[at] + y * target[at + 1] + z * target[at + 2];
    }
    const scale = (xx + yy + zz) / overlap;
    turnX /= yy + zz;
    turnY /= xx + zz;
    turnZ /= xx + yy;
    head.pitch -= turnX * DEGREES;
    head.yaw -= turnY * DEGREES;
    head.roll -= turnZ * DEGREES;
    for (let i = 0, used = USED_POINTS; i < used.length; i++) {
      const at = used[i] * 3;
      const x = (points[at] - centreX) * scale;
      const y = (points[at + 1] - centreY) * scale;
      const z = (points[at + 2] - centreZ) * scale;
      points[at] = restX + x + turnY * z - turnZ * y;
      points[at + 1] = restY + y + turnZ * x - turnX * z;
      points[at + 2] = restZ + z + turnX * y - turnY * x;
    }
  };
}
