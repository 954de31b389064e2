import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useSubjectQuery } from '../../store/queries/subjects';
import type { ScreenProps } from '../../types/navigation';
import { SubjectProfile } from './SubjectProfile';

export function SubjectScreen({ route }: ScreenProps<'Subject'>): ReactNode {
  const query = useSubjectQuery(route.params.subjectId);
  return query.data ? (
    <SubjectProfile key={query.data.id} subject={query.data} />
  ) : (
    <Screen title="Subject">
      <Loaded query={query} noun="subject">
        {() => null}
      </Loaded>
    </Screen>
  );
}
