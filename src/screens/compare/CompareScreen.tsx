import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { latestTwo } from '../../domain/comparison/choices';
import { useRecordingsQuery } from '../../store/queries/recordings';
import { useSubjectQuery } from '../../store/queries/subjects';
import type { ScreenProps } from '../../types/navigation';
import { Chosen } from './Chosen';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { subjectId, recordingIds } = route.params;
  const query = useRecordingsQuery({ subjectId });
  const deleted = useSubjectQuery(subjectId).data === null;
  return (
    <Screen title="Compare">
      <Loaded query={deleted ? { ...query, data: null } : query} noun="subject">
        {recordings => (
          <Chosen subjectId={subjectId} suggested={recordingIds ?? latestTwo(recordings)} />
        )}
      </Loaded>
    </Screen>
  );
}
