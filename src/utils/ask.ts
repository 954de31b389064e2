import { createCell } from './cell';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" when left out; null leaves only the one button. */
  cancelLabel?: string | null;
  /** Confirming destroys something. */
  danger?: boolean;
  /** Only a button answers it: not Back, Escape or a tap outside. */
  insistent?: boolean;
}

export const openQuestions = createCell<(Question & { answer(confirmed: boolean): void })[]>([]);

/** Shows a dialog over everything, and tells whether the user confirmed. */
export function ask(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const open = {
      ...question,
      answer(confirmed: boolean): void {
        openQuestions.set(openQuestions.get().filter(other => other !== open));
        resolve(confirmed);
      },
    };
    openQuestions.set([...openQuestions.get(), open]);
  });
}

export const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Whether a form may close. */
export const askToDiscard = async (changed: boolean): Promise<boolean> =>
  !changed || ask(DISCARD_CHANGES);
