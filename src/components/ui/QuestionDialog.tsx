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
  const { title, message, confirmLabel, cancelLabel = 'Cancel', answer } = question;
  return (
    <Dialog
      key={title}
      title={title}
      message={message}
      onClose={() => question.insistent || answer(false)}
    >
      <ButtonRow>
        {cancelLabel !== null && (
          <Button label={cancelLabel} grow={1} onPress={() => answer(false)} />
        )}
        <Button
          label={confirmLabel}
          kind={question.danger ? 'danger' : 'main'}
          grow={1}
          onPress={() => answer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
