import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { latestTwo } from '../../domain/comparison/choices';
import { useRecordingsQuery } from '../../store/queries/recordings';
import type { ScreenProps } from '../../types/navigation';
import { Chosen } from './Chosen';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { subjectId, recordingIds } = route.params;
  const query = useRecordingsQuery({ subjectId });
  return (
    <Screen title="Compare">
      <Loaded query={query}>
        {recordings => (
          <Chosen subjectId={subjectId} suggested={recordingIds ?? latestTwo(recordings)} />
        )}
      </Loaded>
    </Screen>
  );
}
