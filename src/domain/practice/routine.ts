import type { MirrorMode } from '../../types/model/mask';
import type { Exercise } from '../../types/model/practice';
import type { AffectedSide } from '../../types/model/subject';
import { cuedStep, type CuedStep } from '../assessment/protocol';
import type { Expression } from '../expressions';
import type { Region } from '../locations';

/** Everyday names, in place of the clinic's. */
export const MOVEMENT_NAMES: Record<Expression, string> = {
  forehead: 'Eyebrow lift',
  eyeClosure: 'Soft eye closing',
  smile: 'Small smile',
  snarl: 'Nose wrinkle',
  pucker: 'Lip pucker',
};

export const REGIONS_IN_USE: Record<Expression, Region[]> = {
  forehead: ['brow'],
  eyeClosure: ['eyes'],
  smile: ['mouth'],
  snarl: ['nose'],
  pucker: ['mouth'],
};

export type Setting = Exclude<keyof Exercise, 'expression'>;

export interface Limits {
  min: number;
  max: number;
  step: number;
}

/** Only the eyes may aim for a large movement: closing them takes no force. */
export function limitsOf(expression: Expression): Record<Setting, Limits> {
  return {
    repetitions: { min: 1, max: 10, step: 1 },
    holdS: { min: 2, max: 10, step: 1 },
    restS: { min: 3, max: 10, step: 1 },
    targetPercent: { min: 20, max: expression === 'eyeClosure' ? 90 : 60, step: 10 },
  };
}

export function newExercise(expression: Expression): Exercise {
  const targetPercent = expression === 'eyeClosure' ? 80 : 40;
  return { expression, repetitions: 3, holdS: 3, restS: 4, targetPercent };
}

export const STARTING_ROUTINE: Exercise[] = (
  ['smile', 'eyeClosure', 'forehead', 'pucker'] as const
).map(newExercise);

export function stepOf({ expression, repetitions, holdS, restS }: Exercise): CuedStep<Expression> {
  // A slow movement takes about a second to arrive, and the hold is counted from there.
  const holdMs = 1000 * (holdS + 1);
  return cuedStep(expression, {
    introMs: 4500,
    leadMs: 1500,
    repetitions,
    holdMs,
    restMs: 1000 * restS,
  });
}

export function minutesOf(exercises: readonly Exercise[]): number {
  const totalMs = exercises
    .map(stepOf)
    .reduce((sum, step) => sum + step.introMs + step.durationMs, 0);
  return Math.max(1, Math.round(totalMs / 60_000));
}

/** The better side, drawn on both. */
export const MIRRORING: Record<AffectedSide, MirrorMode> = {
  left: 'rightToBoth',
  right: 'leftToBoth',
  both: 'off',
  unknown: 'off',
};
