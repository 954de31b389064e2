import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SideBars } from '../../components/charts/SideBars';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { layout } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { oneSide } from '../../domain/assessment/reading';
import type { ExpressionResult } from '../../domain/assessment/results';
import {
  SHORT_NAMES,
  describeMovement,
  figureText,
  leadText,
  ratioBasis,
  sideQuestion,
} from '../../domain/assessment/wording';
import { EXPRESSIONS } from '../../domain/expressions';
import { numberOf } from '../../domain/measures/figure';
import { hasUncheckedSides } from '../../domain/progress/visits';
import { useAssessmentResultsQuery } from '../../store/queries/assessments';
import type { Assessment, AssessmentResults } from '../../types/model/assessment';
import { formatDate } from '../../utils/format';

function ExpressionLine({ result }: { result: ExpressionResult }): ReactNode {
  const name = SHORT_NAMES[result.expression];
  const eyes = result.expression === 'eyeClosure';
  const { left, right } = eyes ? result.reached : result.excursion;
  const barred = typeof left === 'number';
  const brief = barred && (eyes || typeof result.ratio === 'number');
  return (
    <View accessible role="img" aria-label={`${name}. ${describeMovement(result)}`}>
      <View style={layout.row}>
        <Text variant="small" style={styles.name}>
          {name}
        </Text>
        {barred && <SideBars label={name} left={numberOf(left)} right={numberOf(right)} />}
        {barred ? (
          <Text variant="label" tabular style={[styles.figure, styles.end]}>
            {eyes ? `${figureText(left)} / ${figureText(right)}` : brief && leadText(result)}
          </Text>
        ) : (
          <Text variant="caption" colour="secondary" style={[layout.fill, styles.end]}>
            {leadText(result)}
          </Text>
        )}
      </View>
      {barred && !brief && (
        <Text variant="caption" colour="secondary" style={styles.end}>
          {leadText(result)}
        </Text>
      )}
    </View>
  );
}

function Summary({ results }: { results: AssessmentResults }): ReactNode {
  const { affectedSide } = results.subject;
  const doubted = results.sideInDoubt && oneSide(affectedSide);
  return (
    <>
      {doubted && (
        <Notice tone="warning" message={`${sideQuestion(doubted)} Check it in Results.`} />
      )}
      {EXPRESSIONS.map(expression => (
        <ExpressionLine key={expression} result={results.expressions[expression]} />
      ))}
      <Text variant="caption" colour="secondary">
        <Text variant="caption" colour="left">
          Left
        </Text>{' '}
        above{' '}
        <Text variant="caption" colour="right">
          right
        </Text>
        . {ratioBasis(affectedSide)}; for the eyes, the level reached, left / right.
        {hasUncheckedSides(results) && ' Sides unchecked.'}
      </Text>
    </>
  );
}

export function LatestVisit({ visit }: { visit: Assessment }): ReactNode {
  const query = useAssessmentResultsQuery(visit.id);
  const navigation = useNavigation();
  return (
    <Card
      title={`Assessment, ${formatDate(visit.startedAt)}`}
      aside={
        <Chip
          label="Results"
          icon="chevron-right"
          onPress={() => navigation.navigate('Results', { assessmentId: visit.id })}
        />
      }
      style={styles.card}
    >
      <Loaded query={query} noun="assessment">
        {results => <Summary results={results} />}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  name: { width: '33%' },
  figure: { width: '32%' },
  end: { textAlign: 'right' },
});
