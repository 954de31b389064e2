import { Color, Matrix4 } from 'three';
import type { Face } from '../face/face';
import { normalsOf, range, trianglesOf, vec } from '../maths';
import { blend, fillTriangle, pictureOf, samplerOf, srgbBytes, toJpeg } from '../paint/picture';
import type { Part } from '../parts/part';
import { restPose } from '../shapes/poses';

export const THUMBNAIL_PX = 240;
const SIZE_PX = THUMBNAIL_PX * 3;
const VIEW = { widthMm: 370, centreX: -12, centreY: -28 };
const TURN = new Matrix4().makeRotationY(0.18);
const LIGHT = vec(-0.25, 0.4, 0.88).normalize();
const HALFWAY = vec(0, 0, 1).add(LIGHT).normalize();
const [BACKDROP_TOP, BACKDROP_BOTTOM] = [new Color('#8493a8'), new Color('#56637a')];

/** Draws the avatar at rest. It uses no GPU, whose pixels would differ between machines. */
export async function portrait(face: Face, parts: Part[]): Promise<Buffer> {
  const rest = restPose(face);
  const pixels = range(SIZE_PX ** 2).map(at =>
    BACKDROP_TOP.clone().lerp(BACKDROP_BOTTOM, at / SIZE_PX ** 2),
  );
  const depths = pixels.map(() => -Infinity);
  const toPixels = (mm: number): number => (0.5 + mm / VIEW.widthMm) * SIZE_PX;

  for (const part of parts.filter(({ name }) => name !== 'cap')) {
    const {
      colour = '#ffffff',
      texture,
      roughness,
      specular = 1,
      isBlended,
      isTwoSided,
    } = part.surface;
    const sample = texture && (await samplerOf(texture));
    const base = new Color(colour);
    const points = part.place(rest);
    const normals = part.normals?.(rest) ?? normalsOf(points, part.quads);
    const colours = part.colours?.(rest);
    const vertices = points.map((point, at) => {
      const { x, y, z } = point.clone().applyMatrix4(TURN);
      const normal = normals[at].clone().applyMatrix4(TURN).toArray();
      return [
        toPixels(x - VIEW.centreX),
        toPixels(VIEW.centreY - y),
        z,
        ...normal,
        ...(part.uvs?.[at] ?? [0, 0]),
        ...(colours?.[at] ?? [1, 1, 1, 1]),
      ];
    });
    const facesUs = ([a, b, c]: number[][]): boolean =>
      (b[0] - a[0]) * (c[1] - a[1]) < (c[0] - a[0]) * (b[1] - a[1]);
    const triangles = trianglesOf(part.quads).map(triangle => triangle.map(at => vertices[at]));

    for (const corners of triangles.filter(triangle => isTwoSided || facesUs(triangle))) {
      fillTriangle(corners, SIZE_PX, 0, (pixel, shares) => {
        const [, , depth, x, y, z, u, v, r, g, b, alpha] = blend(corners, shares);
        if (depth < depths[pixel]) {
          return;
        }
        const normal = vec(x, y, z).normalize();
        const [texel, coverage] = sample?.(u, v) ?? [new Color(1, 1, 1), 1];
        const shine =
          ((0.012 * specular) / roughness ** 2.5) *
          Math.max(0, normal.dot(HALFWAY)) ** (2 / roughness ** 3);
        texel
          .multiply(base)
          .multiply(new Color(r, g, b))
          .multiplyScalar(0.42 + 0.78 * Math.max(0, normal.dot(LIGHT)))
          .addScalar(shine);
        pixels[pixel].lerp(texel, alpha * coverage);
        depths[pixel] = isBlended ? depths[pixel] : depth;
      });
    }
  }
  return toJpeg(
    pictureOf(new Uint8ClampedArray(pixels.flatMap(srgbBytes)), SIZE_PX).resize(THUMBNAIL_PX),
    88,
  );
}
