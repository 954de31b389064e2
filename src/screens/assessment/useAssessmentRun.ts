import { useEffect, useEffectEvent, useState } from 'react';
import { STEPS, releaseCall } from '../../domain/assessment/protocol';
import type { AssessmentStep } from '../../domain/expressions';
import { useCue } from '../../hooks/useCue';
import { useDatabase } from '../../hooks/useDatabase';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useRecorder } from '../../hooks/useRecorder';
import { isBadlyTracked, type BegunAssessment } from '../../services/assessment/progress';
import { changeAssessment, retireAttempts } from '../../services/database/assessments';
import type { Recorder } from '../../services/recording/recorder';
import { toast } from '../../utils/toast';

interface State {
  step: AssessmentStep;
  mode: 'running' | 'saving' | 'paused' | 'badlyTracked';
  /** Rises each time that a step starts afresh. */
  attempt: number;
  recorded: AssessmentStep[];
  skipped: AssessmentStep[];
  /** The step just left, to which Redo can go back. */
  previous: AssessmentStep | null;
}

export interface AssessmentRun extends State {
  recorder: Recorder;
  start(step: AssessmentStep): void;
  pause(): void;
  /** Leaves the step with the recording that it has, or else as skipped. */
  moveOn(): Promise<void>;
  save(): Promise<void>;
}

export function useAssessmentRun(
  begun: BegunAssessment,
  onFinished: (anyRecorded: boolean) => void,
): AssessmentRun {
  const db = useDatabase();
  const cue = useCue();
  const { onInterruption } = useLiveFace();
  const [state, setState] = useState<State>({
    ...begun,
    mode: 'running',
    attempt: 0,
    previous: null,
  });
  const change = (changes: Partial<State>): void => setState(now => ({ ...now, ...changes }));
  const halt = (): void =>
    setState(now => (now.mode === 'running' ? { ...now, mode: 'paused' } : now));
  const recorder = useRecorder(halt);
  const onInterrupted = useEffectEvent(halt);
  useEffect(() => onInterruption(() => onInterrupted()), [onInterruption]);
  const { step } = state;

  function drop(changes: Partial<State>): void {
    recorder.discard().catch(toast.error);
    change(changes);
  }

  async function moveOn(recorded = state.recorded): Promise<void> {
    const skipped = STEPS.filter(
      each => [step, ...state.skipped].includes(each) && !recorded.includes(each),
    );
    const next = STEPS.find(each => !recorded.includes(each) && !skipped.includes(each));
    drop({
      recorded,
      skipped,
      previous: step,
      step: next ?? step,
      mode: next ? 'running' : 'saving',
    });
    // The recordings say which steps are done, so a failure here only leaves it open to resume.
    await changeAssessment(db, begun.id, {
      skipped,
      finishedAt: next ? undefined : Date.now(),
    }).catch(toast.error);
    if (!next) {
      cue('All done. Thank you.', 'success');
      onFinished(recorded.length > 0);
    }
  }

  async function save(): Promise<void> {
    change({ mode: 'saving' });
    const recording = await recorder.stop();
    if (!recording) {
      return change({ mode: 'paused' });
    }
    await retireAttempts(db, begun.id, step, recording.id).catch(toast.error);
    const recorded = [...state.recorded, step];
    if (await isBadlyTracked(db, recording).catch(() => true)) {
      cue('That was hard to see. Shall we try it again?', 'warning');
      return change({ recorded, mode: 'badlyTracked' });
    }
    await moveOn(recorded);
  }

  return {
    ...state,
    recorder,
    save,
    moveOn: () => moveOn(),
    start: from =>
      drop({ step: from, mode: 'running', attempt: state.attempt + 1, previous: null }),
    pause() {
      cue(`${releaseCall(step)}. Paused.`);
      drop({ mode: 'paused' });
    },
  };
}
