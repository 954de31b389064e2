import type { Vector3 } from 'three';
import type { Face } from '../face/face';
import { scalpOf } from '../hair/scalp';
import { curlyStrands, straightStrands } from '../hair/strands';
import { HAIR_STYLES, type Lock } from '../hair/styles';
import { gridQuads, lerp, ramp, seeded, vec, type Quad } from '../maths';
import type { Part } from './part';

const SHEEN_FROM = vec(0, 0.45, 0.9).normalize();

interface Corner {
  point: Vector3;
  normal: Vector3;
  uv: number[];
  shade: number;
}

function ribbon({ path, behind, widthMm, layer }: Lock, tone: number): Corner[] {
  return path.flatMap((middle, at) => {
    // However long the lock, only its last segment takes the texture's thinning tip.
    const along = at === path.length - 1 ? 1 : (0.75 * at) / Math.max(1, path.length - 2);
    const tangent = (path[at + 1] ?? middle)
      .clone()
      .sub(path[at - 1] ?? middle)
      .normalize();
    const normal = middle.clone().sub(behind(middle)).normalize();
    const across = normal.clone().cross(tangent).setLength(widthMm);
    // Hair shines where its strands lie square to the light.
    const sheen = (1 - tangent.dot(SHEEN_FROM) ** 2) ** 6;
    const shade = tone * lerp(0.45, 1, layer) * lerp(0.5, 1, sheen);
    return [0, 1].map(u => ({
      point: middle.clone().addScaledVector(across, u - 0.5),
      normal,
      uv: [u, along],
      shade,
    }));
  });
}

/** See-through ribbons, listed from the scalp outwards so that they blend without sorting. */
export async function hair(face: Face): Promise<Part> {
  const random = seeded(5);
  const { locks, isCurly, hangsLoose } = HAIR_STYLES[face.look.hairStyle];
  const scalp = scalpOf(face);
  const thinning = (point: Vector3): number =>
    hangsLoose ? 1 : ramp(-7, 9, scalp.insideMm(point));
  const corners: Corner[] = [];
  const quads: Quad[] = [];
  for (const lock of locks(scalp, random).sort((a, b) => a.layer - b.layer)) {
    quads.push(...gridQuads(lock.path.length, 2).map(quad => quad.map(at => at + corners.length)));
    corners.push(...ribbon(lock, lerp(0.75, 1, random())));
  }
  const texture = await (isCurly ? curlyStrands() : straightStrands());
  return {
    name: 'hair',
    surface: {
      roughness: 0.7,
      specular: 0.15,
      colour: face.look.hairColour,
      texture,
      isBlended: true,
      isTwoSided: hangsLoose,
    },
    quads,
    place: () => corners.map(({ point }) => point),
    normals: () => corners.map(({ normal }) => normal),
    uvs: corners.map(({ uv }) => uv),
    colours: () => corners.map(({ shade, point }) => [shade, shade, shade, thinning(point)]),
    follows: 'head',
  };
}
