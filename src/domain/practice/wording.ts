import type { Exercise, PractisedMovement } from '../../types/model/practice';
import { countOf } from '../../utils/format';
import { CALLS } from '../assessment/protocol';
import type { ExpressionResult } from '../assessment/results';
import { WITHHELD_WORDS, percentText } from '../assessment/wording';
import type { Expression } from '../expressions';
import type { Hint, Verdict } from './coach';
import { minutesOf } from './routine';

export const slowCall = (expression: Expression): string => `${CALLS[expression]}, slowly`;

export function hintText(hint: Hint, expression: Expression): string {
  if (hint === 'forced') {
    return 'A little less is plenty';
  }
  const upperFace = expression === 'forehead' || expression === 'eyeClosure';
  return upperFace ? 'Let your mouth stay soft' : 'Let your eye stay soft';
}

/** Only slowness, smallness and evenness earn praise. */
export const VERDICT_TEXT: Record<Verdict, string> = {
  even: 'Lovely and even',
  gentle: 'Nice and gentle',
  quick: 'A little slower next time',
  forced: 'A little smaller next time',
  synkinesis: 'A smaller movement may help',
  unseen: 'Not seen that time. No matter',
};

export function describeRoutine(exercises: readonly Exercise[]): string {
  return `${countOf(exercises.length, 'movement')}, about ${countOf(minutesOf(exercises), 'minute')}`;
}

export function describePractised({ repetitions, gentle }: PractisedMovement): string {
  const times = countOf(repetitions, 'time');
  return gentle === 0
    ? times
    : `${times}, ${gentle === repetitions ? 'gently' : `${gentle} gently`}`;
}

export function describeLatest({ expression, excursion, size, ratio }: ExpressionResult): string {
  const puckered = expression === 'pucker';
  if (typeof (puckered ? size : excursion.left) !== 'number') {
    return 'Last time could not be measured.';
  }
  const moved = puckered
    ? percentText(size)
    : `left ${percentText(excursion.left)}, right ${percentText(excursion.right)}`;
  const doubt = ratio === 'coupled' ? `, but ${WITHHELD_WORDS.coupled}` : '';
  return `Last time: ${moved} of a full movement${doubt}.`;
}
