import { firstFrom, type Span, type Trace } from '../measures/trace';

/** A null `y` breaks the line. */
export interface Point {
  x: number;
  y: number | null;
}

export function spansIn(spans: readonly Span[], { startMs, endMs }: Span): Span[] {
  return spans.filter(span => span.endMs > startMs && span.startMs < endMs);
}

/** The lowest and the highest sample of each equal slice of time, in order. */
function extremes({ tMs, values }: Trace, from: number, to: number, slices: number): number[] {
  const sliceMs = (tMs[to - 1] - tMs[from]) / slices;
  const kept: number[] = [];
  for (let slice = 1, at = from; at < to; slice++) {
    const end = slice < slices ? firstFrom(tMs, tMs[from] + slice * sliceMs) : to;
    if (at < end) {
      let low = at;
      let high = at;
      for (; at < end; at++) {
        if (values[at] > values[high]) {
          high = at;
        } else if (values[at] < values[low]) {
          low = at;
        }
      }
      kept.push(Math.min(low, high), Math.max(low, high));
    }
  }
  return [...new Set([from, ...kept, to - 1])];
}

/**
 * A trace's line within a window of time, in at most `maxPoints` points. It reaches every peak and
 * trough, never crosses a gap, and runs one sample past each edge.
 */
export function thinTrace(
  trace: Trace,
  gaps: readonly Span[],
  window: Span,
  maxPoints = 1000,
): Point[] {
  const { tMs, values } = trace;
  const from = Math.max(0, firstFrom(tMs, window.startMs) - 1);
  const to = Math.min(tMs.length, firstFrom(tMs, window.endMs) + 1);
  const breaks = spansIn(gaps, { startMs: tMs[from], endMs: tMs[to - 1] });
  const room = maxPoints - Math.min(breaks.length, maxPoints / 2);
  const kept =
    to - from <= room
      ? Array.from({ length: to - from }, (_, count) => from + count)
      : extremes(trace, from, to, Math.floor(room / 2) - 1);

  const points: Point[] = [];
  let passed = 0;
  for (const at of kept) {
    const firstBreak = passed;
    while (passed < breaks.length && breaks[passed].endMs <= tMs[at]) {
      passed++;
    }
    if (passed > firstBreak) {
      points.push({ x: (breaks[firstBreak].startMs + breaks[firstBreak].endMs) / 2, y: null });
    }
    points.push({ x: tMs[at], y: values[at] });
  }
  return points;
}
