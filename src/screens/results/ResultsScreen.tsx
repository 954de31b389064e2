import type { ReactNode } from 'react';
import { VisitSummary } from '../../components/assessment/VisitSummary';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { oneSide } from '../../domain/assessment/reading';
import { EXPRESSIONS } from '../../domain/expressions';
import { hasUncheckedSides } from '../../domain/progress/visits';
import { AFFECTED_SIDE_PHRASES } from '../../domain/subject';
import { useDatabase } from '../../hooks/useDatabase';
import { deleteAssessment } from '../../services/database/assessments';
import { useAssessmentResultsQuery } from '../../store/queries/assessments';
import type { AssessmentResults } from '../../types/model/assessment';
import type { ScreenProps } from '../../types/navigation';
import { ask, type Question } from '../../utils/ask';
import { formatDateTime } from '../../utils/format';
import { toast } from '../../utils/toast';
import { afterCode, shortCode } from '../../utils/shortCode';
import { ExpressionCard } from './ExpressionCard';
import { GradeButton } from './GradeButton';
import { MissingSteps } from './MissingSteps';
import { ReplayChip } from './ReplayChip';
import { SideQuestion } from './SideQuestion';
import { SideTable } from './SideTable';

const DELETE: Question = {
  title: 'Delete this assessment?',
  message: 'Its recordings are deleted too, and cannot be brought back. Gradings are kept.',
  confirmLabel: 'Delete',
  danger: true,
};

function Findings({ results }: { results: AssessmentResults }): ReactNode {
  const { subject, sideInDoubt, expressions, recordings, rest, tracker } = results;
  const side = oneSide(subject.affectedSide);
  const unchecked = hasUncheckedSides(results);
  return (
    <>
      {sideInDoubt && side && <SideQuestion results={results} side={side} />}
      <MissingSteps results={results} />
      {EXPRESSIONS.some(expression => recordings[expression]) && (
        <Card title={AFFECTED_SIDE_PHRASES[subject.affectedSide]}>
          <VisitSummary results={results} />
        </Card>
      )}
      {EXPRESSIONS.map(
        expression =>
          recordings[expression] && (
            <ExpressionCard
              key={expression}
              result={expressions[expression]}
              recordingId={recordings[expression].id}
            />
          ),
      )}
      {recordings.rest && (
        <Card
          title="At rest"
          aside={<ReplayChip name="Rest" recordingId={recordings.rest.id} atMs={0} />}
        >
          <SideTable
            title={rest[0].unit ? 'Millimetres' : 'Level'}
            rows={rest.map(level => ({ ...level, decimals: level.unit ? 1 : 2 }))}
          />
        </Card>
      )}
      {tracker && (
        <Text variant="caption" colour="secondary">
          Tracker: {tracker.name}
          {unchecked && ', sides unchecked'}. Figures run from 0 to 1, and are medians of the
          repetitions. Excess is the affected side’s unintended movement beyond the other side’s,
          allowing for how far each moved. These are measurements, not a diagnosis.
        </Text>
      )}
    </>
  );
}

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const { assessmentId } = route.params;
  const db = useDatabase();
  const query = useAssessmentResultsQuery(assessmentId);
  const results = query.data;

  async function remove(): Promise<void> {
    if (await ask(DELETE)) {
      await deleteAssessment(db, assessmentId);
      toast.success('Assessment deleted');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <Screen
      title="Results"
      subtitle={
        results
          ? afterCode(shortCode(results.subject.code), formatDateTime(results.startedAt))
          : undefined
      }
      actions={
        results && <IconButton icon="delete-outline" label="Delete assessment" onPress={remove} />
      }
      footer={results && <GradeButton results={results} />}
    >
      <Loaded query={query} noun="assessment">
        {loaded => <Findings results={loaded} />}
      </Loaded>
    </Screen>
  );
}
