import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useTake } from '../../hooks/useTake';
import type { ScreenProps } from '../../types/navigation';
import { Player } from './Player';

export function ReplayScreen({ route: { params } }: ScreenProps<'Replay'>): ReactNode {
  const query = useTake(params.recordingId);
  return query.data ? (
    <Player key={params.recordingId} {...params} {...query.data} />
  ) : (
    <Screen title="Replay">
      <Loaded query={query} noun="recording">
        {() => null}
      </Loaded>
    </Screen>
  );
}
