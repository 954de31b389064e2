import { Color, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { blob, trianglesOf, vec } from '../maths';
import type { Surface } from '../parts/part';
import { LEFT_FACES, type LaidOutFace } from '../parts/skinLayout';
import { skinTexturePath } from '../source/makeHuman';
import { complexion } from './complexion';
import { blend, fillTriangle, grain, pictureOf, samplerOf, srgbBytes, toJpeg } from './picture';

const SIZE_PX = 1024;
const BLEED_PX = 5;
const INSIDE_MOUTH = new Color('#a8514f');

type Painter = (point: Vector3, sourceUv: number[], island: LaidOutFace['island']) => number[];

/** Paints each texel by where it lies on the head, then a margin, so that no seam shows. */
function paint(
  { points }: Face,
  size: number,
  ground: number[],
  painter: Painter,
): Uint8ClampedArray {
  const bytes = new Uint8ClampedArray(size * size * 3).map((_, at) => ground[at % 3]);
  const isPainted = new Uint8Array(size * size);
  for (const marginPx of [0, 1, BLEED_PX]) {
    for (const { quad, uvs, sourceUvs, island } of LEFT_FACES) {
      for (const corners of trianglesOf([[0, 1, 2, 3]])) {
        const values = corners.map(at => [...points[quad[at]].toArray(), ...sourceUvs[at]]);
        fillTriangle(
          corners.map(at => uvs[at].map(value => value * size)),
          size,
          marginPx,
          (pixel, shares) => {
            if (!isPainted[pixel]) {
              const [x, y, z, u, v] = blend(values, shares);
              bytes.set(painter(vec(Math.abs(x), y, z), [u, v], island), pixel * 3);
              isPainted[pixel] = 1;
            }
          },
        );
      }
    }
  }
  return bytes;
}

/** MakeHuman's faces are about 80 texels wide, so they give only the broad changes of tone. */
export async function paintSkin(
  face: Face,
  skinColour: string,
): Promise<Pick<Surface, 'texture' | 'normalTexture'>> {
  const source = await samplerOf(skinTexturePath(face.look.skin));
  const cheek = LEFT_FACES.filter(
    ({ quad, island }) =>
      island === 'head' && blob(face.points[quad[0]], vec(45, -40, 0), [22, 28, 40]) > 0,
  );
  const mean = cheek
    .reduce((sum, { sourceUvs: [[u, v]] }) => sum.add(source(u, v)[0]), new Color(0))
    .multiplyScalar(1 / cheek.length);
  const natural = new Color(skinColour);
  const colourAt = complexion(face, natural);

  const colours = paint(face, SIZE_PX, srgbBytes(natural), (point, [u, v], island) => {
    const [{ r, g, b }] = source(u, v);
    const tone =
      island === 'head' ? new Color(r / mean.r, g / mean.g, b / mean.b) : new Color(1, 1, 1);
    return srgbBytes(island === 'mouth' ? INSIDE_MOUTH : colourAt(point, tone));
  });
  const pores = paint(face, SIZE_PX / 2, [128, 128, 255], point => [
    128 + 9 * grain(point, 1.3),
    128 + 9 * grain(point.addScalar(50), 1.3),
    255,
  ]);
  return {
    texture: await toJpeg(pictureOf(colours, SIZE_PX), 88),
    normalTexture: await toJpeg(pictureOf(pores, SIZE_PX / 2), 80),
  };
}
