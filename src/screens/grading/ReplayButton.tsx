import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import type { Recording } from '../../types/model/recording';

/** Replay opens above the form, which stays as it is. */
export function ReplayButton({
  label,
  recording,
}: {
  label: string;
  recording?: Recording;
}): ReactNode {
  const navigation = useNavigation();
  return (
    recording && (
      <IconButton
        icon="play"
        label={label}
        onPress={() =>
          navigation.navigate('Replay', { recordingId: recording.id, raw: true, fromGrading: true })
        }
      />
    )
  );
}
