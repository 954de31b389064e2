import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RecordingSheet } from '../../components/recording/RecordingSheet';
import { Button, ButtonRow } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { size } from '../../config/theme';
import type { RecordingWithSubject } from '../../types/model/recording';

interface Props {
  recording: RecordingWithSubject;
  offerGrading: boolean;
  onEdit(): void;
}

export function NextSteps({ recording, offerGrading, onEdit }: Props): ReactNode {
  const { navigate, goBack } = useNavigation();
  const [editing, setEditing] = useState(false);
  const { id: recordingId, subjectId } = recording;

  function edit(): void {
    onEdit();
    setEditing(true);
  }

  return (
    <ButtonRow>
      <IconButton icon="pencil-outline" label="Edit recording" onPress={edit} style={styles.edit} />
      {offerGrading && (
        <Button
          label="Grade"
          grow={1}
          onPress={() =>
            navigate('Grading', {
              subjectId,
              recordingId,
              assessmentId: recording.assessmentId ?? undefined,
            })
          }
        />
      )}
      <Button
        kind="main"
        icon="chart-line"
        label="Analysis"
        grow={2}
        onPress={() => navigate('Analysis', { recordingId })}
      />
      {editing && (
        <RecordingSheet
          recording={recording}
          onClose={() => setEditing(false)}
          onDeleted={goBack}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ edit: { width: size.button, height: size.button } });
