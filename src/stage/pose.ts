import { CHANNEL_COUNT } from '../domain/frame';
import { FRONT_VIEW } from '../domain/orbit';
import type { PoseMessage } from '../types/stage';
import { tellHost } from './host';

/** The latest pose, which each picture reads. It changes too often to pass through React. */
export const pose = { channels: new Array<number>(CHANNEL_COUNT).fill(0), orbit: FRONT_VIEW };

let poseCount = 0;

export function receivePose({ channels, orbit }: PoseMessage): void {
  pose.channels = channels.map(thousandths => thousandths / 1000);
  pose.orbit = orbit;
  poseCount++;
}

/** The app waits for this before it sends more. */
export function reportDrawn(): void {
  if (poseCount > 0) {
    tellHost({ type: 'drawn', poseCount });
    poseCount = 0;
  }
}
