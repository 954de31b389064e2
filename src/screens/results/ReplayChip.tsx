import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip } from '../../components/ui/Chip';

interface Props {
  name: string;
  recordingId: string;
  atMs: number;
}

export function ReplayChip({ name, recordingId, atMs }: Props): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Chip
      label="Replay"
      icon="play"
      aria-label={`Replay ${name}`}
      onPress={() => navigate('Replay', { recordingId, atMs, raw: true })}
    />
  );
}
