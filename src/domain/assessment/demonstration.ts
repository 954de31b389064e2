import type { Expression } from '../expressions';
import { CHANNEL, TRACKED, newFrame, type Frame } from '../frame';
import { LOCATIONS, type PairKey, type UnpairedKey } from '../locations';

const POSES: Record<Expression, Partial<Record<PairKey | UnpairedKey, number>>> = {
  forehead: { browOuterUp: 0.95, browInnerUp: 0.9, eyeWide: 0.25 },
  eyeClosure: { eyeBlink: 1 },
  smile: {
    mouthSmile: 0.85,
    mouthUpperUp: 0.2,
    mouthLowerDown: 0.35,
    cheekSquint: 0.35,
    jawOpen: 0.12,
  },
  snarl: { noseSneer: 0.9, mouthUpperUp: 0.7, browDown: 0.25 },
  pucker: { mouthPucker: 0.95, mouthFunnel: 0.2 },
};

/** The avatar's face at each share of a demonstration. The frame that it gives is reused. */
export function demonstration(expression: Expression, size: number): (share: number) => Frame {
  const frame = newFrame();
  frame[TRACKED] = 1;
  const moved = LOCATIONS.flatMap(({ key, pair }) => {
    const level = POSES[expression][pair ?? (key as UnpairedKey)];
    return level ? { channel: CHANNEL[key], level: level * size } : [];
  });
  return share => {
    // Still, rising, held, falling and still again.
    const ramp = Math.min(1, Math.max(0, (0.42 - Math.abs(share - 0.55)) / 0.2));
    const eased = (1 - Math.cos(Math.PI * ramp)) / 2;
    for (let at = 0; at < moved.length; at++) {
      frame[moved[at].channel] = moved[at].level * eased;
    }
    return frame;
  };
}
