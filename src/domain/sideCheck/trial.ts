import { createCueRunner, type Phase } from '../assessment/cueRunner';
import { cuedStep } from '../assessment/protocol';
import { TRACKED, type Frame } from '../frame';
import type { Side } from '../locations';
import { MOVES, type Move } from './moves';

export const TRIES = 3;
const PACE = { introMs: 2400, leadMs: 1000, repetitions: TRIES, holdMs: 2400, restMs: 1800 };

/** Only the end of a rest or a hold is read, by when even a slow person has got there. */
const REST_MS = 500;
const HOLD_MS = 800;
const FEWEST_FRAMES = 2;

/** The side on which one try was seen; null when it was too slight, or the face was lost. */
export type Seen = Side | null;

/** One movement, cued three times. */
interface Trial {
  /** Takes each frame, and gives the phase that it began, if any. */
  advance(frame: Frame, timestampMs: number): Phase | null;
  seen(): Seen[];
}

export function createTrial(move: Move): Trial {
  const { leftwards, clearAt } = MOVES[move];
  const step = cuedStep(move, PACE);
  const runner = createCueRunner(step);
  const times: number[] = [];
  const levels: number[] = [];

  function meanBefore(endMs: number, spanMs: number): number {
    const inside = levels.filter((_, at) => times[at] >= endMs - spanMs && times[at] < endMs);
    return inside.length < FEWEST_FRAMES ? NaN : inside.reduce((a, b) => a + b) / inside.length;
  }

  return {
    advance(frame, timestampMs) {
      const tracked = frame[TRACKED] === 1;
      const began = runner.advance(timestampMs, tracked);
      if (tracked) {
        times.push(runner.tMs);
        levels.push(leftwards(frame));
      }
      return began ? runner.phase : null;
    },
    seen: () =>
      step.cues.map(({ startMs, endMs }) => {
        const change = meanBefore(endMs, HOLD_MS) - meanBefore(startMs, REST_MS);
        const side = change > 0 ? 'left' : 'right';
        return Math.abs(change) >= clearAt ? side : null;
      }),
  };
}
