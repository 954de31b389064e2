import sharp, { type Sharp } from 'sharp';
import { createNoise3D } from 'simplex-noise';
import { Color, type Vector3 } from 'three';
import { clamp, lerp, seeded } from '../maths';

export const noise = createNoise3D(seeded(1));

/** Smooth noise from −1 to 1, with features about `sizeMm` across. */
export const grain = ({ x, y, z }: Vector3, sizeMm: number): number =>
  noise(x / sizeMm, y / sizeMm, z / sizeMm);

/** A linear colour and its alpha, at a place on a picture. */
export type Sampler = (u: number, v: number) => [Color, number];

export async function samplerOf(file: string | Buffer): Promise<Sampler> {
  const { data, info } = await sharp(file)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return (u, v) => {
    const [x, y] = [
      clamp(u * width - 0.5, 0, width - 1.001),
      clamp(v * height - 0.5, 0, height - 1.001),
    ];
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    const across = (at: number): number => lerp(data[at], data[at + 4], x % 1);
    const channel = (at: number): number => lerp(across(at), across(at + width * 4), y % 1) / 255;
    return [
      new Color(channel(start), channel(start + 1), channel(start + 2)).convertSRGBToLinear(),
      channel(start + 3),
    ];
  };
}

/** Visits the pixels within `marginPx` of a triangle, with each one's share of the three corners. */
export function fillTriangle(
  corners: number[][],
  size: number,
  marginPx: number,
  visit: (pixel: number, shares: number[]) => void,
): void {
  const [[ax, ay], [bx, by], [cx, cy]] = corners;
  const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
  const edges = [
    Math.hypot(bx - cx, by - cy),
    Math.hypot(ax - cx, ay - cy),
    Math.hypot(ax - bx, ay - by),
  ];
  const least = edges.map(edge => (-marginPx * edge) / Math.abs(area));
  const first = (...values: number[]): number =>
    Math.max(0, Math.floor(Math.min(...values) - marginPx)) + 0.5;
  const last = (...values: number[]): number => Math.min(size, Math.max(...values) + marginPx);
  const [left, right, bottom] = [first(ax, bx, cx), last(ax, bx, cx), last(ay, by, cy)];
  for (let y = first(ay, by, cy); y < bottom && area !== 0; y++) {
    for (let x = left; x < right; x++) {
      const b = ((x - ax) * (cy - ay) - (cx - ax) * (y - ay)) / area;
      const c = ((bx - ax) * (y - ay) - (x - ax) * (by - ay)) / area;
      if (1 - b - c >= least[0] && b >= least[1] && c >= least[2]) {
        visit(Math.floor(y) * size + Math.floor(x), [1 - b - c, b, c]);
      }
    }
  }
}

/** Blends a triangle's three lists of numbers. */
export function blend([a, b, c]: number[][], shares: number[]): number[] {
  return a.map((value, at) => value * shares[0] + b[at] * shares[1] + c[at] * shares[2]);
}

export const srgbBytes = (colour: Color): number[] =>
  colour
    .clone()
    .convertLinearToSRGB()
    .toArray()
    .map(value => value * 255);

export function pictureOf(bytes: Uint8ClampedArray, width: number, height = width): Sharp {
  return sharp(bytes, {
    raw: { width, height, channels: (bytes.length / width / height) as 3 | 4 },
  });
}

export const toJpeg = (picture: Sharp, quality: number): Promise<Buffer> =>
  picture.jpeg({ quality, chromaSubsampling: '4:4:4' }).toBuffer();

/** A white PNG whose alpha is an SVG drawing. It is white throughout, so no edge filters dark. */
export async function stencil(
  width: number,
  height: number,
  viewBox: number[],
  shapes: string[],
): Promise<Buffer> {
  const svg = `<svg width="${width}" height="${height}" viewBox="${viewBox.join(' ')}" preserveAspectRatio="none">${shapes.join('')}</svg>`;
  const drawn = await sharp(Buffer.from(svg)).raw().toBuffer();
  const bytes = Uint8ClampedArray.from(drawn, (value, at) => (at % 4 === 3 ? value : 255));
  return pictureOf(bytes, width, height)
    .toColourspace('b-w')
    .png({ compressionLevel: 9 })
    .toBuffer();
}

/** One curved hair that tapers from its root to its tip. */
export function hairPath(
  [x, y]: number[],
  bend: number[],
  tip: number[],
  width: number,
  opacity: number,
): string {
  const length = Math.hypot(tip[0] - x, tip[1] - y);
  const [dx, dy] = [((y - tip[1]) / length) * width, ((tip[0] - x) / length) * width];
  return `<path opacity="${opacity}" d="M${x},${y} Q${bend} ${tip} Q${bend[0] + dx},${bend[1] + dy} ${x + dx},${y + dy}Z"/>`;
}
