import { LOCATIONS, type Side } from '../locations';
import type { Figure } from '../measures/figure';
import { endTimeMs, findGaps } from '../measures/gaps';
import { clamp } from '../measures/statistics';
import { readLocation, type Statistics } from '../measures/summary';
import { firstFrom, trackedFrames, whyUnreadable, type Span, type Trace } from '../measures/trace';
import type { Take } from '../take';

const MIN_WINDOW_MS = 500;

/** What a chart draws of one take. */
export interface Timeline {
  durationMs: number;
  /** Of the tracked frames. */
  tMs: Float32Array;
  gaps: Span[];
  /** One for each location asked for that can be read. */
  traces: (Trace & { side: Side | 'none'; statistics: Statistics })[];
}

export function timelineOf(take: Take, indices: readonly number[]): Timeline {
  const tracked = trackedFrames(take);
  return {
    durationMs: endTimeMs(tracked),
    tMs: tracked.tMs,
    gaps: findGaps(tracked),
    traces: indices
      .filter(index => !whyUnreadable(tracked, index))
      .map(index => ({ ...readLocation(tracked, index), side: LOCATIONS[index].side })),
  };
}

function nearest(times: Float32Array, tMs: number): number {
  const next = Math.min(times.length - 1, firstFrom(times, tMs));
  return next > 0 && tMs - times[next - 1] < times[next] - tMs ? next - 1 : next;
}

/** Each trace's value in the frame nearest to a time. */
export function readAt({ durationMs, gaps, traces }: Timeline, tMs: number): Figure[] {
  return traces.map(trace => {
    const at = nearest(trace.tMs, tMs);
    if (tMs > durationMs) {
      return 'notApplicable';
    }
    const inGap = gaps.some(gap => gap.startMs <= tMs && tMs <= gap.endMs);
    return inGap && trace.tMs[at] !== tMs ? 'faceLost' : trace.values[at];
  });
}

/** When any of the traces is first at its highest. */
export function highestMs({ traces }: Timeline): number {
  const [highest] = traces.map(trace => trace.statistics).sort((a, b) => b.max - a.max);
  return highest?.peakTMs ?? 0;
}

/** A window of this length, or of the nearest allowed, with `anchorMs` at `share` of its width. */
export function windowAt(
  anchorMs: number,
  share: number,
  lengthMs: number,
  durationMs: number,
): Span {
  const allowedMs = clamp(lengthMs, MIN_WINDOW_MS, durationMs);
  const startMs = clamp(anchorMs - share * allowedMs, 0, durationMs - allowedMs);
  return { startMs, endMs: startMs + allowedMs };
}

export function canNarrow({ startMs, endMs }: Span): boolean {
  return Math.round(endMs - startMs) > MIN_WINDOW_MS;
}
