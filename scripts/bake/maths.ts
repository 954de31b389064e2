import { MathUtils, Vector3 } from 'three';

export type Quad = number[];

export const { clamp, lerp } = MathUtils;
export const vec = (x = 0, y = 0, z = 0): Vector3 => new Vector3(x, y, z);
export const range = (count: number): number[] => Array.from({ length: count }, (_, at) => at);
export const average = (values: number[]): number => values.reduce((a, b) => a + b) / values.length;

/** The same point on the subject's left. */
export const onLeft = (point: Vector3): Vector3 => vec(Math.abs(point.x), point.y, point.z);

/** Eases from 0 at `from` to 1 at `to`, which may be in either order. */
export function ramp(from: number, to: number, value: number): number {
  return MathUtils.smoothstep((value - from) / (to - from), 0, 1);
}

/** 1 at the centre, easing to 0 at the surface of an ellipsoid. */
export function blob(point: Vector3, centre: Vector3, [x, y, z]: number[]): number {
  const squared =
    ((point.x - centre.x) / x) ** 2 +
    ((point.y - centre.y) / y) ** 2 +
    ((point.z - centre.z) / z) ** 2;
  return Math.max(0, 1 - squared) ** 3;
}

export function centreOf(points: Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.add(point), vec()).divideScalar(points.length);
}

/** The point at `x` on a line whose points run towards +x, or its nearer end. */
export function pointAtX(line: Vector3[], x: number): Vector3 {
  const next = line.findIndex(point => point.x >= x);
  if (next <= 0) {
    return line[next === 0 ? 0 : line.length - 1].clone();
  }
  const [a, b] = [line[next - 1], line[next]];
  return a.clone().lerp(b, (x - a.x) / (b.x - a.x));
}

/** Quads over points that are listed row by row. */
export function gridQuads(rows: number, columns: number, wraps = false): Quad[] {
  return range(rows - 1).flatMap(row =>
    range(wraps ? columns : columns - 1).map(column => {
      const [here, next] = [row * columns + column, row * columns + ((column + 1) % columns)];
      return [here, here + columns, next + columns, next];
    }),
  );
}

export const trianglesOf = (quads: Quad[]): number[][] =>
  quads.flatMap(([a, b, c, d]) => [
    [a, b, c],
    [a, c, d],
  ]);

export function normalsOf(points: Vector3[], quads: Quad[]): Vector3[] {
  const normals = points.map(() => vec(0, 0, 1e-9));
  const [first, second] = [vec(), vec()];
  for (const quad of quads) {
    const [a, b, c, d] = quad.map(at => points[at]);
    first.subVectors(c, a).cross(second.subVectors(d, b)).normalize();
    quad.forEach(at => normals[at].add(first));
  }
  return normals.map(normal => normal.normalize());
}

/** Restarts three's seeded numbers, so that a drawing is the same on every run. */
export function seeded(seed: number): () => number {
  MathUtils.seededRandom(seed);
  return () => MathUtils.seededRandom();
}

/** Evenly spaced directions, on a golden spiral. */
export function spreadOverSphere(count: number): Vector3[] {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return range(count).map(at =>
    vec().setFromSphericalCoords(1, Math.acos(1 - (2 * at + 1) / count), at * goldenAngle),
  );
}
