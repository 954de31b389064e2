import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { recordingForm } from '../../domain/tasks';
import { useDatabase } from '../../hooks/useDatabase';
import { useDeleteRecordings } from '../../hooks/useDeleteRecordings';
import { labelRecordings } from '../../services/database/recordingEdits';
import type { RecordingWithSubject } from '../../types/model/recording';
import { FormSheet } from '../ui/FormSheet';
import { Text } from '../ui/Text';
import { FormField } from '../ui/TextField';
import { recordingSubtitle } from './describe';
import { RecordingFacts } from './RecordingFacts';
import { TaskField } from './TaskField';

interface Props {
  recording: RecordingWithSubject;
  onClose(): void;
  onDeleted?(): void;
}

/** Renames a recording's task, edits its notes or deletes it. Mount it to open it. */
export function RecordingSheet({ recording, onClose, onDeleted }: Props): ReactNode {
  const db = useDatabase();
  const deleteRecordings = useDeleteRecordings();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(recordingForm),
    defaultValues: { taskLabel: recording.taskLabel ?? '', notes: recording.notes ?? '' },
  });
  const task = useController({ control, name: 'taskLabel' }).field;

  const save = handleSubmit(async labels => {
    await labelRecordings(db, [recording.id], labels);
    onClose();
  });

  async function remove(): Promise<void> {
    if (await deleteRecordings([recording.id])) {
      onClose();
      onDeleted?.();
    }
  }

  return (
    <FormSheet noun="recording" changed={isDirty} onSave={save} onDelete={remove} onClose={onClose}>
      <Text variant="small" colour="secondary">
        {recordingSubtitle(recording)}
      </Text>
      <TaskField value={task.value} onChange={task.onChange} />
      <FormField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      <RecordingFacts recording={recording} />
    </FormSheet>
  );
}
