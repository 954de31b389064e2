import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { STEP_NAMES } from '../../domain/assessment/protocol';
import { SHORT_NAMES, ratioBasis } from '../../domain/assessment/wording';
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
      <Card title={STEP_NAMES[step]}>
        <DifferenceTable label="Measure" rows={rows} comparable={comparable} />
      </Card>
      <Text variant="small" colour="secondary">
        Each ratio is {basisA === basisB ? basisA : `${basisA} in A, and ${basisB} in B`}.
      </Text>
      {others.map(each => (
        <Card key={each} title={STEP_NAMES[each]}>
          <DifferenceTable
            label={SHORT_NAMES[each]}
            rows={movementDifferences([a.expressions[each], b.expressions[each]])}
            comparable={comparable}
          />
        </Card>
      ))}
    </>
  );
}
