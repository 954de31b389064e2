import { Color, type Vector3 } from 'three';
import type { Face } from '../face/face';
import { onLeft, ramp } from '../maths';
import { stencil } from '../paint/picture';
import { restPose } from '../shapes/poses';
import { decal } from './decal';
import type { Part } from './part';

const BOX_MM = [0, -90, 64, 152];

/** Where each shape deepens the lines of the left side. */
const DEEPENS: Record<string, (point: Vector3) => number> = {
  browInnerUp: ({ x, y }) => ramp(22, 28, y) * (0.1 + 0.5 * ramp(40, 8, x)),
  browOuterUp: ({ x, y }) => ramp(22, 28, y) * (0.7 - 0.5 * ramp(40, 8, x)),
  browDown: ({ x, y }) => 0.8 * ramp(28, 22, y) * ramp(3, 8, y) * ramp(18, 12, x),
  noseSneer: ({ x, y }) =>
    0.8 * ramp(8, 3, y) * ramp(-24, -16, y) * ramp(20, 14, x) + 0.4 * ramp(-18, -26, y),
  cheekSquint: ({ x, y }) => 0.8 * ramp(36, 44, x) * ramp(22, 14, Math.abs(y)),
  mouthSmile: ({ y }) => 0.65 * ramp(-18, -26, y),
  mouthUpperUp: ({ y }) => 0.2 * ramp(-18, -26, y),
};

function drawLines({ eye, noseWing: wing, mouthCorner: corner }: Face): Promise<Buffer> {
  /** A thin crescent inside a soft one. */
  const line = (
    from: number[],
    bend: number[],
    to: number[],
    depth: number,
    sharpness = 0.36,
  ): string => {
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const bent = (mm: number): number[] => [
      bend[0] + ((from[1] - to[1]) / length) * mm,
      bend[1] + ((to[0] - from[0]) / length) * mm,
    ];
    const crescent = (mm: number): string => `M${from} Q${bent(mm)} ${to} Q${bent(-mm)} ${from}`;
    return `<path d="${crescent(depth * 0.8)}" opacity="${sharpness}" filter="url(#fine)"/><path d="${crescent(depth * 3)}" opacity="0.3" filter="url(#soft)"/>`;
  };
  const blur = (id: string, mm: number): string =>
    `<filter id="${id}" filterUnits="userSpaceOnUse" x="-10" y="-95" width="80" height="160"><feGaussianBlur stdDeviation="${mm}"/></filter>`;
  return stencil(192, 456, BOX_MM, [
    blur('fine', 0.45),
    blur('soft', 1.4),
    ...[33, 40.5, 48].flatMap((y, row) => [
      line([-22, y + 1], [0, y - 2], [22, y + 1], 0.8),
      line([10, y + 0.5], [32, y + 5], [50 - row * 3, y - 2], 0.8),
    ]),
    line([4, 7], [4, 15], [6.5, 24], 1),
    ...[0, -5, -10].map(y => line([2, y + 1], [7, y], [11, y - 6], 0.7)),
    ...[-1, 0, 1].map(way =>
      line([eye.x + 15, way * 2 - 1], [eye.x + 20, way * 3 - 1], [eye.x + 25, way * 7 - 3], 0.6),
    ),
    line(
      [wing.x + 1, wing.y + 5],
      [corner.x + 9, wing.y - 13],
      [corner.x + 6, corner.y - 9],
      2,
      0.14,
    ),
  ]);
}

/** Forehead lines, crow's feet and the nasolabial fold, which fade in on the side that moves. */
export async function creases(face: Face, skinColour: string): Promise<Part> {
  const texture = await drawLines(face);
  const patch = await decal(face, texture, BOX_MM, 0.25);
  const points = patch.place(restPose(face));
  const colour = `#${new Color(skinColour).multiply(new Color(0.2, 0.12, 0.1)).getHexString()}`;
  return {
    name: 'creases',
    surface: { roughness: 1, specular: 0, colour, texture, isBlended: true },
    ...patch,
    colours: ({ key }) => {
      const [name, side] = key.split(/(?=Left$|Right$)/);
      const share = ({ x }: Vector3): number => (side ? ramp(-4, 4, side === 'Left' ? x : -x) : 1);
      return points.map(point => [
        1,
        1,
        1,
        0.45 * face.look.age ** 2 + share(point) * (DEEPENS[name]?.(onLeft(point)) ?? 0),
      ]);
    },
  };
}
