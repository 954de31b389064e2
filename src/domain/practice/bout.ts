import type { Exercise, PractisedMovement } from '../../types/model/practice';
import type { AffectedSide } from '../../types/model/subject';
import type { Phase } from '../assessment/cueRunner';
import { measureExpression } from '../assessment/measureExpression';
import type { CuedStep } from '../assessment/protocol';
import type { Cue, Expression } from '../expressions';
import { FRAME_SIZE, T_MS, type Frame } from '../frame';
import { takeOf, type Take, type TrackerProfile } from '../take';
import { createCoach, isGentle, type Coach, type Hint, type Verdict } from './coach';
import { stepOf } from './routine';

/** Frames closer together than this are not kept, so the room for them can be taken beforehand. */
const CLOSEST_FRAMES_MS = 8;

export interface EndedBout {
  movement: PractisedMovement;
  take: Take;
  cues: Cue[];
}

/** One unbroken stretch of an exercise. Its frames stay in memory, and are stored only by choice. */
export interface Bout extends Pick<Coach, 'moved'> {
  step: CuedStep<Expression>;
  see(frame: Frame, tMs: number, phase: Phase): Hint | null;
  judge(repetition: number): Verdict;
  /** Null when no repetition counted. */
  end(): EndedBout | null;
}

export function createBout(
  exercise: Exercise,
  affectedSide: AffectedSide,
  tracker: TrackerProfile,
): Bout {
  const { expression } = exercise;
  const step = stepOf(exercise);
  const coach = createCoach(exercise, affectedSide, tracker);
  const data = new Float32Array((Math.ceil(step.durationMs / CLOSEST_FRAMES_MS) + 1) * FRAME_SIZE);
  const cues: Cue[] = [];
  let length = 0;
  let lastMs = -Infinity;
  let gentle = 0;

  return {
    step,
    moved: coach.moved,
    see(frame, tMs, phase) {
      if (tMs - lastMs >= CLOSEST_FRAMES_MS) {
        lastMs = tMs;
        data.set(frame, length);
        data[length + T_MS] = Math.round(tMs);
        length += FRAME_SIZE;
      }
      return coach.see(frame, tMs, phase.kind === 'move');
    },
    judge(repetition) {
      const verdict = coach.judge();
      if (verdict !== 'unseen') {
        cues.push(step.cues[repetition - 1]);
        gentle += isGentle(verdict) ? 1 : 0;
      }
      return verdict;
    },
    end() {
      if (cues.length === 0) {
        return null;
      }
      const take = takeOf(data.slice(0, length), tracker);
      const { excursion, size } = measureExpression(take, expression, cues);
      return {
        take,
        cues,
        movement: { expression, repetitions: cues.length, gentle, excursion, size },
      };
    },
  };
}

/** An exercise that was paused has several bouts. Its measures are those of the longest. */
export function movementsOf(bouts: readonly Pick<EndedBout, 'movement'>[]): PractisedMovement[] {
  const merged = new Map<Expression, PractisedMovement>();
  for (const { movement } of bouts) {
    const earlier = merged.get(movement.expression) ?? { ...movement, repetitions: 0, gentle: 0 };
    merged.set(movement.expression, {
      ...(movement.repetitions > earlier.repetitions ? movement : earlier),
      repetitions: earlier.repetitions + movement.repetitions,
      gentle: earlier.gentle + movement.gentle,
    });
  }
  return [...merged.values()];
}
