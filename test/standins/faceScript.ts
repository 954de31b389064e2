import {
  CHANNEL,
  FRAME_SIZE,
  TRACKED,
  T_MS,
  markUntracked,
  type ChannelKey,
  type Frame,
} from '../../src/domain/frame';
import { frameAt, takeOf, type Take, type TrackerProfile } from '../../src/domain/take';

export type Pose = Partial<Record<ChannelKey, number>>;

/** A face over time. Channels left out are 0; null is a lost face. */
export type FaceScript = (tMs: number) => Pose | null;

export const SCRIPTED: TrackerProfile = {
  id: 'scripted',
  name: 'Scripted face',
  unmeasured: [],
  coupled: [],
};

export function writePose(frame: Frame, pose: Pose | null): Frame {
  markUntracked(frame);
  if (pose) {
    frame[TRACKED] = 1;
    for (const key of Object.keys(pose) as ChannelKey[]) {
      frame[CHANNEL[key]] = pose[key] ?? 0;
    }
  }
  return frame;
}

export function scriptedTake(
  script: FaceScript,
  durationMs: number,
  { rateHz = 60, tracker = SCRIPTED } = {},
): Take {
  const frameCount = Math.round((durationMs * rateHz) / 1000);
  const take = takeOf(new Float32Array(frameCount * FRAME_SIZE), tracker);
  for (let index = 0; index < frameCount; index++) {
    const tMs = (index * 1000) / rateHz;
    writePose(frameAt(take, index), script(tMs))[T_MS] = Math.round(tMs);
  }
  return take;
}

/** Eases from 0 to 1 from `startMs`, and back to 0 from `endMs`. */
export function hold(tMs: number, startMs: number, endMs: number, rampMs = 300): number {
  const ease = (sinceMs: number) => {
    const x = Math.min(1, Math.max(0, sinceMs / rampMs));
    return x * x * (3 - 2 * x);
  };
  return ease(tMs - startMs) - ease(tMs - endMs);
}

/** Repeatable numbers from 0 up to 1. */
export function seededRandom(seed: number): () => number {
  let count = Math.imul(seed, 0x2c1b3c6d);
  return () => {
    let x = (count = (count + 0x9e3779b9) | 0);
    x = Math.imul(x ^ (x >>> 16), 0x85ebca6b);
    x = Math.imul(x ^ (x >>> 13), 0xc2b2ae35);
    return ((x ^ (x >>> 16)) >>> 0) / 2 ** 32;
  };
}
