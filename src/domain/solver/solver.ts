import { CHANNEL, CHANNEL_KEYS, TRACKED, cleanFrame, type Frame } from '../frame';
import { PAIR, SIDES } from '../locations';
import { alignHead, newHead } from './head';
import { SIDE_POINTS } from './points';
import type { Rest } from './restingFace';
import type { Sighting } from './sighting';

export const UNMEASURED = CHANNEL_KEYS.filter(
  key => !/^(eyeBlink|browOuterUp|mouthSmile|head)/.test(key),
);

export type Solver = (sighting: Sighting, frame: Frame) => void;

export function createSolver(rest: Rest): Solver {
  const head = newHead();
  const rise = (point: number): number => head.points[point * 3 + 1] - rest.points[point * 3 + 1];
  return (sighting, frame) => {
    alignHead(sighting, head);
    for (const side of SIDES) {
      const { upperLid, lowerLid, brow, corner } = SIDE_POINTS[side];
      frame[PAIR.eyeBlink[side]] = (rise(lowerLid) - rise(upperLid)) / rest.geometry.lidGapMm[side];
      frame[PAIR.browOuterUp[side]] = rise(brow) / 8;
      frame[PAIR.mouthSmile[side]] = rise(corner) / 10;
    }
    const pose = sighting.headPose ?? head;
    frame[CHANNEL.headPitch] = pose.pitch;
    frame[CHANNEL.headYaw] = pose.yaw;
    frame[CHANNEL.headRoll] = pose.roll;
    frame[TRACKED] = 1;
    cleanFrame(frame);
  };
}
