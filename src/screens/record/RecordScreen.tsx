import { useEffect, useState, type ReactNode } from 'react';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { FaceHint } from '../../components/capture/FaceHint';
import { LivePicture } from '../../components/capture/LivePicture';
import { RecordingPill } from '../../components/capture/RecordingPill';
import { ViewModeSwitch } from '../../components/capture/ViewModeSwitch';
import { TaskField } from '../../components/recording/TaskField';
import { ActiveSubjectPill } from '../../components/subject/ActiveSubjectPill';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { PictureScreen } from '../../components/ui/PictureScreen';
import { useActiveSubject } from '../../hooks/useActiveSubject';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useRecorder } from '../../hooks/useRecorder';
import type { Recording } from '../../types/model/recording';
import type { ScreenProps } from '../../types/navigation';
import type { Question } from '../../utils/ask';
import { headerCode } from '../../utils/shortCode';
import { Countdown } from './Countdown';
import { StopButton } from './StopButton';

const DISCARD: Question = {
  title: 'Discard this recording?',
  message: 'What has been recorded so far will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep recording',
  danger: true,
};

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
  const subject = useActiveSubject();
  const { onInterruption } = useLiveFace();
  const [task, setTask] = useState('');
  const [phase, setPhase] = useState<'setup' | 'countdown' | 'capture' | 'saving'>('setup');
  const recorder = useRecorder(finish);
  const allowLeaving = useLeaveGuard(phase === 'capture', DISCARD, { onLeave: recorder.discard });
  const taskLabel = task.trim() || null;
  useAnnouncement(phase === 'capture' ? 'Recording' : null);
  useKeepAwake(phase !== 'setup');
  useEffect(
    () => onInterruption(() => setPhase(now => (now === 'countdown' ? 'setup' : now))),
    [onInterruption],
  );

  function begin(subjectId: string): void {
    recorder.start({ subjectId, taskLabel });
    setPhase('capture');
  }

  async function stop(): Promise<void> {
    setPhase('saving');
    finish(await recorder.stop());
  }

  function finish(recording: Recording | null): void {
    if (recording && navigation.isFocused()) {
      allowLeaving();
      navigation.replace('Replay', { recordingId: recording.id });
    } else {
      setPhase('setup');
    }
  }

  return (
    <PictureScreen
      picture={insets => <LivePicture insets={insets} />}
      top={
        phase === 'setup' ? (
          <>
            <Header glass leading="close" title="New recording" />
            <ViewModeSwitch />
          </>
        ) : (
          <Header
            glass
            leading="close"
            title={taskLabel ?? 'Recording'}
            subtitle={subject ? headerCode(subject.code) : undefined}
          />
        )
      }
      middle={
        <>
          <FaceHint />
          {phase === 'countdown' && subject && <Countdown onDone={() => begin(subject.id)} />}
          {phase === 'capture' && <RecordingPill recorder={recorder} />}
        </>
      }
    >
      {phase === 'setup' ? (
        <>
          <ActiveSubjectPill wide />
          <TaskField value={task} onChange={setTask} />
          <CaptureGate recording canRetake subjectId={subject?.id ?? null}>
            <Button
              kind="main"
              icon="record-circle"
              label="Start"
              disabled={!subject}
              onPress={() => setPhase('countdown')}
            />
          </CaptureGate>
        </>
      ) : (
        <ButtonRow>
          <Button
            label="Cancel"
            grow={1}
            disabled={phase === 'saving'}
            onPress={() => (phase === 'countdown' ? setPhase('setup') : navigation.goBack())}
          />
          <StopButton recorder={recorder} onPress={stop} />
        </ButtonRow>
      )}
    </PictureScreen>
  );
}
