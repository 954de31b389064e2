import { CHANNEL_KEYS, FRAME_SIZE, TRACKED, T_MS } from '../frame';
import { isMeasured, type Take } from '../take';
import type { Reason } from './figure';

/** One channel's values in the tracked frames, with their times. */
export interface Trace {
  tMs: Float32Array;
  values: Float32Array;
}

export interface Span {
  startMs: number;
  endMs: number;
}

/** A take's tracked frames, which are all that any measure reads. */
export interface Tracked {
  take: Take;
  /** Where each one starts in the take's data. */
  offsets: Int32Array;
  tMs: Float32Array;
}

export function trackedFrames(take: Take): Tracked {
  const { data, frameCount } = take;
  const offsets = new Int32Array(frameCount);
  const tMs = new Float32Array(frameCount);
  // An interpreter looks an imported constant up at each use.
  const [step, flag, time] = [FRAME_SIZE, TRACKED, T_MS];
  let count = 0;
  for (let at = 0, end = frameCount * step; at < end; at += step) {
    if (data[at + flag] === 1) {
      offsets[count] = at;
      tMs[count++] = data[at + time];
    }
  }
  return { take, offsets: offsets.subarray(0, count), tMs: tMs.subarray(0, count) };
}

export function traceOf({ take, offsets, tMs }: Tracked, channel: number): Trace {
  const column = take.data.subarray(channel);
  const values = new Float32Array(offsets.length);
  for (let at = 0, count = offsets.length; at < count; at++) {
    values[at] = column[offsets[at]];
  }
  return { tMs, values };
}

/** Why nothing can be measured from these channels, or null if something can. */
export function whyUnreadable({ take, tMs }: Tracked, ...channels: number[]): Reason | null {
  if (!channels.every(channel => isMeasured(take.tracker, CHANNEL_KEYS[channel]))) {
    return 'notMeasured';
  }
  return tMs.length === 0 ? 'faceLost' : null;
}

/** The first of the rising `times` that is `tMs` or later; their count if none is. */
export function firstFrom(times: ArrayLike<number>, tMs: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[middle] < tMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The values from one time up to, but not at, another: a view, not a copy. */
export function valuesBetween({ tMs, values }: Trace, fromMs: number, toMs: number): Float32Array {
  return values.subarray(firstFrom(tMs, fromMs), firstFrom(tMs, toMs));
}

/** Each value becomes the mean of those within `reachMs` of it, whatever the frame rate. */
export function smoothed({ tMs, values }: Trace, reachMs: number): Trace {
  const count = values.length;
  const means = new Float32Array(count);
  let sum = 0;
  for (let at = 0, from = 0, to = 0; at < count; at++) {
    const now = tMs[at];
    while (to < count && tMs[to] <= now + reachMs) {
      sum += values[to++];
    }
    while (tMs[from] < now - reachMs) {
      sum -= values[from++];
    }
    means[at] = sum / (to - from);
  }
  return { tMs, values: means };
}
