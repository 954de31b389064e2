import { createCell } from './cell';

interface Prompt {
  title: string;
  message: string;
  /** Only a button answers it: not Back, Escape or a tap outside. */
  insistent?: boolean;
}

interface Choices extends Prompt {
  choices: { label: string; kind?: 'main' | 'danger' }[];
}

export interface Question extends Prompt {
  confirmLabel: string;
  /** "Cancel" when left out; null leaves only the one button. */
  cancelLabel?: string | null;
  /** Confirming destroys something. */
  danger?: boolean;
}

export const openQuestions = createCell<(Choices & { answer(label: string | null): void })[]>([]);

/** Shows a dialog over everything. Gives the label that was pressed, or null if it was dismissed. */
export function choose(question: Choices): Promise<string | null> {
  return new Promise(resolve => {
    const open = {
      ...question,
      answer(label: string | null): void {
        openQuestions.set(openQuestions.get().filter(other => other !== open));
        resolve(label);
      },
    };
    openQuestions.set([...openQuestions.get(), open]);
  });
}

/** Tells whether the user confirmed. */
export async function ask({
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  ...prompt
}: Question): Promise<boolean> {
  const confirm = { label: confirmLabel, kind: danger ? 'danger' : 'main' } as const;
  const choices = cancelLabel === null ? [confirm] : [{ label: cancelLabel }, confirm];
  return (await choose({ ...prompt, choices })) === confirmLabel;
}

const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Whether a form may close. */
export const askToDiscard = async (changed: boolean): Promise<boolean> =>
  !changed || ask(DISCARD_CHANGES);
