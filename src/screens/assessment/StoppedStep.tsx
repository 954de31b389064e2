import type { ReactNode } from 'react';
import { CueWords } from '../../components/guide/CueWords';
import { Button, ButtonRow } from '../../components/ui/Button';
import { STEP_NAMES } from '../../domain/assessment/protocol';
import type { AssessmentRun } from './useAssessmentRun';

export function StoppedStep({ run }: { run: AssessmentRun }): ReactNode {
  const paused = run.mode === 'paused';
  const name = STEP_NAMES[run.step];
  return (
    <>
      {paused ? (
        <CueWords call="Paused" detail={`“${name}” starts again when you continue.`} />
      ) : (
        <CueWords
          call="Try that again?"
          detail={`The face was lost for part of “${name}”. Face the camera, in good light.`}
        />
      )}
      <ButtonRow>
        <Button label={paused ? 'Skip' : 'Keep it'} grow={1} onPress={run.moveOn} />
        <Button
          kind="main"
          label={paused ? 'Continue' : 'Redo'}
          grow={3}
          onPress={() => run.start(run.step)}
        />
      </ButtonRow>
    </>
  );
}
