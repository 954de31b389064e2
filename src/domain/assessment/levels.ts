import { findBlinks } from '../measures/blinks';
import { median, percentile } from '../measures/statistics';
import {
  firstFrom,
  traceOf,
  valuesBetween,
  type Span,
  type Trace,
  type Tracked,
} from '../measures/trace';
import type { Take } from '../take';

export function meanTrace(tracked: Tracked, [first, ...others]: readonly number[]): Trace {
  const { tMs, values } = traceOf(tracked, first);
  others.forEach((channel, before) => {
    const added = traceOf(tracked, channel).values;
    for (let at = 0, count = values.length; at < count; at++) {
      values[at] += (added[at] - values[at]) / (before + 2);
    }
  });
  return { tMs, values };
}

/** Gives the parts of a span in which neither eye blinks. */
export function blinkFilter(take: Take): (span: Span) => Span[] {
  const { left, right } = findBlinks(take);
  const blinks = [...left, ...right].sort((a, b) => a.startMs - b.startMs);
  return span => {
    const parts: Span[] = [];
    let startMs = span.startMs;
    for (const blink of [...blinks, { startMs: span.endMs, endMs: span.endMs }]) {
      parts.push({ startMs, endMs: Math.min(span.endMs, blink.startMs) });
      startMs = Math.max(startMs, blink.endMs);
    }
    return parts.filter(part => part.endMs > part.startMs);
  };
}

/** The median over some spans, or NaN if no frame is in them. */
export function levelIn(trace: Trace, spans: readonly Span[]): number {
  const parts = spans.map(({ startMs, endMs }) => valuesBetween(trace, startMs, endMs));
  const values = new Float32Array(parts.reduce((count, part) => count + part.length, 0));
  let at = 0;
  for (const part of parts) {
    values.set(part, at);
    at += part.length;
  }
  return median(values);
}

export function peakTimeIn(trace: Trace, { startMs, endMs }: Span): number {
  const values = valuesBetween(trace, startMs, endMs);
  return trace.tMs[firstFrom(trace.tMs, startMs) + values.indexOf(percentile(values, 1))];
}

export function usualIntervalMs(tMs: Float32Array): number {
  return median(tMs.subarray(1).map((time, before) => time - tMs[before]));
}
