import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/ui/Button';
import { useCell } from '../../hooks/useCell';
import type { Guide } from '../../services/assessment/guide';
import type { AssessmentRun } from './useAssessmentRun';

/** They outlast each step, so that they keep their focus and no tap falls between two. */
export function StepButtons({ guide, run }: { guide: Guide; run: AssessmentRun }): ReactNode {
  const kind = useCell(guide.phase)?.kind ?? 'intro';
  const back = kind === 'intro' && run.previous;
  const saving = run.mode === 'saving';
  return (
    <ButtonRow>
      <Button
        label={back ? 'Redo last' : 'Redo'}
        grow={1}
        disabled={saving}
        onPress={() => run.start(back || run.step)}
      />
      <Button label="Pause" grow={1} disabled={saving} onPress={run.pause} />
      <Button label="Skip" grow={1} disabled={saving} onPress={run.moveOn} />
    </ButtonRow>
  );
}
