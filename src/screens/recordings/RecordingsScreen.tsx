import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StudyExportSheet } from '../../components/export/StudyExportSheet';
import { RecordingList } from '../../components/recording/RecordingList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useDatabase } from '../../hooks/useDatabase';
import { listRecordingIds, type RecordingFilter } from '../../services/database/recordings';
import type { StudyScope } from '../../services/export/studyScope';
import { useRecordingsQuery } from '../../store/queries/recordings';
import { useSubjectsQuery } from '../../store/queries/subjects';
import { Filters } from './Filters';
import { SelectionActions } from './SelectionActions';

export function RecordingsScreen(): ReactNode {
  const navigation = useNavigation();
  const db = useDatabase();
  const some = Boolean(useRecordingsQuery({ limit: 1 }).data?.length);
  const [filter, setFilter] = useState<RecordingFilter>({});
  const [selection, setSelection] = useState<ReadonlySet<string>>();
  const [exported, setExported] = useState<StudyScope>();
  const subjects = useSubjectsQuery().data;
  if (filter.subjectId && subjects?.every(({ id }) => id !== filter.subjectId)) {
    setFilter({});
  }
  // What was selected may be deleted on another screen.
  useEffect(() => navigation.addListener('blur', () => setSelection(undefined)), [navigation]);

  async function exportShown(): Promise<void> {
    const { subjectId, ...narrower } = filter;
    const narrowed = Object.values(narrower).some(value => value !== undefined);
    setExported(narrowed ? { recordingIds: await listRecordingIds(db, filter) } : { subjectId });
  }
  const toggle = useCallback((id: string) => {
    setSelection(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  const endSelection = (): void => setSelection(undefined);

  const selecting = selection && {
    title: `${selection.size} selected`,
    actions: (
      <>
        <IconButton
          icon="select-all"
          label="Select all"
          onPress={async () => setSelection(new Set(await listRecordingIds(db, filter)))}
        />
        <IconButton icon="close" label="Done" onPress={endSelection} />
      </>
    ),
    pinned: <SelectionActions ids={[...selection]} onDone={endSelection} />,
  };
  const browsing = {
    title: 'Recordings',
    actions: (
      <>
        <IconButton
          icon="tray-arrow-down"
          label="Import"
          onPress={() => navigation.navigate('Import')}
        />
        {Boolean(subjects?.length) && (
          <IconButton icon="export-variant" label="Export study" onPress={exportShown} />
        )}
      </>
    ),
    pinned: some && (
      <Filters filter={filter} onChange={setFilter} onSelect={() => setSelection(new Set())} />
    ),
  };
  const noMatch = (
    <EmptyState icon="filter-outline" title="No recording matches">
      <Button label="Clear the filters" onPress={() => setFilter({})} />
    </EmptyState>
  );

  return (
    <Screen leading="root" scroll={false} {...(selecting ?? browsing)}>
      <RecordingList
        filter={filter}
        selection={selection}
        onToggle={toggle}
        empty={some ? noMatch : undefined}
      />
      {exported && <StudyExportSheet scope={exported} onClose={() => setExported(undefined)} />}
    </Screen>
  );
}
