import type { ReactNode } from 'react';
import { Text } from '../../components/ui/Text';
import { STEP_NAMES } from '../../domain/assessment/protocol';
import { ratioBasis } from '../../domain/assessment/wording';
import { mapBoth, type Both } from '../../domain/comparison/choices';
import {
  expressionDifferences,
  movementDifferences,
  restDifferences,
} from '../../domain/comparison/differences';
import { EXPRESSIONS, type AssessmentStep } from '../../domain/expressions';
import type { AssessmentResults } from '../../types/model/assessment';
import { DifferenceTable } from './DifferenceTable';

interface Props {
  results: Both<AssessmentResults>;
  step: AssessmentStep;
  comparable: boolean;
}

/** The step being shown in full, then how far each other expression moved. */
export function AssessmentDifferences({ results, step, comparable }: Props): ReactNode {
  const [a, b] = results;
  const [basisA, basisB] = mapBoth(results, ({ subject }) =>
    ratioBasis(subject.affectedSide).toLowerCase(),
  );
  const rows =
    step === 'rest'
      ? restDifferences([a.rest, b.rest])
      : expressionDifferences([a.expressions[step], b.expressions[step]]);
  const others = EXPRESSIONS.filter(
    each => each !== step && (a.recordings[each] || b.recordings[each]),
  );
  return (
    <>
      <DifferenceTable label={STEP_NAMES[step]} rows={rows} comparable={comparable} />

      <Text variant="small" colour="secondary">
        Each ratio is {basisA === basisB ? basisA : `${basisA} in A, and ${basisB} in B`}.
      </Text>
      {others.map(each => (
        <DifferenceTable
          key={each}
          label={STEP_NAMES[each]}
          rows={movementDifferences([a.expressions[each], b.expressions[each]])}
          comparable={comparable}
        />
      ))}
    </>
  );
}
