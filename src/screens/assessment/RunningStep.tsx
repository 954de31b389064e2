import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { CueWords } from '../../components/guide/CueWords';
import { LiveBar } from '../../components/ui/LiveBar';
import type { Phase } from '../../domain/assessment/cueRunner';
import {
  CALLS,
  INSTRUCTIONS,
  PROTOCOL,
  STEPS,
  STEP_NAMES,
  releaseCall,
} from '../../domain/assessment/protocol';
import type { AssessmentStep } from '../../domain/expressions';
import { useCell } from '../../hooks/useCell';
import { useCue } from '../../hooks/useCue';
import type { Guide } from '../../services/assessment/guide';
import type { BegunAssessment } from '../../services/assessment/progress';
import type { AssessmentRun } from './useAssessmentRun';

interface Props {
  assessment: BegunAssessment;
  guide: Guide;
  run: AssessmentRun;
}

function wordsFor(
  step: AssessmentStep,
  phase: Phase | null,
  count: number,
): { call: string; detail: string } {
  if (step === 'rest') {
    const started = phase && phase.kind !== 'intro';
    return {
      call: started ? CALLS.rest : STEP_NAMES.rest,
      detail: 'Look ahead and let your face rest',
    };
  }
  switch (phase?.kind) {
    case 'ready':
      return { call: 'Ready', detail: STEP_NAMES[step] };
    case 'move':
      return { call: CALLS[step], detail: `Hold it gently · ${phase.repetition} of ${count}` };
    case 'relax':
    case 'done':
      return {
        call: releaseCall(step),
        detail: `${STEP_NAMES[step]} · ${phase.repetition} of ${count}`,
      };
    default:
      return { call: STEP_NAMES[step], detail: 'Watch first' };
  }
}

/** The step runs for as long as this is on the screen. */
export function RunningStep({ assessment, guide, run }: Props): ReactNode {
  const { step, recorder } = run;
  const cued = PROTOCOL[STEPS.indexOf(step)];
  const { cues } = cued;
  const cue = useCue();
  const phase = useCell(guide.phase);

  const onPhase = useEffectEvent((began: Phase) => {
    const { call } = wordsFor(step, began, cues.length);
    switch (began.kind) {
      case 'intro':
        return cue(INSTRUCTIONS[step]);
      case 'ready':
        recorder.start({
          subjectId: assessment.subjectId,
          assessmentId: assessment.id,
          taskLabel: STEP_NAMES[step],
          viewMode: 'mask',
          step,
          cues,
        });
        return cue(call);
      case 'done':
        return run.save();
      default:
        return cue(call, began.kind === 'move' ? 'firm' : 'light');
    }
  });
  // A layout effect, so that no frame gives a cue after a tap has stopped the step.
  useLayoutEffect(() => {
    const stop = guide.run(cued, { onPhase: began => onPhase(began) });
    return () => {
      stop();
      // A recording must not run on without its cues. Usually it has been saved or dropped by now.
      recorder.stop({ status: 'interrupted' });
    };
  }, [guide, cued, recorder]);

  return (
    <>
      <CueWords {...wordsFor(step, phase, cues.length)} />
      <LiveBar
        feed={guide.maskFeed}
        levelOf={guide.phaseShare}
        colour={phase?.kind === 'move' ? 'accent' : 'secondary'}
      />
    </>
  );
}
