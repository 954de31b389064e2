import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { CueWords } from '../../components/guide/CueWords';
import type { Phase } from '../../domain/assessment/cueRunner';
import { CALLS, INSTRUCTIONS, releaseCall } from '../../domain/assessment/protocol';
import { createBout } from '../../domain/practice/bout';
import { isGentle, type Hint } from '../../domain/practice/coach';
import { VERDICT_TEXT, hintText, slowCall } from '../../domain/practice/wording';
import { useCue } from '../../hooks/useCue';
import { useServices } from '../../hooks/useServices';
import type { Guide } from '../../services/assessment/guide';
import type { Exercise } from '../../types/model/practice';
import type { AffectedSide } from '../../types/model/subject';
import { TargetBars } from './TargetBars';
import type { PracticeRun } from './usePracticeRun';

const GENTLE_DEMONSTRATION = 0.65;

interface Props {
  exercise: Exercise;
  affectedSide: AffectedSide;
  guide: Guide;
  run: PracticeRun;
}

/** The exercise's remaining repetitions run for as long as this is on the screen. */
export function RunningExercise({ exercise, affectedSide, guide, run }: Props): ReactNode {
  const { expression, repetitions } = exercise;
  const cue = useCue();
  const tracker = useServices().tracker.profile;
  const [bout] = useState(() =>
    createBout({ ...exercise, repetitions: repetitions - run.counted }, affectedSide, tracker),
  );
  const [words, setWords] = useState({ call: 'Watch first', detail: 'The mask shows you how' });

  const onPhase = useEffectEvent(({ kind, repetition }: Phase) => {
    if (kind === 'intro') {
      cue(INSTRUCTIONS[expression]);
    } else if (kind === 'ready') {
      setWords({ call: 'Your turn', detail: 'Let your face rest first' });
      cue('Your turn');
    } else if (kind === 'move') {
      setWords({ call: CALLS[expression], detail: 'Slowly, then hold it gently' });
      cue(slowCall(expression), 'firm');
    } else if (kind === 'relax') {
      const verdict = bout.judge(repetition);
      if (verdict !== 'unseen') {
        run.count();
      }
      setWords({ call: releaseCall(expression), detail: VERDICT_TEXT[verdict] });
      cue(
        `${releaseCall(expression)}. ${VERDICT_TEXT[verdict]}.`,
        isGentle(verdict) ? 'success' : 'light',
      );
    } else {
      run.next();
    }
  });
  const onHint = useEffectEvent((hint: Hint) => {
    setWords({ call: CALLS[expression], detail: hintText(hint, expression) });
    cue(hintText(hint, expression), 'light');
  });
  const onEnded = useEffectEvent(run.add);

  useLayoutEffect(() => {
    let shown: Hint | null = null;
    const stop = guide.run(
      bout.step,
      {
        onPhase: phase => onPhase(phase),
        onFrame(frame, tMs, phase) {
          const hint = bout.see(frame, tMs, phase);
          if (hint && hint !== shown) {
            onHint(hint);
          }
          shown = hint;
        },
      },
      bout.step.step === 'eyeClosure' ? 1 : GENTLE_DEMONSTRATION,
    );
    return () => {
      stop();
      const ended = bout.end();
      if (ended) {
        onEnded(ended);
      }
    };
  }, [guide, bout]);

  return (
    <>
      <CueWords {...words} />
      <TargetBars exercise={exercise} moved={bout.moved} feed={guide.maskFeed} tracker={tracker} />
    </>
  );
}
