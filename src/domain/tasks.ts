import { z } from 'zod';
import { EXPRESSION_NAMES, EXPRESSIONS, type Expression } from './expressions';
import type { LocationKey } from './locations';
import { MOVEMENT_NAMES } from './practice/routine';
import { foldCase, optionalText } from './text';

/** The tasks on offer, each with the location that shows it best. */
export const TASKS: readonly { label: string; location: LocationKey }[] = [
  { label: 'Rest', location: 'mouthSmileLeft' },
  { label: EXPRESSION_NAMES.forehead, location: 'browOuterUpLeft' },
  { label: EXPRESSION_NAMES.eyeClosure, location: 'eyeBlinkLeft' },
  { label: EXPRESSION_NAMES.smile, location: 'mouthSmileLeft' },
  { label: EXPRESSION_NAMES.snarl, location: 'mouthUpperUpLeft' },
  { label: EXPRESSION_NAMES.pucker, location: 'mouthPucker' },
  { label: 'Blinking at rest', location: 'eyeBlinkLeft' },
  { label: 'Looking up and down', location: 'eyeLookUpLeft' },
  { label: 'Repeated smiles', location: 'mouthSmileLeft' },
  { label: 'Reading aloud', location: 'jawOpen' },
];

export const practiceTask = (expression: Expression): string =>
  `Practice: ${MOVEMENT_NAMES[expression].toLowerCase()}`;

export function locationForTask(taskLabel: string | null): LocationKey {
  const practised = EXPRESSIONS.find(expression => practiceTask(expression) === taskLabel);
  const name = foldCase(practised ? EXPRESSION_NAMES[practised] : (taskLabel ?? ''));
  const task = TASKS.find(({ label }) => foldCase(label) === name);
  return task?.location ?? 'mouthSmileLeft';
}

export const MAX_TASK_LENGTH = 80;

export const recordingForm = z.object({
  taskLabel: optionalText(MAX_TASK_LENGTH),
  notes: optionalText(4000),
});
