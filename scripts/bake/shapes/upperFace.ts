import { unit, type Face } from '../face/face';
import { bothSides, by, mix, relaxed, type Field } from '../face/field';
import { closeGap } from '../face/openings';
import { clearOfLids, leftHalf, near, times, belowMouth } from '../face/weights';
import { vec } from '../maths';
import { LASH_LINE } from '../source/topology';
import { blink } from './blink';

type Name =
  | 'eyeBlink'
  | 'eyeSquint'
  | 'eyeWide'
  | `eyeLook${'Down' | 'Up' | 'In' | 'Out'}`
  | `brow${'Down' | 'OuterUp' | 'InnerUp'}`
  | 'cheekSquint'
  | 'noseSneer';

/** The shapes of the eyes, brows, cheeks and nose. Sided ones are the left. */
export function upperFaceShapes(face: Face): Record<Name, Field> {
  const { points, eye, look, noseWing } = face;
  const left = leftHalf(face, 12);
  const browSkin = times(left, clearOfLids(face, 13));
  const cheekSkin = times(left, clearOfLids(face, 14));
  const below = belowMouth(face);
  const noseSkin = times(leftHalf(face, 9), clearOfLids(face, 14), at => 1 - below(at));
  const lids = near(face, vec(eye.x, 0, 14), [24, 19, 24]);
  const eyeBlink = blink(face);
  const widen = unit(look, 'eye-left-opened-up');
  const narrow = closeGap(points, LASH_LINE, { upperShare: 0.25, reachMm: 15, overlapMm: 0 });

  return {
    eyeBlink,
    eyeSquint: mix([times(left, () => 0.42), narrow]),
    eyeWide: mix([0.9, widen]),
    eyeLookDown: mix([0.3, eyeBlink], [lids, by(0, -1, 0)]),
    eyeLookUp: mix([0.5, widen], [lids, by(0, 0.7, 0)]),
    eyeLookIn: mix([lids, by(-1.1, 0, 0)]),
    eyeLookOut: mix([lids, by(1.1, 0, 0)]),
    browDown: relaxed(
      mix([times(browSkin, near(face, vec(20, 22, 22), [54, 50, 60])), by(-3.5, -6.5, 1.6)]),
      1,
    ),
    browOuterUp: relaxed(
      mix([times(browSkin, near(face, vec(40, 22, 14), [52, 72, 64])), by(0, 7, 0)]),
      1,
    ),
    browInnerUp: bothSides(
      relaxed(
        mix([times(browSkin, near(face, vec(10, 22, 24), [46, 72, 60])), by(0, 6.5, -0.4)]),
        1,
      ),
    ),
    cheekSquint: mix([
      times(cheekSkin, near(face, vec(40, -24, 12), [36, 38, 44])),
      by(0.6, 4.6, 2.8),
    ]),
    noseSneer: mix(
      [times(noseSkin, near(face, noseWing, [24, 34, 30])), by(1.2, 5, 0)],
      [times(noseSkin, near(face, vec(20, -20, 20), [28, 28, 30])), by(-0.6, 2.6, 1.8)],
      [times(browSkin, near(face, vec(9, 16, 25), [26, 26, 30])), by(-0.6, -2, 0.7)],
    ),
  };
}
