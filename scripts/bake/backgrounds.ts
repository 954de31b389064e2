import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Color, FloatType } from 'three';
import { EXRLoader } from 'three/examples/jsm/loaders/EXRLoader.js';
import { average, range } from './maths';
import { THUMBNAIL_PX } from './output/portrait';
import { pictureOf, srgbBytes, toJpeg } from './paint/picture';

const [WIDTH_PX, HEIGHT_PX] = [1024, 512];
const BLUR_PX = 5;
const WRAP_PX = 32;
/** The sun is cut to this, which also mends the damaged texels that some sources have there. */
const BRIGHTEST = 6;

/** The mean brightness at the horizon, and the share of a turn that brings the best view behind. */
const VIEWS: Record<string, { brightness: number; turn: number }> = {
  dawn: { brightness: 0.3, turn: 0.88 },
  park: { brightness: 0.34, turn: 0.05 },
  sunrise: { brightness: 0.36, turn: 0.02 },
  venice: { brightness: 0.26, turn: 0.52 },
};

function readPanorama(id: string): { colours: Color[]; width: number; height: number } {
  const source = readFileSync(
    join(__dirname, `node_modules/@pmndrs/assets/hdri/${id}.exr.js`),
    'utf8',
  );
  const file = new Uint8Array(Buffer.from(/base64,([\w+/=]+)/.exec(source)![1], 'base64'));
  const { data, width, height } = new EXRLoader().setDataType(FloatType).parse(file.buffer) as {
    data: Float32Array;
    width: number;
    height: number;
  };
  const shift = Math.round(VIEWS[id].turn * width);
  const colours = range(width * height).map(at => {
    const row = height - 1 - Math.floor(at / width);
    return new Color().fromArray(data, (row * width + ((at + shift) % width)) * 4);
  });
  return { colours, width, height };
}

export async function bakeBackground(id: string): Promise<{ panorama: Buffer; thumbnail: Buffer }> {
  const { colours, width, height } = readPanorama(id);
  const horizon = colours.slice(colours.length * 0.375, colours.length * 0.625);
  const typical = Math.exp(
    average(horizon.map(({ r, g, b }) => Math.log(Math.max(0.001, (r + g + b) / 3) || 1))),
  );
  const toneMap = (value: number): number =>
    1 -
    Math.exp(
      -Math.min(
        BRIGHTEST,
        Number.isNaN(value) ? BRIGHTEST : (Math.abs(value) * VIEWS[id].brightness) / typical,
      ),
    );
  const bytes = new Uint8ClampedArray(
    colours.flatMap(({ r, g, b }) => srgbBytes(new Color(toneMap(r), toneMap(g), toneMap(b)))),
  );

  // Blurring a wrapped copy leaves no seam where the panorama's ends meet.
  const wide = await pictureOf(bytes, width, height)
    .resize(WIDTH_PX, HEIGHT_PX)
    .extend({ left: WRAP_PX, right: WRAP_PX, extendWith: 'repeat' })
    .blur(BLUR_PX)
    .raw()
    .toBuffer();
  const blurred = pictureOf(new Uint8ClampedArray(wide), WIDTH_PX + 2 * WRAP_PX, HEIGHT_PX);
  const behind = {
    left: WRAP_PX + WIDTH_PX / 4 - 100,
    top: HEIGHT_PX / 2 - 110,
    width: 200,
    height: 200,
  };
  return {
    panorama: await toJpeg(
      blurred.clone().extract({ left: WRAP_PX, top: 0, width: WIDTH_PX, height: HEIGHT_PX }),
      95,
    ),
    thumbnail: await toJpeg(blurred.clone().extract(behind).resize(THUMBNAIL_PX), 88),
  };
}
