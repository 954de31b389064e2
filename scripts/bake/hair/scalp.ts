import { MathUtils, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { pointAtX, vec } from '../maths';
import { SKIN_VERTICES } from '../source/topology';

/** The hairline's height in millimetres, by degrees round the head. The ear is at 90. */
const HAIRLINES = {
  female: [
    [0, 65],
    [18, 63],
    [34, 54],
    [48, 34],
    [58, 12],
    [70, -10],
    [76, -10],
    [82, 8],
    [100, 8],
    [114, -30],
    [140, -55],
    [180, -60],
  ],
  male: [
    [0, 68],
    [20, 68],
    [36, 65],
    [45, 48],
    [52, 28],
    [62, 12],
    [68, -16],
    [77, -16],
    [82, 9],
    [100, 9],
    [114, -28],
    [140, -52],
    [180, -58],
  ],
};

export interface Scalp {
  centre: Vector3;
  /** How far above the hairline a point is; negative on bare skin. */
  insideMm: (point: Vector3) => number;
  /** The point at this height over the skull, on the line from the centre through `point`. */
  lifted: (point: Vector3, liftMm: number) => Vector3;
}

export function scalpOf({ points, look, ear }: Face): Scalp {
  const head = SKIN_VERTICES.map(vertex => points[vertex]).filter(({ y }) => y > -75);

  const centre = vec(0, 22, ear.z + 10);
  const hairline = HAIRLINES[look.sex].map(([degrees, y]) => vec(degrees, y));

  const insideMm = ({ x, y, z }: Vector3): number => {
    const degrees = MathUtils.radToDeg(Math.atan2(Math.abs(x), z - centre.z));
    const [before, here, after] = [-4, 0, 4].map(step => pointAtX(hairline, degrees + step).y);
    return (y - here) / Math.hypot(1, (after - before) / 11);
  };
  const skull = head
    .filter(point => point.y > 18 || insideMm(point) > 6)
    .map(point => ({
      way: point.clone().sub(centre).normalize(),
      radius: point.distanceTo(centre),
    }));

  const lifted = (point: Vector3, liftMm: number): Vector3 => {
    const towards = point.clone().sub(centre).normalize();
    let [sum, total] = [0, 0];
    for (const { way, radius } of skull) {
      const weight = Math.exp(70 * (way.dot(towards) - 1));
      sum += weight * radius;
      total += weight;
    }
    return towards.multiplyScalar(sum / total + liftMm).add(centre);
  };
  return { centre, insideMm, lifted };
}
