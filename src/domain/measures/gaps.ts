import { FRAME_SIZE } from '../frame';
import { timeAt } from '../take';
import type { Span, Tracked } from './trace';

/** Trackers skip frames for up to a quarter of a second while they still follow the face. */
const MAX_SKIP_MS = 500;
/** In a slowly sampled file, a silence has to be this many usual intervals long. */
const MAX_SKIP_INTERVALS = 4;

export function endTimeMs({ take }: Tracked): number {
  return take.frameCount > 0 ? timeAt(take, take.frameCount - 1) : 0;
}

/** Where the face was lost or no frames came, from the tracked frame before to the one after. */
export function findGaps(tracked: Tracked): Span[] {
  const { take, offsets, tMs } = tracked;
  const endMs = endTimeMs(tracked);
  const count = tMs.length;
  if (count === 0) {
    return [{ startMs: 0, endMs }];
  }
  const longestMs = Math.max(MAX_SKIP_MS, (MAX_SKIP_INTERVALS * endMs) / take.frameCount);
  const gaps: Span[] = [{ startMs: 0, endMs: tMs[0] }];
  for (let at = 1, step = FRAME_SIZE; at < count; at++) {
    if (offsets[at] - offsets[at - 1] > step || tMs[at] - tMs[at - 1] > longestMs) {
      gaps.push({ startMs: tMs[at - 1], endMs: tMs[at] });
    }
  }
  gaps.push({ startMs: tMs[count - 1], endMs });
  return gaps.filter(gap => gap.endMs > gap.startMs);
}

export function trackedTimeMs(tracked: Tracked): number {
  return findGaps(tracked).reduce((ms, gap) => ms - (gap.endMs - gap.startMs), endTimeMs(tracked));
}
