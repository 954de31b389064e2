import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DateField } from '../../components/ui/DateField';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FormSheet } from '../../components/ui/FormSheet';
import { FormField } from '../../components/ui/TextField';
import { EVENT_NAMES, eventForm, type EventDetails } from '../../domain/progress/events';
import { useDatabase } from '../../hooks/useDatabase';
import { deleteEvent, saveEvent } from '../../services/database/events';
import { EVENT_KINDS } from '../../types/model/event';
import { ask, type Question } from '../../utils/ask';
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
    <FormSheet
      noun="event"
      changed={isDirty}
      onSave={save}
      onDelete={event.id ? remove : undefined}
      onClose={onClose}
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
        placeholder={kind.value === 'other' ? 'Required' : 'Optional'}
      />
    </FormSheet>
  );
}
