import { CatmullRomCurve3, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { centreOf, gridQuads, lerp, ramp, range, vec } from '../maths';
import { noise } from '../paint/picture';
import { NECKLINE, SKIN_EDGE } from '../source/topology';
import type { Part } from './part';

export const TOP_COLUMNS = 84;
const HEM_Y = -440;
/** The collar's section: share of the way to the skin's edge, lift off the skin, and shade. */
const COLLAR = [
  [-0.05, -2, 0.3],
  [-0.14, 2, 0.75],
  [-0.04, 4, 1],
  [0.3, 5.4, 0.92],
  [0.62, 5.6, 0.88],
  [0.7, 4.4, 0.6],
  [0.8, 5.2, 0.95],
];
const BODY_ROWS = 13;

const evened = (loop: Vector3[]): Vector3[] =>
  loop.map((point, at) => centreOf([loop.at(at - 1)!, point, loop[(at + 1) % loop.length]]));

/** Rows of points from the collar down to the closed hem, each starting at the front. */
export function topRows({ points, look }: Face): Vector3[][] {
  const [inner, outer] = [NECKLINE, SKIN_EDGE].map(loop =>
    new CatmullRomCurve3(evened(evened(loop.map(at => points[at]))), true).getPoints(TOP_COLUMNS),
  );
  const neck = centreOf(inner).setX(0);
  const halfWidth = look.sex === 'female' ? 192 : 218;

  const columns = range(TOP_COLUMNS).map(at => {
    const out = outer[at].clone().sub(neck).setY(0).normalize();
    const lift = out.clone().setY(1.1).normalize();
    const collar = COLLAR.map(([share, liftMm]) =>
      inner[at].clone().lerp(outer[at], share).addScaledVector(lift, liftMm),
    );
    const turn = Math.atan2(out.x * 0.8, out.z);
    const [side, front] = [Math.sin(turn), Math.cos(turn)];
    const section = (width: number, depth: number, frontY: number, sideY: number): Vector3 =>
      vec(side * width, lerp(frontY, sideY, side ** 2), neck.z + 4 + front * depth);
    const body = new CatmullRomCurve3([
      outer[at].clone().addScaledVector(lift, 5.8),
      section(halfWidth * 0.82, 88, neck.y - 66, neck.y - 30),
      section(halfWidth, 108, neck.y - 130, neck.y - 92),
      section(halfWidth * 1.05, 114, HEM_Y, HEM_Y),
    ]).getPoints(BODY_ROWS - 1);
    return [
      ...collar,
      ...body,
      section(halfWidth, 106, HEM_Y - 8, HEM_Y - 8),
      section(0.1, 0.1, HEM_Y - 8, HEM_Y - 8),
    ];
  });
  return columns[0].map((_, row) => columns.map(column => column[row]));
}

/** A plain crew-neck top. */
export function top(face: Face): Part {
  const rows = topRows(face);
  const colours = rows.flatMap((row, at) =>
    row.map(({ x, y, z }) => {
      const folds = 0.92 + 0.08 * noise(x / 36, y / 150, z / 60);
      const shade = (COLLAR[at]?.[2] ?? folds) * lerp(0.6, 1, ramp(HEM_Y, -200, y));
      return [shade, shade, shade, 1];
    }),
  );
  return {
    name: 'top',
    surface: { roughness: 0.95, specular: 0.2, colour: face.look.topColour },
    quads: gridQuads(rows.length, TOP_COLUMNS, true),
    place: () => rows.flat(),
    colours: () => colours,
    follows: 'neck',
  };
}
