import { unit, type Face } from '../face/face';
import { mix, moved, type Field } from '../face/field';
import { closeGap, linesOf, sidesOf } from '../face/openings';
import { leftHalf } from '../face/weights';
import { pointAtX } from '../maths';
import { LASH_LINE, LID_MARGINS, stepsFrom } from '../source/topology';

/** Just enough that rounding in the file leaves no crack. */
const OVERLAP_MM = 0.1;
const LID_SIDES = sidesOf(LASH_LINE);
const STEPS_FROM_LASHES = stepsFrom([...LASH_LINE.upper, ...LASH_LINE.lower]);

/** MakeHuman's closure, scaled to this eye and evened out along the lid. */
function nearlyShut(face: Face): Field {
  const { points, eye, look } = face;
  const closure = unit(look, 'eye-left-closure');
  const [open, closed] = [points, moved(points, closure)].map(pose => {
    const [upper, lower] = linesOf(pose, LASH_LINE);
    return pointAtX(upper, eye.x).y - pointAtX(lower, eye.x).y;
  });
  const scaled = mix([open / (open - closed), closure]);
  const evening = closeGap(moved(points, scaled), LASH_LINE, {
    upperShare: 0.8,
    reachMm: 10,
    overlapMm: 0,
  });
  return mix([1, scaled], [leftHalf(face, 1), evening]);
}

/**
 * The left blink. Both margins end on one seam through their whole depth, and no skin passes it,
 * so the eye is hidden at 1 and shows below 1: incomplete closure is what a clinician looks for.
 */
export function blink(face: Face): Field {
  const shut = moved(face.points, nearlyShut(face));
  const [, seam] = linesOf(shut, LASH_LINE);
  return vertex => {
    const point = shut[vertex].clone();
    const seamY = pointAtX(seam, point.x).y;
    const ring = LID_MARGINS.find(({ upper }) => upper.includes(vertex));
    if (LID_MARGINS.some(({ lower }) => lower.includes(vertex))) {
      point.y = seamY;
    } else if (ring) {
      point.y = seamY - OVERLAP_MM;
      point.z = ring === LASH_LINE ? point.z : pointAtX(linesOf(shut, ring)[1], point.x).z;
    } else if (STEPS_FROM_LASHES[vertex] <= 2 && LID_SIDES[vertex] * (point.y - seamY) < 0) {
      point.y = seamY + LID_SIDES[vertex] * OVERLAP_MM;
    }
    return point.sub(face.points[vertex]);
  };
}
