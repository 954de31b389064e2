/** The five standard expressions of the Sunnybrook form, in its order. */
export const EXPRESSIONS = ['forehead', 'eyeClosure', 'smile', 'snarl', 'pucker'] as const;
export type Expression = (typeof EXPRESSIONS)[number];

export const EXPRESSION_NAMES: Record<Expression, string> = {
  forehead: 'Forehead wrinkle',
  eyeClosure: 'Gentle eye closure',
  smile: 'Open mouth smile',
  snarl: 'Snarl',
  pucker: 'Lip pucker',
};

/** One recording of a guided assessment. */
export type AssessmentStep = 'rest' | Expression;

/** When the person was asked to make a movement and to relax again, in the take's time. */
export interface Cue {
  startMs: number;
  endMs: number;
}
