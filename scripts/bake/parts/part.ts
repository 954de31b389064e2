import type { Vector3 } from 'three';
import type { Quad } from '../maths';
import type { Pose } from '../shapes/poses';
import { TWIN } from '../source/topology';

export interface Surface {
  roughness: number;
  colour?: string;
  /** A JPEG or PNG file. */
  texture?: Buffer;
  normalTexture?: Buffer;
  /** How strongly it reflects, where 1 is glTF's default. */
  specular?: number;
  isBlended?: boolean;
  isTwoSided?: boolean;
}

/** One mesh of an avatar. Its morph targets are the differences between its poses. */
export interface Part {
  name: string;
  surface: Surface;
  quads: Quad[];
  place: (pose: Pose) => Vector3[];
  /** Where absent, the normals are those of the part at rest. */
  normals?: (pose: Pose) => Vector3[];
  uvs?: number[][];
  /** Linear red, green, blue and alpha. */
  colours?: (pose: Pose) => number[][];
  /** Six weights for each vertex, in the order of REGIONS. */
  regions?: number[][];
  follows: 'neck' | 'head' | 'eyes';
}

const flipped = (point: Vector3): Vector3 => point.clone().setX(-point.x);

export const twice = <Item>(items: Item[]): Item[] => [...items, ...items];

export const withMirrorImage = (left: Vector3[]): Vector3[] => [...left, ...left.map(flipped)];

/** The quads of a left piece, then those of its mirror image. */
export function pairedQuads(left: Quad[]): Quad[] {
  const count = Math.max(...left.flat()) + 1;
  return [...left, ...left.map(([a, b, c, d]) => [a, d, c, b].map(vertex => vertex + count))];
}

/** Places a piece on the left of the skin, and again on the right. */
export function paired(
  placeLeft: (skinAt: (vertex: number) => Vector3) => Vector3[],
): Part['place'] {
  return ({ points }) => [
    ...placeLeft(vertex => points[vertex].clone()),
    ...placeLeft(vertex => flipped(points[TWIN[vertex]])).map(flipped),
  ];
}

/** Renumbers quads from 0. `vertices` holds the old number of each new vertex. */
export function compact(source: Quad[]): { vertices: number[]; quads: Quad[] } {
  const vertices = [...new Set(source.flat())];
  const numbers = new Map(vertices.map((vertex, at) => [vertex, at]));
  return { vertices, quads: source.map(quad => quad.map(vertex => numbers.get(vertex)!)) };
}
