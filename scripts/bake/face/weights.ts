import type { Vector3 } from 'three';
import { blob, onLeft, pointAtX, ramp } from '../maths';
import { LASH_LINE, LIP_LINE, SKIN_VERTICES, stepsFrom, TWIN } from '../source/topology';
import type { Face } from './face';
import type { Weight } from './field';
import { distanceToLine, linesOf, sidesOf } from './openings';

const LIP_SIDES = sidesOf(LIP_LINE);
const STEPS_FROM_LIPS = stepsFrom(
  [...LIP_LINE.upper, ...LIP_LINE.lower].flatMap(at => [at, TWIN[at]]),
);

function remembered(weight: Weight): Weight {
  const weights = new Map(SKIN_VERTICES.map(vertex => [vertex, weight(vertex)]));
  return vertex => weights.get(vertex) ?? 0;
}

export function times(...weights: Weight[]): Weight {
  return vertex => weights.reduce((product, weight) => product * weight(vertex), 1);
}

export function near({ points }: Face, centre: Vector3, radiiMm: number[]): Weight {
  return vertex => blob(points[vertex], centre, radiiMm);
}

/** The left half, blending into the right so that the two halves add up to 1. */
export function leftHalf({ points }: Face, blendMm: number): Weight {
  return vertex => ramp(-blendMm, blendMm, points[vertex].x);
}

/** 0 at the lids' margins. Shapes of the brow, cheek and nose use it, so none opens a shut eye. */
export function clearOfLids({ points, eye, eyeRadius }: Face, reachMm: number): Weight {
  const lines = linesOf(points, LASH_LINE);
  return remembered(vertex => {
    const point = onLeft(points[vertex]);
    const distance = Math.min(...lines.map(line => distanceToLine(point, line)));
    return ramp(1.5, reachMm, distance) * ramp(0.5, 3, point.distanceTo(eye) - eyeRadius);
  });
}

/**
 * 0 above the mouth and 1 below it. It jumps where the lips part, and is smooth everywhere
 * else, like the opening round the tip of a crack; so an open mouth leaves no mark on the cheeks.
 */
export function belowMouth({ points, mouthCorner }: Face): Weight {
  const [lipLine] = linesOf(points, LIP_LINE);
  return remembered(vertex => {
    const { x, y } = onLeft(points[vertex]);
    const height = y - pointAtX(lipLine, x).y;
    const outward = Math.hypot(x, 6 * ramp(14, 0, x)) - mouthCorner.x;
    const side =
      STEPS_FROM_LIPS[vertex] <= 4 && outward < 0 ? LIP_SIDES[vertex] : Math.sign(height);
    const round = Math.sin(Math.atan2(Math.abs(height), outward) / 2);
    const fromCorner = 1 - Math.max(0, 1 - Math.hypot(outward, height) / mouthCorner.x) ** 2.6;
    const undecided = (1 - round * fromCorner) * ramp(48, 0, Math.abs(height));
    return 0.5 - (side * (1 - undecided)) / 2;
  });
}

/** How far a point turns with the head: 1 down to the jaw, 0 at the neckline. */
export function headShare({ throat, neckline }: Face, point: Vector3): number {
  const alongNeck = ({ y, z }: Vector3): number => y + 0.4 * z;
  return ramp(alongNeck(neckline) + 12, alongNeck(throat) - 3, alongNeck(point));
}
