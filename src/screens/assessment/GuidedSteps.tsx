import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { FaceHint } from '../../components/capture/FaceHint';
import { RecordingPill } from '../../components/capture/RecordingPill';
import { StepTrack } from '../../components/guide/StepTrack';
import { VoiceButton } from '../../components/guide/VoiceButton';
import { MaskView } from '../../components/mask/MaskView';
import { Header } from '../../components/ui/Header';
import { PictureScreen } from '../../components/ui/PictureScreen';
import { STEPS } from '../../domain/assessment/protocol';
import { useGuide } from '../../hooks/useGuide';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useSideCheckOffer } from '../../hooks/useSideCheckOffer';
import type { BegunAssessment } from '../../services/assessment/progress';
import type { Question } from '../../utils/ask';
import { toast } from '../../utils/toast';
import { headerCode } from '../../utils/shortCode';
import { RunningStep } from './RunningStep';
import { StepButtons } from './StepButtons';
import { StoppedStep } from './StoppedStep';
import { useAssessmentRun } from './useAssessmentRun';

const LEAVE: Question = {
  title: 'Leave the assessment?',
  message: 'Finished steps are kept, and you can resume later. The step under way is not kept.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function GuidedSteps({
  assessment,
  code,
}: {
  assessment: BegunAssessment;
  code: string;
}): ReactNode {
  const navigation = useNavigation();
  const guide = useGuide();
  const run = useAssessmentRun(assessment, finish);
  const sideCheckOffer = useSideCheckOffer();
  // No step may start while the gate offers the side check, or run on behind it.
  const held = !useIsFocused() || sideCheckOffer !== null;
  const running = !held && (run.mode === 'running' || run.mode === 'saving');
  const tracking = useLiveFace().status === 'running';
  const allowLeaving = useLeaveGuard(running && tracking, LEAVE, { onAsk: run.pause });
  useKeepAwake(running);

  function finish(anyRecorded: boolean): void {
    allowLeaving();
    if (!navigation.isFocused()) {
      return;
    }
    if (anyRecorded) {
      // Returns to Results if it was resumed from there, and else takes this screen's place.
      navigation.dispatch(StackActions.popTo('Results', { assessmentId: assessment.id }));
    } else {
      toast.info('Every step was skipped, so there are no results');
      navigation.goBack();
    }
  }

  return (
    <PictureScreen
      picture={insets => (
        <MaskView
          feed={guide.maskFeed}
          onShown={guide.maskShown}
          facing="mirror"
          mirrorMode="off"
          insets={insets}
        />
      )}
      top={
        <>
          <Header
            glass
            leading="close"
            title="Assessment"
            subtitle={headerCode(code)}
            actions={<VoiceButton />}
          />
          <StepTrack
            guide={guide}
            at={STEPS.indexOf(run.step)}
            passed={STEPS.map(step => run.recorded.includes(step) || run.skipped.includes(step))}
          />
        </>
      }
      middle={
        <>
          <FaceHint />
          <RecordingPill recorder={run.recorder} />
        </>
      }
    >
      <CaptureGate
        recording
        canRetake={!running && run.recorded.length === 0}
        subjectId={assessment.subjectId}
      >
        {running ? (
          <>
            <RunningStep
              key={run.step + run.attempt}
              assessment={assessment}
              guide={guide}
              run={run}
            />
            <StepButtons guide={guide} run={run} />
          </>
        ) : (
          !held && <StoppedStep run={run} />
        )}
      </CaptureGate>
    </PictureScreen>
  );
}
