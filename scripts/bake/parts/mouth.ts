import { Color, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { gridQuads, lerp, ramp, range, vec, type Quad } from '../maths';
import { pairedQuads, twice, withMirrorImage, type Part } from './part';

const ENAMEL = new Color('#f8efe0');
const GUM = new Color('#c4716f');
const TONGUE = new Color('#d9737c');

interface Arch {
  /** 1 where the roots point up, −1 where they point down. */
  up: number;
  /** The middle of the biting edge, from where the lips meet. */
  offset: Vector3;
  crownMm: number;
  widthsMm: number[];
  light: number;
}

const ARCHES: Arch[] = [
  {
    up: 1,
    offset: vec(0, -3.2, -6.5),
    crownMm: 10,
    widthsMm: [8.4, 6.6, 7.4, 6.8, 6.8, 10, 9],
    light: 1,
  },
  {
    up: -1,
    offset: vec(0, -0.8, -10.5),
    crownMm: 8.5,
    widthsMm: [5.3, 5.8, 6.6, 7, 7, 10.5, 10],
    light: 0.5,
  },
];
const ACROSS = [-1, -0.8, -0.35, 0.35, 0.8, 1];
/** Up the back of a tooth's edge, then its front, then the gum: height in crowns, and depth. */
const PROFILE = [
  [0.7, -1.6],
  [0.03, -1],
  [0, -0.25],
  [0.1, 0],
  [0.5, 0.08],
  [0.94, -0.08],
  [1, 0.05],
  [1.7, -0.5],
];
const FIRST_GUM_ROW = 6;

/** A point on the dental arch, this far round from the midline, and the way out through it. */
function onArch(distanceMm: number): { point: Vector3; outward: Vector3 } {
  const turnAt = (mm: number): number => 1.32 * Math.tanh(mm / 22);
  const stepMm = distanceMm / 20;
  const point = range(20)
    .map(step => turnAt((step + 0.5) * stepMm))
    .reduce(
      (sum, turn) => sum.add(vec(Math.cos(turn) * stepMm, 0, -Math.sin(turn) * stepMm)),
      vec(),
    );
  return { point, outward: vec(Math.sin(turnAt(distanceMm)), 0, Math.cos(turnAt(distanceMm))) };
}

function tooth(
  { up, offset, crownMm, widthsMm, light }: Arch,
  which: number,
): { point: Vector3; colour: number[] }[] {
  const startMm = widthsMm.slice(0, which).reduce((sum, width) => sum + width, 0);
  const thicknessMm = lerp(2, 7, ramp(1, 5, which));
  return PROFILE.flatMap(([height, depth], row) =>
    ACROSS.map(across => {
      const { point, outward } = onArch(startMm + (widthsMm[which] * (across + 1)) / 2);
      const edge = across ** 4;
      const scallop =
        height < 0.2 ? 0.07 * edge : height > 0.9 && height <= 1 ? -0.26 * across ** 2 : 0;
      const isGum = row >= FIRST_GUM_ROW;
      const shade =
        light *
        lerp(0.05, 1, ramp(-28, 0, point.z)) *
        (isGum ? 0.85 : 1 - 0.22 * edge ** 2) *
        (row === 0 ? 0.4 : 1);
      // The upper edges rise towards the back, along the curve of a smiling lower lip.
      point.y =
        up * (height + scallop) * crownMm * lerp(1, 0.75, which / 6) -
        (up > 0 ? 0.12 : 0.01) * point.z;
      point
        .addScaledVector(outward, depth * thicknessMm - (isGum ? 0.1 : 0.6) * edge)
        .multiply(vec(0.92, 1, 1))
        .add(offset);
      return {
        point,
        colour: [...(isGum ? GUM : ENAMEL).clone().multiplyScalar(shade).toArray(), 1],
      };
    }),
  );
}

export function teeth({ upperLip }: Face): Part {
  const grid = gridQuads(PROFILE.length, ACROSS.length);
  const all = ARCHES.flatMap(arch =>
    arch.widthsMm.map((_, which) => ({ isLower: arch.up < 0, corners: tooth(arch, which) })),
  );
  const quads = all.flatMap(({ isLower, corners }, at): Quad[] =>
    grid.map(quad =>
      (isLower ? quad : [...quad].reverse()).map(vertex => vertex + at * corners.length),
    ),
  );
  const left = all.flatMap(({ isLower, corners }) =>
    corners.map(corner => ({ ...corner, isLower })),
  );
  const points = withMirrorImage(left.map(({ point }) => point.add(upperLip)));
  const both = twice(left);
  return {
    name: 'teeth',
    surface: { roughness: 0.3, specular: 0.15 },
    quads: pairedQuads(quads),
    place: ({ jaw }) =>
      points.map((point, at) => (both[at].isLower ? point.clone().applyMatrix4(jaw) : point)),
    colours: () => both.map(({ colour }) => colour),
    follows: 'head',
  };
}

export function tongue({ upperLip }: Face): Part {
  const segments = 16;
  const fromTipMm = [0, 0.6, 2, 4.5, 8, 13, 19, 26, 34, 44, 56];
  const local = fromTipMm.flatMap(back =>
    range(segments).map(at => {
      const turn = (-at / segments) * 2 * Math.PI;
      const round = (lengthMm: number): number =>
        Math.sqrt(1.0001 - Math.max(0, 1 - back / lengthMm) ** 2);
      const x = 16 * round(20) * Math.cos(turn);
      const groove = Math.sin(turn) > 0 ? ramp(5, 0, Math.abs(x)) * ramp(1, 8, back) : 0;
      return vec(x, lerp(3.6, 8, ramp(22, 50, back)) * round(6) * Math.sin(turn) - groove, -back);
    }),
  );
  const resting = local.map(point => vec(0, -6, -14).add(point).add(upperLip));
  const out = local.map(point =>
    vec(0, -3.5 - 17 * ramp(-26, 8, point.z), lerp(-14, 22, ramp(-70, -25, point.z)))
      .add(point)
      .add(upperLip),
  );
  const shaded = (tipLight: number, darkAtMm: number): number[][] =>
    local.map(({ z }) => [
      ...TONGUE.clone()
        .multiplyScalar(lerp(0.04, tipLight, ramp(-darkAtMm, -4, z)))
        .toArray(),
      1,
    ]);
  return {
    name: 'tongue',
    surface: { roughness: 0.4, specular: 0.2 },
    quads: gridQuads(fromTipMm.length, segments, true).map(quad => quad.reverse()),
    place: ({ key, jaw }) =>
      key === 'tongueOut' ? out : resting.map(point => point.clone().applyMatrix4(jaw)),
    colours: () => shaded(0.9, 46),
    follows: 'head',
  };
}
