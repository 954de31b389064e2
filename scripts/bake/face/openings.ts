import { Line3, type Vector3 } from 'three';
import { onLeft, pointAtX, ramp, vec } from '../maths';
import { stepsFrom, TWIN, type Margins } from '../source/topology';
import type { Field } from './field';

/** 1 where a vertex belongs with the upper margin, −1 with the lower, 0 beyond the corners. */
export function sidesOf({ upper, lower }: Margins): number[] {
  const [above, below] = [upper, lower].map(line => stepsFrom(line.flatMap(at => [at, TWIN[at]])));
  return above.map((steps, vertex) => Math.sign(below[vertex] - steps) || 0);
}

const [segment, nearest] = [new Line3(), vec()];

export function distanceToLine(point: Vector3, line: Vector3[]): number {
  let least = Infinity;
  for (let at = 1; at < line.length; at++) {
    segment.set(line[at - 1], line[at]).closestPointToPoint(point, true, nearest);
    least = Math.min(least, nearest.distanceTo(point));
  }
  return least;
}

export const linesOf = (points: Vector3[], { upper, lower }: Margins): Vector3[][] =>
  [upper, lower].map(line => line.map(vertex => points[vertex]));

interface Closing {
  /** How much of the gap the upper margin crosses. */
  upperShare: number;
  /** How far from a margin the skin is drawn along. */
  reachMm: number;
  overlapMm: number;
}

/** The movement that makes lids or lips meet along their whole length, on both sides. */
export function closeGap(points: Vector3[], margins: Margins, closing: Closing): Field {
  const [upper, lower] = linesOf(points, margins);
  const sides = sidesOf(margins);
  return vertex => {
    const point = onLeft(points[vertex]);
    const gap = pointAtX(upper, point.x).y - pointAtX(lower, point.x).y + closing.overlapMm;
    const [line, share] =
      sides[vertex] > 0 ? [upper, closing.upperShare] : [lower, 1 - closing.upperShare];
    const pull = ramp(closing.reachMm, 1.5, distanceToLine(point, line));
    return vec(0, -sides[vertex] * gap * share * pull, 0);
  };
}
