import type { ReactNode } from 'react';
import { useCell } from '../../hooks/useCell';
import { openQuestions } from '../../utils/ask';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';

export function QuestionDialog(): ReactNode {
  const question = useCell(openQuestions).at(-1);
  if (!question) {
    return null;
  }
  const { title, message, choices, insistent, answer } = question;
  const buttons = choices.map(choice => (
    <Button key={choice.label} {...choice} grow={1} onPress={() => answer(choice.label)} />
  ));
  return (
    <Dialog key={title} title={title} message={message} onClose={() => insistent || answer(null)}>
      {buttons.length === 2 ? <ButtonRow>{buttons}</ButtonRow> : buttons}
    </Dialog>
  );
}
