import { CatmullRomCurve3, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { gridQuads, lerp, ramp, range, seeded, vec } from '../maths';
import { hairPath, stencil } from '../paint/picture';
import { LASH_LINE } from '../source/topology';
import { paired, pairedQuads, twice, type Part } from './part';

const ALONG_LID = range(12).map(at => at / 11);
const ALONG_LASH = [0, 0.35, 0.7, 1];

/** The upper lashes fill the top half of the picture, and the sparser lower ones the rest. */
function drawLashes(): Promise<Buffer> {
  const random = seeded(2);
  const row = (count: number, y: number, width: number, opacity: number): string[] =>
    range(count).map(at => {
      const x = (30 * (at + random())) / count;
      const [lean, length] = [random() * 1.6 - 0.5, 4.5 + 3 * random()];
      return hairPath(
        [x, y],
        [x, y + length / 2],
        [x + lean, y + length],
        width,
        opacity * ramp(-3, 8, x),
      );
    });
  return stencil(256, 128, [0, 0, 31, 16], [...row(110, 0, 0.26, 1), ...row(42, 8.2, 0.18, 0.6)]);
}

export async function lashes({ eye, look }: Face): Promise<Part> {
  const lengthMm = look.sex === 'female' ? 7.5 : 5.5;

  /** Lashes leave the lid away from the eyeball's centre, so they swing as it closes, but never hide a gap. */
  const strip = (margin: Vector3[], longestMm: number, curl: number): Vector3[] => {
    const curve = new CatmullRomCurve3(margin);
    return ALONG_LASH.flatMap(out =>
      ALONG_LID.map(along => {
        const root = curve.getPointAt(lerp(0.12, 0.99, along));
        const way = root
          .clone()
          .sub(eye)
          .normalize()
          .multiply(vec(0.7, 0.7, 1))
          .add(vec(0.12, curl * (0.35 + 0.45 * out), 0));
        return root.addScaledVector(way, out * longestMm * lerp(0.5, 1, ramp(0, 0.6, along)));
      }),
    );
  };
  const grid = gridQuads(ALONG_LASH.length, ALONG_LID.length);
  const count = ALONG_LASH.length * ALONG_LID.length;
  return {
    name: 'lashes',
    surface: {
      roughness: 1,
      specular: 0,
      colour: '#1c1411',
      texture: await drawLashes(),
      isBlended: true,
      isTwoSided: true,
    },
    quads: pairedQuads([...grid, ...grid.map(quad => quad.map(vertex => vertex + count))]),
    place: paired(skinAt => [
      ...strip(LASH_LINE.upper.map(skinAt), lengthMm, 0.4),
      ...strip(LASH_LINE.lower.map(skinAt), lengthMm / 2, -0.6),
    ]),
    uvs: twice(
      [0, 0.51].flatMap(top =>
        ALONG_LASH.flatMap(out => ALONG_LID.map(along => [along, top + out * 0.48])),
      ),
    ),
    follows: 'head',
  };
}
