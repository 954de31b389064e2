import { CatmullRomCurve3 } from 'three';
import type { Face } from '../face/face';
import { lerp, ramp, range, seeded, vec } from '../maths';
import { hairPath, stencil } from '../paint/picture';
import { decal } from './decal';
import type { Part } from './part';

const BOX_MM = [2, 2, 64, 32];

/** Drawn hair by hair along a low, soft arch: a steep or low-set brow reads as a frown. */
export async function brows(face: Face): Promise<Part> {
  const { eye, look } = face;
  const random = seeded(3);
  const [thicknessMm, archMm, hairCount] =
    look.sex === 'female' ? [5.6, 2.6, 680] : [7.6, 1.8, 860];
  const spine = new CatmullRomCurve3([
    vec(eye.x - 19, 16),
    vec(eye.x - 6, 16.6 + archMm * 0.7),
    vec(eye.x + 9, 16.4 + archMm),
    vec(eye.x + 20, 14.5),
  ]);
  const hairs = range(hairCount).map(() => {
    const along = random() ** 1.15;
    const across = random() + random() - 1;
    const { x, y: middle } = spine.getPoint(along);
    const y = middle - 1 + across * 0.62 * thicknessMm * lerp(1, 0.45, ramp(0.45, 1, along));
    // Hairs stand up by the nose, then lie flatter and lean in towards the spine.
    const angle =
      lerp(1.3, 0.3, ramp(0, 0.28, along)) -
      0.8 * ramp(0.45, 1, along) -
      0.35 * across +
      0.3 * (random() - 0.5);
    const length = 2.6 + 2.2 * random();
    const towards = (turn: number, share: number): number[] => [
      x + Math.cos(turn) * length * share,
      y + Math.sin(turn) * length * share,
    ];
    return hairPath(
      [x, y],
      towards(angle + 0.2, 0.5),
      towards(angle, 1),
      0.2,
      lerp(0.22, 0.7, ramp(0, 0.25, along) * ramp(1.05, 0.55, along)),
    );
  });
  const texture = await stencil(448, 224, BOX_MM, hairs);
  return {
    name: 'brows',
    surface: { roughness: 0.8, specular: 0.2, colour: look.browColour, texture, isBlended: true },
    ...(await decal(face, texture, BOX_MM, 0.5)),
  };
}
