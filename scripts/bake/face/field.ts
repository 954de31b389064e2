import type { Vector3 } from 'three';
import { centreOf, vec } from '../maths';
import { NEIGHBOURS, SKIN_VERTICES, TWIN } from '../source/topology';

/** How far each vertex moves, in millimetres. The caller may change the vector it gets. */
export type Field = (vertex: number) => Vector3;
export type Weight = (vertex: number) => number;

export function mix(...terms: [amount: number | Weight, field: Field][]): Field {
  return vertex =>
    terms.reduce(
      (sum, [amount, field]) =>
        sum.addScaledVector(field(vertex), typeof amount === 'number' ? amount : amount(vertex)),
      vec(),
    );
}

export function mirrored(field: Field): Field {
  return vertex => field(TWIN[vertex]).multiply(vec(-1, 1, 1));
}

export const bothSides = (left: Field): Field => mix([1, left], [1, mirrored(left)]);

export function by(x: number, y: number, z: number): Field {
  return () => vec(x, y, z);
}

/** Evens a movement out between neighbours, which removes creases. */
export function relaxed(field: Field, passes: number): Field {
  if (passes === 0) {
    return field;
  }
  const moves = new Map(SKIN_VERTICES.map(vertex => [vertex, field(vertex)]));
  const moveOf = (vertex: number): Vector3 => moves.get(vertex) ?? vec();
  return relaxed(
    vertex => centreOf(NEIGHBOURS[vertex].map(moveOf)).lerp(moveOf(vertex), 0.5),
    passes - 1,
  );
}

export function moved(points: Vector3[], field: Field): Vector3[] {
  const result = [...points];
  SKIN_VERTICES.forEach(vertex => (result[vertex] = field(vertex).add(points[vertex])));
  return result;
}
