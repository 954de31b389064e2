import type { Face } from '../face/face';
import { regionWeights } from '../face/regions';
import { normalsOf } from '../maths';
import { skinShade } from '../paint/shade';
import { paintSkin } from '../paint/skin';
import type { Pose } from '../shapes/poses';
import { SKIN_QUADS, TWIN } from '../source/topology';
import type { Part } from './part';
import { LEFT_FACES } from './skinLayout';

/** A vertex on a seam of the texture becomes one corner for each side of the seam. */
const corners: { vertex: number; uv: number[] }[] = [];
const numbers = new Map<string, number>();

function cornerOf(vertex: number, uv: number[]): number {
  const key = `${vertex} ${uv}`;
  const number = numbers.get(key) ?? corners.push({ vertex, uv }) - 1;
  numbers.set(key, number);
  return number;
}

const quads = LEFT_FACES.flatMap(({ quad, uvs }) => [
  [0, 1, 2, 3].map(at => cornerOf(quad[at], uvs[at])),
  [0, 3, 2, 1].map(at => cornerOf(TWIN[quad[at]], uvs[at])),
]);

const atCorners = <Value>(values: Value[]): Value[] => corners.map(({ vertex }) => values[vertex]);

export async function skin(face: Face, poses: Pose[], skinColour: string): Promise<Part> {
  const shade = atCorners(skinShade(face, poses));
  return {
    name: 'skin',
    surface: { roughness: 0.52, specular: 0.6, ...(await paintSkin(face, skinColour)) },
    quads,
    place: ({ points }) => atCorners(points),
    normals: ({ points }) => atCorners(normalsOf(points, SKIN_QUADS)),
    uvs: corners.map(({ uv }) => uv),
    colours: () => shade,
    regions: atCorners(face.points).map(point => regionWeights(face, point)),
    follows: 'neck',
  };
}
