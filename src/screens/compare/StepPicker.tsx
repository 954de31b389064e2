import type { ReactNode } from 'react';
import { Select } from '../../components/ui/Select';
import { STEPS, STEP_NAMES } from '../../domain/assessment/protocol';
import type { Both } from '../../domain/comparison/choices';
import type { AssessmentStep } from '../../domain/expressions';
import type { AssessmentResults } from '../../types/model/assessment';

interface Props {
  results: Both<AssessmentResults>;
  step: AssessmentStep;
  onShow(recordingIds: Both<string>): void;
}

/** Moves both assessments to another step that they have in common. */
export function StepPicker({ results: [a, b], step, onShow }: Props): ReactNode {
  const options = STEPS.flatMap(value => {
    const [first, second] = [a.recordings[value], b.recordings[value]];
    const label = STEP_NAMES[value];
    return first && second ? { value, label, ids: [first.id, second.id] as const } : [];
  });
  return (
    <Select
      label="Step"
      options={options}
      value={step}
      onChoose={chosen => onShow(options.find(({ value }) => value === chosen)!.ids)}
    />
  );
}
