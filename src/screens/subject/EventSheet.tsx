import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DateField } from '../../components/ui/DateField';
import { Button, ButtonRow } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Sheet } from '../../components/ui/Sheet';
import { FormField } from '../../components/ui/TextField';
import { EVENT_NAMES, eventForm, type EventDetails } from '../../domain/progress/events';
import { useDatabase } from '../../hooks/useDatabase';
import { deleteEvent, saveEvent } from '../../services/database/events';
import { EVENT_KINDS } from '../../types/model/event';
import { ask, askToDiscard, type Question } from '../../utils/ask';
import { toast } from '../../utils/toast';

/** Without an id until it is saved. */
export type EventDraft = EventDetails & { subjectId: string; id?: string };

const KINDS = EVENT_KINDS.map(value => ({ value, label: EVENT_NAMES[value] }));

const DELETE: Question = {
  title: 'Delete this event?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
  danger: true,
};

export function EventSheet({ event, onClose }: { event: EventDraft; onClose(): void }): ReactNode {
  const db = useDatabase();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(eventForm),
    defaultValues: { ...event, note: event.note ?? '' },
  });
  const kind = useController({ control, name: 'kind' }).field;
  const date = useController({ control, name: 'happenedAt' }).field;

  const save = handleSubmit(async details => {
    await saveEvent(db, event.subjectId, details, event.id);
    onClose();
  });

  async function remove(): Promise<void> {
    if (event.id && (await ask(DELETE))) {
      await deleteEvent(db, event.id);
      toast.success('Event deleted');
      onClose();
    }
  }

  return (
    <Sheet
      title={event.id ? 'Edit event' : 'New event'}
      onClose={async () => (await askToDiscard(isDirty)) && onClose()}
      footer={
        <ButtonRow>
          {event.id !== undefined && (
            <Button
              icon="delete-outline"
              label="Delete"
              aria-label="Delete event"
              grow={1}
              onPress={remove}
            />
          )}
          <Button kind="main" label="Save" grow={3} onPress={save} />
        </ButtonRow>
      }
    >
      <ChipGroup
        label="What happened"
        options={KINDS}
        value={kind.value}
        onChoose={kind.onChange}
      />
      <DateField label="Date" value={date.value} onChange={date.onChange} />
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder={kind.value === 'other' ? 'Say what happened' : 'Optional'}
      />
    </Sheet>
  );
}
