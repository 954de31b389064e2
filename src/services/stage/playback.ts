import { clamp } from '../../domain/measures/statistics';
import { frameAt, indexAtTime, type Take } from '../../domain/take';
import { createCell, type Cell } from '../../utils/cell';
import type { FrameFeed } from '../tracking/faceTracker';

/** After a longer wait, such as in the background, play goes on from where it was. */
const MAX_TICK_MS = 500;

/** A clock that any number of takes can follow. Its time changes every frame, outside React. */
export interface Playback {
  durationMs: number;
  timeMs: Cell<number>;
  playing: Cell<boolean>;
  speed: Cell<number>;
  /** From the start, if it is at the end. */
  play(): void;
  pause(): void;
  seek(tMs: number): void;
}

export function createPlayback(durationMs: number, startMs = 0): Playback {
  const timeMs = createCell(clamp(startMs, 0, durationMs));
  const playing = createCell(false);
  const speed = createCell(1);
  let request = 0;
  let lastTickMs: number | undefined;

  const seek = (tMs: number): void => timeMs.set(clamp(tMs, 0, durationMs));

  function pause(): void {
    cancelAnimationFrame(request);
    playing.set(false);
  }

  function tick(nowMs: number): void {
    request = requestAnimationFrame(tick);
    const elapsedMs = Math.min(nowMs - (lastTickMs ?? nowMs), MAX_TICK_MS);
    lastTickMs = nowMs;
    seek(timeMs.get() + elapsedMs * speed.get());
    if (timeMs.get() === durationMs) {
      pause();
    }
  }

  function play(): void {
    cancelAnimationFrame(request);
    if (timeMs.get() === durationMs) {
      seek(0);
    }
    lastTickMs = undefined;
    request = requestAnimationFrame(tick);
    playing.set(true);
  }

  return { durationMs, timeMs, playing, speed, play, pause, seek };
}

/** The take's frame at the clock's time plus `offsetMs`: at once, and then whenever it changes. */
export function takeFeed({ timeMs }: Playback, take: Take, offsetMs = 0): FrameFeed {
  return {
    subscribe(listener) {
      let shown = -1;
      const show = (): void => {
        const tMs = timeMs.get() + offsetMs;
        const index = indexAtTime(take, tMs);
        if (index !== shown) {
          shown = index;
          listener(frameAt(take, index), tMs);
        }
      };
      show();
      return timeMs.subscribe(show);
    },
  };
}
