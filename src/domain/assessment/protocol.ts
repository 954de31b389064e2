import { EXPRESSIONS, EXPRESSION_NAMES, type AssessmentStep, type Cue } from '../expressions';

export const STEPS: readonly AssessmentStep[] = ['rest', ...EXPRESSIONS];
export const STEP_NAMES: Record<AssessmentStep, string> = { rest: 'Rest', ...EXPRESSION_NAMES };

/** Said and shown while the avatar demonstrates. */
export const INSTRUCTIONS: Record<AssessmentStep, string> = {
  rest: 'Look ahead and let your face rest.',
  forehead: 'Watch first. Raising the eyebrows.',
  eyeClosure: 'Watch first. Closing the eyes gently.',
  smile: 'Watch first. Smiling, lips apart.',
  snarl: 'Watch first. Wrinkling the nose.',
  pucker: 'Watch first. Puckering the lips.',
};

/** Said and shown at each cue. Short, so that the person can move at once. */
export const CALLS: Record<AssessmentStep, string> = {
  rest: 'Keep still',
  forehead: 'Eyebrows up',
  eyeClosure: 'Close your eyes',
  smile: 'Smile',
  snarl: 'Wrinkle your nose',
  pucker: 'Pucker',
};

export const releaseCall = (step: AssessmentStep): string =>
  step === 'eyeClosure' ? 'Open your eyes' : 'Relax';

/** An introduction, then a stretch of cues whose times start again from 0. */
export interface CuedStep<Step extends string = AssessmentStep> {
  step: Step;
  introMs: number;
  cues: Cue[];
  durationMs: number;
}

export interface Pace {
  introMs: number;
  /** Stillness before the first cue. */
  leadMs: number;
  repetitions: number;
  holdMs: number;
  restMs: number;
}

export function cuedStep<Step extends string>(step: Step, pace: Pace): CuedStep<Step> {
  const { introMs, leadMs, repetitions, holdMs, restMs } = pace;
  const startOf = (repetition: number): number => leadMs + repetition * (holdMs + restMs);
  const cues = Array.from({ length: repetitions }, (_, at) => {
    return { startMs: startOf(at), endMs: startOf(at) + holdMs };
  });
  return { step, introMs, cues, durationMs: startOf(repetitions) };
}

export const REPETITIONS = 3;

const PACE: Pace = {
  introMs: 3400,
  leadMs: 1000,
  repetitions: REPETITIONS,
  holdMs: 2000,
  restMs: 1800,
};

export const PROTOCOL: readonly CuedStep[] = [
  { step: 'rest', introMs: 2600, cues: [], durationMs: 3000 },
  ...EXPRESSIONS.map(expression => cuedStep(expression, PACE)),
];
