import type { Vector3 } from 'three';
import type { Look } from '../looks';
import { blob, ramp, vec } from '../maths';
import { VERTEX } from '../source/topology';
import { bothSides, by, mix, type Field } from './field';

/** Broad changes to MakeHuman's average heads, which are heavy in the jaw and stern at rest. */
export function sculpt(points: Vector3[], eye: Vector3, { fineness }: Look): Field {
  const grow =
    (centre: Vector3, radiiMm: number[]): Field =>
    at =>
      points[at]
        .clone()
        .sub(centre)
        .multiplyScalar(blob(points[at], centre, radiiMm));
  const [mouth, corner] = [points[VERTEX.upperLip], points[VERTEX.mouthCorner]];
  const taper: Field = at => {
    const { x, y, z } = points[at];
    const aboveCollar = ramp(-175, -125, y);
    return vec(
      -0.1 * x * ramp(-25, -110, y),
      4 * ramp(-10, -45, y - mouth.y) * ramp(-80, -20, z),
      0,
    ).multiplyScalar(aboveCollar);
  };
  return mix(
    [fineness, taper],
    [at => blob(points[at], vec(0, 66, 5), [95, 70, 90]), by(0, 0, 5)],
    [at => blob(points[at], mouth, [80, 62, 110]), by(0, 0, 0.5 * (27 - mouth.z))],
    [-0.13 * fineness, grow(vec(0, 8, -10).add(points[VERTEX.noseBase]), [44, 40, 50])],
    [0.05 + 0.04 * fineness, bothSides(mix([1, at => grow(eye, [40, 36, 90])(at).setZ(0)]))],
    [
      1,
      bothSides(
        mix([at => blob(points[at], vec(4, 0, 0).add(corner), [24, 26, 40]), by(0.8, 1.5, -0.6)]),
      ),
    ],
  );
}
