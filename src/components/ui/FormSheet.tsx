import type { ReactNode } from 'react';
import { askToDiscard } from '../../utils/ask';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';

interface Props {
  noun: string;
  /** Closing then asks first. */
  changed: boolean;
  onSave(): unknown;
  /** Left out for something new. */
  onDelete?(): unknown;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that adds or edits one thing. */
export function FormSheet({
  noun,
  changed,
  onSave,
  onDelete,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      title={`${onDelete ? 'Edit' : 'New'} ${noun}`}
      onClose={async () => (await askToDiscard(changed)) && onClose()}
      footer={
        <ButtonRow>
          {onDelete && (
            <Button
              icon="delete-outline"
              label="Delete"
              aria-label={`Delete ${noun}`}
              grow={1}
              onPress={onDelete}
            />
          )}
          <Button kind="main" label="Save" grow={3} onPress={onSave} />
        </ButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}
