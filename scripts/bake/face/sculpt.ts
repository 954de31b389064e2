import type { Vector3 } from 'three';
import type { Look } from '../looks';
import { blob, centreOf, pointAtX, ramp, vec } from '../maths';
import { LASH_LINE, SKIN_VERTICES, VERTEX } from '../source/topology';
import { bothSides, by, mix, type Field } from './field';
import { linesOf } from './openings';

/** The middle of the left ear's rim. */
export function leftEar(points: Vector3[]): Vector3 {
  const level = SKIN_VERTICES.map(vertex => points[vertex]).filter(({ y }) => y > -60 && y < 10);
  const widest = Math.max(...level.map(({ x }) => x));
  return centreOf(level.filter(({ x }) => x > widest - 6));
}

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
  const ear = leftEar(points);
  // A lid that touches the pupil looks tired, or like ptosis.
  const lidLiftMm = Math.max(0, 4.2 - pointAtX(linesOf(points, LASH_LINE)[0], eye.x).y);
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
    [
      1,
      bothSides(
        mix([at => blob(points[at], vec(0, 3, 12).add(eye), [46, 40, 60]), by(0, lidLiftMm, 0)]),
      ),
    ],
    [
      -0.3,
      bothSides(
        mix([
          at => ramp(-16, -4, points[at].x - ear.x),
          at => grow(ear, [70, 80, 60])(at).setX(10 * blob(points[at], ear, [40, 50, 36])),
        ]),
      ),
    ],
    [at => blob(points[at], vec(0, 66, 5), [95, 70, 90]), by(0, 0, 5)],
    [at => blob(points[at], mouth, [80, 62, 110]), by(0, 0, 0.5 * (27 - mouth.z))],
    [-0.13 * fineness, grow(vec(0, 8, -10).add(points[VERTEX.noseBase]), [44, 40, 50])],
    [0.05 + 0.04 * fineness, bothSides(mix([1, at => grow(eye, [40, 36, 90])(at).setZ(0)]))],
    [
      1,
      bothSides(
        mix([at => blob(points[at], vec(4, 0, 0).add(corner), [24, 26, 40]), by(1, 2, -0.8)]),
      ),
    ],
  );
}
