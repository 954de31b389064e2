import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { CueWords } from '../../components/guide/CueWords';
import { Button, ButtonRow } from '../../components/ui/Button';
import { describeRoutine } from '../../domain/practice/wording';
import type { Exercise } from '../../types/model/practice';

interface Props {
  subjectId: string;
  exercises: Exercise[];
  onStart(): void;
}

export function Waiting({ subjectId, exercises, onStart }: Props): ReactNode {
  const { navigate } = useNavigation();
  return (
    <>
      <CaptureGate recording canRetake subjectId={subjectId}>
        <CueWords call="Ready when you are" detail={describeRoutine(exercises)} />
        <Button kind="main" icon="play" label="Start" onPress={onStart} />
      </CaptureGate>
      <ButtonRow>
        <Button
          icon="tune-variant"
          label="Routine"
          grow={1}
          onPress={() => navigate('Routine', { subjectId })}
        />
        <Button
          icon="calendar-heart"
          label="Diary"
          grow={1}
          onPress={() => navigate('Diary', { subjectId })}
        />
      </ButtonRow>
    </>
  );
}
