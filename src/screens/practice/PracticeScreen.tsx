import { useState, type ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { usePractiserQuery } from '../../store/queries/practices';
import { FirstTime } from './FirstTime';
import { Practising } from './Practising';

export function PracticeScreen(): ReactNode {
  const query = usePractiserQuery(useAppSelector(state => state.activeSubject.id));
  const [justSetUp, setJustSetUp] = useState(false);
  const { data } = query;
  if (data?.exercises) {
    return (
      <Practising
        key={data.subject.id}
        subject={data.subject}
        exercises={data.exercises}
        startAtOnce={justSetUp}
      />
    );
  }
  if (data !== undefined) {
    return <FirstTime active={data?.subject ?? null} onStart={() => setJustSetUp(true)} />;
  }
  return (
    <Screen title="Practice" leading="close">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
