import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useDeleteRecordings } from '../../hooks/useDeleteRecordings';
import { useNarrow } from '../../hooks/useTextScale';
import type { RecordingWithSubject } from '../../types/model/recording';
import { formatDuration } from '../../utils/format';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { briefSubtitle, recordingSubtitle, recordingTitle } from './describe';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  recording: RecordingWithSubject;
  /** Undefined unless the list is selecting. */
  selected?: boolean;
  onToggle?(id: string): void;
  onEdit(recording: RecordingWithSubject): void;
}

export const RecordingRow = memo(({ recording, selected, onToggle, onEdit }: Props): ReactNode => {
  const navigation = useNavigation();
  const deleteRecordings = useDeleteRecordings();
  const { id } = recording;
  const words = {
    title: recordingTitle(recording),
    subtitle: (useNarrow() ? briefSubtitle : recordingSubtitle)(recording),
    value: formatDuration(recording.durationMs),
    tag: recording.status === 'recovered' ? 'Recovered' : undefined,
  };
  return selected === undefined ? (
    <SwipeToDelete itemId={id} onDelete={() => deleteRecordings([id])}>
      {swiped => (
        <Row
          {...words}
          action={
            <IconButton
              bare
              icon="dots-vertical"
              label="Edit recording"
              onPress={() => onEdit(recording)}
            />
          }
          onPress={() => swiped || navigation.navigate('Replay', { recordingId: id })}
          onLongPress={onToggle && (() => swiped || onToggle(id))}
        />
      )}
    </SwipeToDelete>
  ) : (
    <Row
      {...words}
      role="checkbox"
      aria-checked={selected}
      endIcon={selected ? 'check-circle' : 'circle-outline'}
      onPress={() => onToggle?.(id)}
    />
  );
});
