import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { STARTING_ROUTINE } from '../../domain/practice/routine';
import { usePractiserQuery } from '../../store/queries/practices';
import type { ScreenProps } from '../../types/navigation';
import { RoutineForm } from './RoutineForm';

export function RoutineScreen({ route }: ScreenProps<'Routine'>): ReactNode {
  const query = usePractiserQuery(route.params.subjectId);
  return query.data ? (
    <RoutineForm subject={query.data.subject} saved={query.data.exercises ?? STARTING_ROUTINE} />
  ) : (
    <Screen title="Routine" leading="close">
      <Loaded query={query} noun="subject">
        {() => null}
      </Loaded>
    </Screen>
  );
}
