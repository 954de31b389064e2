import { Matrix4 } from 'three';
import type { Face } from '../face/face';
import { mix, type Field } from '../face/field';
import { belowMouth } from '../face/weights';
import { ramp, vec } from '../maths';

const HINGE = vec(0, -28, -72);
const OPEN_RADIANS = 0.24;

function aboutHinge(turn: Matrix4): Matrix4 {
  const back = new Matrix4().makeTranslation(HINGE);
  return back.clone().multiply(turn).multiply(back.invert());
}

/** How the jawbone moves, and with it the lower teeth and the tongue. */
export const JAW_MOVES = {
  jawOpen: aboutHinge(new Matrix4().makeRotationX(OPEN_RADIANS).setPosition(0, -3, 5)),
  jawLeft: aboutHinge(new Matrix4().makeRotationY(0.06).setPosition(3, 0, 0)),
  jawRight: aboutHinge(new Matrix4().makeRotationY(-0.06).setPosition(-3, 0, 0)),
  jawForward: new Matrix4().makeTranslation(0, 0, 6),
  // The teeth part behind funnelled lips, and to let the tongue through.
  mouthFunnel: aboutHinge(new Matrix4().makeRotationX(0.05).setPosition(0, 0, 2)),
  tongueOut: aboutHinge(new Matrix4().makeRotationX(0.085).setPosition(0, 0, 2)),
};

export function skinOnJaw(face: Face, move: Matrix4): Field {
  const { points, throat, chin } = face;
  const below = belowMouth(face);
  return vertex => {
    const point = points[vertex];
    const share =
      below(vertex) * ramp(-100, -40, point.z) * ramp(throat.y - 50, chin.y - 10, point.y);
    return point.clone().applyMatrix4(move).sub(point).multiplyScalar(share);
  };
}

/** With the same amount of `jawOpen`, both lips have moved alike and so still meet. */
export function lipsHeldTogether(face: Face): Field {
  const { points, upperLip, noseBase, chin } = face;
  const open = skinOnJaw(face, JAW_MOVES.jawOpen);
  const stretched: Field = vertex => {
    const point = points[vertex];
    const share = ramp(noseBase.y + 10, chin.y - 4, point.y);
    return point
      .clone()
      .applyMatrix4(JAW_MOVES.jawOpen)
      .sub(point)
      .multiplyScalar(share)
      .add(vec(0, 0, 10 * share * (1 - share)));
  };
  const nearLips = (vertex: number): number =>
    ramp(58, 26, Math.abs(points[vertex].x)) *
    ramp(upperLip.z - 60, upperLip.z - 25, points[vertex].z);
  return mix([nearLips, mix([1, stretched], [-1, open])]);
}
