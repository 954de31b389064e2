import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VisitSummary } from '../../components/assessment/VisitSummary';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { layout } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { oneSide } from '../../domain/assessment/reading';
import { sideQuestion } from '../../domain/assessment/wording';
import { useAssessmentResultsQuery } from '../../store/queries/assessments';
import type { Assessment } from '../../types/model/assessment';
import { formatDate } from '../../utils/format';

export function LatestVisit({ visit }: { visit: Assessment }): ReactNode {
  const query = useAssessmentResultsQuery(visit.id);
  const navigation = useNavigation();
  const doubted = query.data?.sideInDoubt && oneSide(query.data.subject.affectedSide);
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <View style={layout.shrink}>
          <Text variant="strong" level={2}>
            Assessment
          </Text>
          <Text variant="caption" colour="secondary">
            {formatDate(visit.startedAt)}
          </Text>
        </View>
        <Chip
          label="Results"
          icon="chevron-right"
          onPress={() => navigation.navigate('Results', { assessmentId: visit.id })}
        />
      </View>
      {doubted && (
        <Notice tone="warning" message={`${sideQuestion(doubted)} Check it in Results.`} />
      )}
      <Loaded query={query} noun="assessment">
        {results => <VisitSummary results={results} />}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.sm, paddingBottom: space.md } });
