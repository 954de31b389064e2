import { useState } from 'react';
import { canNarrow, windowAt } from '../../domain/charts/timeline';
import { clamp } from '../../domain/measures/statistics';
import type { Span } from '../../domain/measures/trace';

/** The part of a take that a chart shows, and the moment that it reads out. */
export interface ChartView {
  durationMs: number;
  window: Span;
  lengthMs: number;
  cursorMs: number;
  canZoomIn: boolean;
  isZoomed: boolean;
  /** The window follows when the read-out would leave it. */
  read(tMs: number): void;
  /** Above 1 is closer. It centres on the read-out. */
  zoom(factor: number): void;
  /** Keeps the moment at this share of the chart's width where it is. */
  pinch(factor: number, share: number): void;
  /** Centres the window on a time, and reads it. */
  jump(tMs: number): void;
}

export function useChartView(
  durationMs: number,
  firstCursorMs: number,
  onRead?: (tMs: number) => void,
): ChartView {
  const [chosenMs, setChosenMs] = useState<number>();
  const [wanted, setWanted] = useState<Span>({ startMs: 0, endMs: Infinity });
  const fitted = ({ startMs, endMs }: Span): Span =>
    windowAt(startMs, 0, endMs - startMs, durationMs);
  const window = fitted(wanted);
  const lengthMs = window.endMs - window.startMs;
  const cursorMs = clamp(chosenMs ?? firstCursorMs, window.startMs, window.endMs);

  function choose(tMs: number): void {
    const withinMs = clamp(Math.round(tMs), 0, durationMs);
    setChosenMs(withinMs);
    onRead?.(withinMs);
  }

  return {
    durationMs,
    window,
    lengthMs,
    cursorMs,
    canZoomIn: canNarrow(window),
    isZoomed: Math.round(lengthMs) < durationMs,
    read(tMs) {
      choose(tMs);
      if (tMs < window.startMs || tMs > window.endMs) {
        setWanted(windowAt(tMs, tMs < window.startMs ? 0 : 1, lengthMs, durationMs));
      }
    },
    zoom: factor => setWanted(windowAt(cursorMs, 0.5, lengthMs / factor, durationMs)),
    pinch: (factor, share) =>
      setWanted(previous => {
        const { startMs, endMs } = fitted(previous);
        return windowAt(
          startMs + share * (endMs - startMs),
          share,
          (endMs - startMs) / factor,
          durationMs,
        );
      }),
    jump(tMs) {
      choose(tMs);
      setWanted(windowAt(tMs, 0.5, lengthMs, durationMs));
    },
  };
}
