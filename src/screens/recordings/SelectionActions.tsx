import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StudyExportSheet } from '../../components/export/StudyExportSheet';
import { TaskField } from '../../components/recording/TaskField';
import { SubjectPicker } from '../../components/subject/SubjectPicker';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Sheet } from '../../components/ui/Sheet';
import { useDatabase } from '../../hooks/useDatabase';
import { useDeleteRecordings } from '../../hooks/useDeleteRecordings';
import { labelRecordings, moveRecordings } from '../../services/database/recordingEdits';
import { listRecordings } from '../../services/database/recordings';
import type { Subject } from '../../types/model/subject';
import { ask, askToDiscard } from '../../utils/ask';
import { countOf } from '../../utils/format';
import { toast } from '../../utils/toast';

export function SelectionActions({ ids, onDone }: { ids: string[]; onDone(): void }): ReactNode {
  const navigation = useNavigation();
  const db = useDatabase();
  const deleteRecordings = useDeleteRecordings();
  const [open, setOpen] = useState<'relabel' | 'move' | 'export'>();
  const [task, setTask] = useState('');

  const counted = countOf(ids.length, 'recording');
  const disabled = ids.length === 0;

  function close(): void {
    setOpen(undefined);
    setTask('');
  }

  async function relabel(): Promise<void> {
    await labelRecordings(db, ids, { taskLabel: task.trim() || null });
    toast.success(`${counted} relabelled`);
    onDone();
  }

  async function move({ id, code }: Subject): Promise<void> {
    const message =
      'Gradings stay where they are. An assessment moves only if all its recordings do.';
    if (await ask({ title: `Move ${counted} to ${code}?`, message, confirmLabel: 'Move' })) {
      await moveRecordings(db, ids, id);
      toast.success(`${counted} moved to ${code}`);
      onDone();
    }
  }

  async function compare(): Promise<void> {
    const [later, earlier] = await listRecordings(db, { ids });
    navigation.navigate('Compare', {
      subjectId: earlier.subjectId,
      recordingIds: [earlier.id, later.id],
    });
    onDone();
  }

  return (
    <ChipRow>
      <Chip label="Relabel" disabled={disabled} onPress={() => setOpen('relabel')} />
      <Chip label="Move" disabled={disabled} onPress={() => setOpen('move')} />
      <Chip label="Export" disabled={disabled} onPress={() => setOpen('export')} />
      <Chip
        label="Delete"
        disabled={disabled}
        onPress={async () => (await deleteRecordings(ids)) && onDone()}
      />
      <Chip label="Compare" disabled={ids.length !== 2} onPress={compare} />
      <Sheet
        title={`Relabel ${counted}`}
        visible={open === 'relabel'}
        onClose={async () => (await askToDiscard(task !== '')) && close()}
        footer={
          task.trim() ? (
            <Button kind="main" label="Save" onPress={relabel} />
          ) : (
            <Button label="Remove their task" onPress={relabel} />
          )
        }
      >
        <TaskField value={task} onChange={setTask} />
      </Sheet>
      {open === 'move' && (
        <SubjectPicker title={`Move ${counted} to`} onChoose={move} onClose={close} />
      )}
      {open === 'export' && <StudyExportSheet scope={{ recordingIds: ids }} onClose={close} />}
    </ChipRow>
  );
}
