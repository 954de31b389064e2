import sharp from 'sharp';
import { lerp, ramp, range, seeded } from '../maths';
import { noise, pictureOf } from '../paint/picture';

const SIZE_PX = 160;

function toPng(bytes: Uint8ClampedArray): Promise<Buffer> {
  return pictureOf(bytes, SIZE_PX)
    .toColourspace('b-w')
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toBuffer();
}

/** A grey lock of straight hair, root at the top, that thins out at its ends and edges. */
export function straightStrands(): Promise<Buffer> {
  const pixels = range(SIZE_PX ** 2).flatMap(at => {
    const [u, v] = [(at % SIZE_PX) / (SIZE_PX - 1), Math.floor(at / SIZE_PX) / (SIZE_PX - 1)];
    const strands = (count: number): number =>
      noise((u + 0.015 * noise(u * 4, v * 3, 9)) * count, v * 1.2, count);
    const fullness = Math.min(
      ramp(0, 0.36, 0.5 - Math.abs(u - 0.5)),
      ramp(-0.02, 0.08, v),
      ramp(1, 0.72, v),
    );
    const grey = 255 * (0.8 + 0.14 * strands(24) + 0.1 * strands(7));
    return [grey, grey, grey, 255 * ramp(0, 0.8, fullness * 1.3 - 0.45 + 0.45 * strands(28))];
  });
  return toPng(new Uint8ClampedArray(pixels));
}

/** A grey, round tuft of tight curls. */
export async function curlyStrands(): Promise<Buffer> {
  const random = seeded(4);
  const count = 230;
  const curls = range(count).map(at => {
    const grey = Math.round(lerp(150, 255, at / count));
    const [radius, distance] = [4 + 5 * random(), 68 * random() ** 0.62];
    const place = `translate(80 80) rotate(${360 * random()}) translate(${distance}) rotate(${360 * random()})`;
    return `<ellipse transform="${place}" rx="${radius}" ry="${radius * 0.7}" stroke="rgb(${grey},${grey},${grey})" stroke-dasharray="${radius * 4} 99"/>`;
  });
  const svg = `<svg width="${SIZE_PX}" height="${SIZE_PX}" viewBox="0 0 160 160" fill="none" stroke-width="2">${curls.join('')}</svg>`;
  const drawn = await sharp(Buffer.from(svg)).raw().toBuffer();
  // Clear pixels are grey too, so that no edge filters dark.
  return toPng(
    Uint8ClampedArray.from(drawn, (value, at) => (at % 4 < 3 && drawn[at | 3] === 0 ? 190 : value)),
  );
}
