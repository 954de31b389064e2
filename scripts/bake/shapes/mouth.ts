import type { Face } from '../face/face';
import { bothSides, by, mirrored, mix, type Field, type Weight } from '../face/field';
import { belowMouth, clearOfLids, leftHalf, near, times } from '../face/weights';
import { blob, ramp, vec } from '../maths';
import { JAW_MOVES, skinOnJaw } from './jaw';

type Sided = 'Smile' | 'Frown' | 'Dimple' | 'Stretch' | 'Press' | 'UpperUp' | 'LowerDown';
type Whole = 'Pucker' | 'Funnel' | 'Left' | 'Right' | `${'Roll' | 'Shrug'}${'Lower' | 'Upper'}`;

/** The shapes of the lips and lower cheeks. Sided ones are the left. */
export function mouthShapes(face: Face): Record<`mouth${Sided | Whole}` | 'cheekPuff', Field> {
  const { points, mouthCorner: corner, upperLip: middle, noseBase, noseTip } = face;
  const left = leftHalf(face, 18);
  const below = belowMouth(face);
  const soft = times(
    clearOfLids(face, 16),
    at => 1 - blob(points[at], vec(0, noseTip.y + 4, noseTip.z), [48, 30, 60]),
  );
  const around = (...radiiMm: number[]): Weight =>
    times(soft, near(face, vec(0, middle.y, middle.z - 4), radiiMm));
  const upperLip = times(around(76, 2.1 * (noseBase.y - middle.y), 60), at =>
    ramp(0.56, 0.02, below(at)),
  );
  const lowerLip = times(around(72, 46, 60), at => ramp(0.44, 0.98, below(at)));
  const lips = around(60, 20, 50);
  const cheek = times(
    soft,
    near(face, vec(corner.x + 15, corner.y + 30, corner.z - 2), [32, 38, 44]),
  );

  /** Moves the corner, and bends the lips towards it in one curve. */
  const pullCorner =
    (x: number, y: number, z: number): Field =>
    vertex => {
      const point = points[vertex];
      const along = Math.max(0, point.x / corner.x);
      const reach = blob(
        vec(Math.max(point.x, corner.x), point.y, Math.min(point.z, corner.z)),
        corner,
        [56, 52, 70],
      );
      const slide = 1.1 * ramp(-0.25, 1.3, point.x / corner.x);
      const lift = 1.25 * ramp(0.15, 1.35, along);
      return vec(x * slide, y * lift, z * slide).multiplyScalar(reach * soft(vertex));
    };
  /** Squeezes the lips towards the line where they meet. */
  const thin: Field = at => vec(0, middle.y - points[at].y, 0);
  const gather: Field = at => vec(-points[at].x, 0, 0);
  const roll: Field = at =>
    vec(
      0,
      0.8 * (middle.y - points[at].y),
      -0.5 - 4.5 * ramp(-9, 3, points[at].z - middle.z + 0.022 * points[at].x ** 2),
    );
  const mouthLeft = mix([
    around(84, 48, 80),
    at => vec(10, 0, -3.5 * Math.tanh(points[at].x / 20)),
  ]);

  return {
    mouthSmile: mix(
      [1, pullCorner(8, 8.5, -7)],
      [times(left, upperLip), by(0, 4.4, -0.6)],
      [times(left, lowerLip), by(0, -0.6, -0.8)],
      [times(left, lips, () => 0.26), thin],
      [cheek, by(2, 3.4, 5)],
    ),
    mouthFrown: pullCorner(1, -6.5, -0.5),
    mouthDimple: pullCorner(4, 0.8, -4.5),
    mouthStretch: mix([1, pullCorner(6.5, -3.5, -4.5)], [times(left, lowerLip), by(0, -1.8, 0)]),
    mouthPress: mix(
      [times(left, lips), mix([0.35, thin], [1, by(0, 0, -1)])],
      [1, pullCorner(1.5, 0, -1)],
    ),
    mouthUpperUp: mix([times(left, upperLip), by(0, 5.5, 0.8)]),
    mouthLowerDown: mix([times(left, lowerLip), by(0, -6, 1)]),
    mouthPucker: mix(
      [times(around(84, 46, 80), () => 0.4), gather],
      [around(62, 34, 70), by(0, 0, 8)],
      [times(around(62, 34, 70), at => ramp(0, corner.x, Math.abs(points[at].x))), by(0, 0, 8)],
      [times(lips, () => -0.2), thin],
    ),
    mouthFunnel: mix(
      [times(around(84, 46, 80), () => 0.18), gather],
      [around(70, 34, 70), by(0, 0, 5)],
      [times(upperLip, around(40, 34, 60)), by(0, 2, 1.5)],
      [times(lowerLip, around(40, 40, 60)), by(0, -1.5, 2)],
      [1, skinOnJaw(face, JAW_MOVES.mouthFunnel)],
    ),
    mouthRollUpper: mix([times(upperLip, around(90, 30, 70)), roll], [upperLip, by(0, -0.8, 0)]),
    mouthRollLower: mix([times(lowerLip, around(90, 34, 70)), roll], [lowerLip, by(0, 1.2, 0)]),
    mouthShrugUpper: mix([upperLip, by(0, 2, 1.6)]),
    mouthShrugLower: mix(
      [around(50, 50, 60), by(0, 2.2, 0.6)],
      [lowerLip, by(0, 1, 2.2)],
      [near(face, face.chin, [34, 26, 30]), by(0, 2, 1.2)],
    ),
    mouthLeft,
    mouthRight: mirrored(mouthLeft),
    cheekPuff: mix(
      [
        1,
        bothSides(
          mix([
            times(soft, near(face, vec(corner.x + 22, corner.y + 3, corner.z - 14), [36, 42, 52])),
            by(10, 0, 7.5),
          ]),
        ),
      ],
      [around(56, 40, 50), by(0, 0, 2.5)],
    ),
  };
}
