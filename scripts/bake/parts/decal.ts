import type { Vector3 } from 'three';
import type { Face } from '../face/face';
import { normalsOf, range } from '../maths';
import { samplerOf } from '../paint/picture';
import { SKIN_QUADS } from '../source/topology';
import { compact, paired, pairedQuads, twice, type Part } from './part';
import { LEFT_FACES } from './skinLayout';

const PROBES = range(49).map(at => [(at % 7) / 6, Math.floor(at / 7) / 6]);

/**
 * A copy of the skin under a drawing, lifted just clear of it, on both sides. The drawing is
 * projected from the front; `box` is its least x, least y, width and height in millimetres.
 */
export async function decal(
  { points }: Face,
  drawing: Buffer,
  box: number[],
  liftMm: number,
): Promise<Pick<Part, 'quads' | 'place' | 'uvs' | 'follows'>> {
  const sample = await samplerOf(drawing);
  const uvOf = ({ x, y }: Vector3): [number, number] => [
    (x - box[0]) / box[2],
    (y - box[1]) / box[3],
  ];
  const isDrawnOn = ([a, b, c, d]: Vector3[]): boolean =>
    a.z > -25 &&
    PROBES.some(
      ([s, t]) => sample(...uvOf(a.clone().lerp(b, s).lerp(d.clone().lerp(c, s), t)))[1] > 0.02,
    );
  const covered = LEFT_FACES.filter(
    ({ island, quad }) => island === 'head' && isDrawnOn(quad.map(at => points[at])),
  );
  const { vertices, quads } = compact(covered.map(({ quad }) => quad));
  const normals = normalsOf(points, SKIN_QUADS);
  return {
    quads: pairedQuads(quads),
    place: paired(skinAt => vertices.map(at => skinAt(at).addScaledVector(normals[at], liftMm))),
    uvs: twice(vertices.map(at => uvOf(points[at]))),
    follows: 'head',
  };
}
