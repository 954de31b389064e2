import { Color, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { gridQuads, lerp, pointAtX, ramp, range, vec } from '../maths';
import { noise, pictureOf, toJpeg } from '../paint/picture';
import { WATERLINE } from '../source/topology';
import { paired, pairedQuads, twice, withMirrorImage, type Part } from './part';

const IRIS_RADIUS_MM = 6.3;
const SEGMENTS = 32;
const IRIS_PX = 192;

/** Directions from an eyeball's centre, in rings at these angles from the line of sight. */
function rings(angles: number[]): Vector3[] {
  return angles.flatMap(angle =>
    range(SEGMENTS).map(at => {
      const turn = (at / SEGMENTS) * 2 * Math.PI;
      return vec(
        Math.sin(angle) * Math.cos(turn),
        Math.sin(angle) * Math.sin(turn),
        Math.cos(angle),
      );
    }),
  );
}

function onEyeballs(
  { eye, eyeRadius }: Face,
  directions: Vector3[],
): Pick<Part, 'quads' | 'place' | 'follows'> {
  const points = withMirrorImage(
    directions.map(way => eye.clone().addScaledVector(way, eyeRadius)),
  );
  const quads = pairedQuads(gridQuads(directions.length / SEGMENTS, SEGMENTS, true));
  return { quads, place: () => points, follows: 'eyes' };
}

const irisAngle = ({ eyeRadius }: Face): number => Math.asin(IRIS_RADIUS_MM / eyeRadius);

export function eyes(face: Face): Part {
  const bands: [pastIris: number, colour: string][] = [
    [0, '#55545a'],
    [0.035, '#dcdadb'],
    [0.16, '#ece7e3'],
    [0.34, '#eadfd9'],
    [0.55, '#e2c4bd'],
    [0.8, '#d6a59e'],
    [1.15, '#c98f89'],
    [1.6, '#c98f89'],
  ];
  const directions = rings(bands.map(([pastIris]) => irisAngle(face) + pastIris));
  const colours = twice(
    bands.flatMap(([, colour]) => range(SEGMENTS).map(() => [...new Color(colour).toArray(), 1])),
  );
  return {
    name: 'eyes',
    surface: { roughness: 0.2 },
    ...onEyeballs(face, directions),

    // Light spreads inside the white of an eye, so it is shaded flatter than it is.
    normals: () => withMirrorImage(directions.map(way => vec(0, 0, 0.6).add(way).normalize())),
    colours: () => colours,
  };
}

function irisGrey(x: number, y: number): number {
  const radius = Math.hypot(x, y);
  const fibres = (count: number): number =>
    noise((x / radius) * count, (y / radius) * count, radius * 2);
  const body = 0.84 + 0.11 * fibres(14) + 0.1 * fibres(4) + 0.16 * y;
  return body * lerp(0.03, 1, ramp(0.33, 0.4, radius)) * lerp(0.42, 1, ramp(0.98, 0.78, radius));
}

export async function irises(face: Face, colour: string): Promise<Part> {
  const directions = rings([0.001, 0.25, 0.5, 0.75, 1].map(share => share * irisAngle(face)));
  const toUnit = (pixel: number): number => ((pixel + 0.5) / IRIS_PX) * 2 - 1;
  const bytes = new Uint8ClampedArray(IRIS_PX ** 2 * 3).map((_, at) => {
    const pixel = Math.floor(at / 3);
    return 255 * irisGrey(toUnit(pixel % IRIS_PX), toUnit(Math.floor(pixel / IRIS_PX)));
  });
  const uvScale = face.eyeRadius / IRIS_RADIUS_MM / 2;
  return {
    name: 'irises',
    surface: { roughness: 0.27, colour, texture: await toJpeg(pictureOf(bytes, IRIS_PX), 88) },
    ...onEyeballs(face, directions),
    // Shaded as the steeper dome of a cornea, which is what catches the light.
    normals: () =>
      withMirrorImage(directions.map(({ x, y, z }) => vec(x * 2, y * 2, z).normalize())),
    uvs: twice(directions.map(({ x, y }) => [0.5 + x * uvScale, 0.5 - y * uvScale])),
  };
}

/** The lids' shadow on the eyeballs. It stays with the lids while the eyes turn beneath it. */
export function lidShadows({ eye, eyeRadius }: Face): Part {
  const rows = [
    [0, 0.8],
    [0.14, 0.5],
    [0.4, 0.1],
    [0.65, 0],
    [0.86, 0.05],
    [1, 0.35],
  ];
  const columns = range(15).map(at => at / 14);
  const colours = twice(
    rows.flatMap(([, alpha]) =>
      columns.map(across => [
        1,
        1,
        1,
        lerp(alpha, 0.8, 0.6 * ramp(0.2, 0.55, Math.abs(across - 0.5))),
      ]),
    ),
  );
  return {
    name: 'lidShadows',
    surface: { roughness: 1, specular: 0, colour: '#2a1512', isBlended: true },
    quads: pairedQuads(gridQuads(rows.length, columns.length)),
    place: paired(skinAt => {
      const [upper, lower] = [WATERLINE.upper.map(skinAt), WATERLINE.lower.map(skinAt)];
      return rows.flatMap(([down]) =>
        columns.map(across => {
          const x = lerp(upper[0].x, upper[upper.length - 1].x, across);
          return pointAtX(upper, x)
            .lerp(pointAtX(lower, x), down)
            .sub(eye)
            .clampLength(eyeRadius + 0.5, Infinity)
            .add(eye);
        }),
      );
    }),

    // It fades as the lid falls, so that the last sliver of an eye that will not shut stays plain.
    colours: ({ key }) =>
      colours.map((colour, at) =>
        key === (at < colours.length / 2 ? 'eyeBlinkLeft' : 'eyeBlinkRight')
          ? [1, 1, 1, 0]
          : colour,
      ),
    follows: 'head',
  };
}
