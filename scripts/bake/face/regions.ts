import type { Vector3 } from 'three';
import { REGIONS } from '../../../src/domain/locations';
import { lerp, onLeft, ramp } from '../maths';
import type { Face } from './face';

/** How much a point belongs to each region. Neighbours blend, and the sum never passes 1. */
export function regionWeights(face: Face, point: Vector3): number[] {
  const { eye, noseBase, noseWing, upperLip, mouthCorner, chin } = face;
  const { x, y, z } = onLeft(point);
  const oval = (centreX: number, centreY: number, width: number, height: number): number =>
    ramp(1.2, 0.8, Math.hypot((x - centreX) / width, (y - centreY) / height));

  // Each region takes its share of what the ones before it have left.
  let unclaimed = ramp(-62, -46, z);
  const claim = (share: number): number => {
    const taken = unclaimed * share;
    unclaimed -= taken;
    return taken;
  };
  const noseHalfWidth = lerp(8, noseWing.x + 4, ramp(0, noseWing.y, y));
  const jawEdgeY = chin.y - 12 + 26 * ramp(0, -70, z);
  const cheekFloorY = mouthCorner.y - 10 + 18 * ramp(0, -60, z);
  const weights = {
    eyes: claim(oval(eye.x + 1, -1, 22, 14)),
    nose: claim(ramp(3, -3, x - noseHalfWidth) * ramp(-4, 1, y - noseBase.y) * ramp(12, 2, y)),
    mouth: claim(oval(0, upperLip.y, mouthCorner.x + 9, 20)),
    brow: claim(ramp(2, 12, y) * oval(0, 22, 62, 44)),
    cheeks: claim(ramp(0, -12, y) * ramp(-7, 7, y - cheekFloorY)),
    jaw: claim(ramp(-30, -40, y) * ramp(-6, 6, y - jawEdgeY)),
  };
  return REGIONS.map(region => weights[region]);
}
