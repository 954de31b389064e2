import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { FaceHint } from '../../components/capture/FaceHint';
import { CueWords } from '../../components/guide/CueWords';
import { StepTrack } from '../../components/guide/StepTrack';
import { VoiceButton } from '../../components/guide/VoiceButton';
import { MaskView } from '../../components/mask/MaskView';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { PictureScreen } from '../../components/ui/PictureScreen';
import type { Region } from '../../domain/locations';
import { MIRRORING, MOVEMENT_NAMES, REGIONS_IN_USE } from '../../domain/practice/routine';
import { useGuide } from '../../hooks/useGuide';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { OWN_CODE } from '../../services/practice/practiser';
import { useAppSelector } from '../../store/hooks';
import type { Exercise } from '../../types/model/practice';
import type { Subject } from '../../types/model/subject';
import { headerCode } from '../../utils/shortCode';
import { Finished } from './Finished';
import { RepetitionDots } from './RepetitionDots';
import { RunningExercise } from './RunningExercise';
import { usePracticeRun } from './usePracticeRun';
import { Waiting } from './Waiting';

const NO_REGIONS: Region[] = [];

interface Props {
  subject: Subject;
  exercises: Exercise[];
  startAtOnce: boolean;
}

export function Practising({ subject, exercises, startAtOnce }: Props): ReactNode {
  const guide = useGuide();
  const run = usePracticeRun(subject.id, exercises, startAtOnce);
  const mirrored = useAppSelector(state => state.practice.mirrored);
  const exercise = run.mode === 'running' || run.mode === 'paused' ? exercises[run.at] : null;
  useKeepAwake(run.mode === 'running');

  if (run.mode === 'finished') {
    return <Finished subjectId={subject.id} run={run} />;
  }
  return (
    <PictureScreen
      picture={insets => (
        <MaskView
          feed={guide.maskFeed}
          onShown={guide.maskShown}
          facing="mirror"
          mirrorMode={mirrored ? MIRRORING[subject.affectedSide] : 'off'}
          highlightedRegions={exercise ? REGIONS_IN_USE[exercise.expression] : NO_REGIONS}
          insets={insets}
        />
      )}
      top={
        <>
          <Header
            glass
            leading="close"
            title={exercise ? MOVEMENT_NAMES[exercise.expression] : 'Practice'}
            subtitle={exercise || subject.code === OWN_CODE ? undefined : headerCode(subject.code)}
            actions={<VoiceButton />}
          />
          {exercise && (
            <StepTrack guide={guide} at={run.at} passed={exercises.map((_, at) => at < run.at)} />
          )}
        </>
      }
      middle={<FaceHint />}
    >
      {exercise ? (
        <CaptureGate subjectId={subject.id}>
          {run.mode === 'running' ? (
            <>
              <RunningExercise
                key={run.at}
                exercise={exercise}
                affectedSide={subject.affectedSide}
                guide={guide}
                run={run}
              />
              <ButtonRow>
                <Button label="Pause" grow={1} style={styles.narrow} onPress={run.pause} />
                <RepetitionDots counted={run.counted} total={exercise.repetitions} />
                <Button label="Skip" grow={1} style={styles.narrow} onPress={run.next} />
              </ButtonRow>
            </>
          ) : (
            <>
              <CueWords call="Paused" detail="Take as long as you like." />
              <ButtonRow>
                <Button label="Finish" grow={1} onPress={run.finish} />
                <Button kind="main" label="Continue" grow={3} onPress={run.start} />
              </ButtonRow>
            </>
          )}
        </CaptureGate>
      ) : (
        <Waiting subjectId={subject.id} exercises={exercises} onStart={run.start} />
      )}
    </PictureScreen>
  );
}

// With large text, a second row of buttons would cover the mask.
const styles = StyleSheet.create({ narrow: { paddingHorizontal: 0 } });
