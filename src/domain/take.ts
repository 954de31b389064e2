import { FRAME_SIZE, TRACKED, T_MS, type ChannelKey, type Frame } from './frame';
import type { PairKey } from './locations';

export const MIN_DURATION_MS = 1000;
export const MAX_DURATION_MS = 10 * 60 * 1000;

/** What a tracker says of itself. It is stored with each recording. */
export interface TrackerProfile {
  /** Figures are comparable only between recordings with the same id. */
  id: string;
  name: string;
  /** Channels that it cannot see. They hold 0 and read "not measured". */
  unmeasured: ChannelKey[];
  /** Pairs whose two sides it tends to report alike. */
  coupled: PairKey[];
}

/** The frames of one recording, end to end, with rising times that start at 0. */
export interface Take {
  /** `frameCount × FRAME_SIZE` numbers. */
  data: Float32Array;
  frameCount: number;
  tracker: TrackerProfile;
}

export interface TakeFacts {
  frameCount: number;
  trackedCount: number;
  /** The last frame's time. */
  durationMs: number;
  /** Measured: the mean rate over the take, rounded. */
  sampleRateHz: number;
}

export function takeOf(data: Float32Array, tracker: TrackerProfile): Take {
  return { data, frameCount: data.length / FRAME_SIZE, tracker };
}

export function isMeasured(tracker: TrackerProfile, key: ChannelKey): boolean {
  return !tracker.unmeasured.includes(key);
}

/** A view into the take, not a copy. */
export function frameAt(take: Take, index: number): Frame {
  return take.data.subarray(index * FRAME_SIZE, (index + 1) * FRAME_SIZE);
}

export function timeAt(take: Take, index: number): number {
  return take.data[index * FRAME_SIZE + T_MS];
}

/** The last frame at or before a time. */
export function indexAtTime(take: Take, tMs: number): number {
  let low = 0;
  let high = take.frameCount - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (timeAt(take, middle) <= tMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function rateOf(frameCount: number, durationMs: number): number {
  return durationMs > 0 ? Math.round(((frameCount - 1) * 1000) / durationMs) : 0;
}

export function takeFacts(take: Take): TakeFacts {
  const { data, frameCount } = take;
  let trackedCount = 0;
  for (let at = TRACKED, end = data.length, step = FRAME_SIZE; at < end; at += step) {
    trackedCount += data[at];
  }
  const durationMs = frameCount > 0 ? timeAt(take, frameCount - 1) : 0;
  return { frameCount, trackedCount, durationMs, sampleRateHz: rateOf(frameCount, durationMs) };
}
