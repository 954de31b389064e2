import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrendChart } from '../../components/charts/TrendChart';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { SHORT_NAMES } from '../../domain/assessment/wording';
import { EXPRESSIONS, type Expression } from '../../domain/expressions';
import { movementCharts } from '../../domain/progress/movementCharts';
import { datesOf, eventMarks } from '../../domain/progress/trends';
import type { History } from '../../domain/progress/visits';
import { useSubjectAssessmentsQuery } from '../../store/queries/assessments';
import { useVisitResultsQuery } from '../../store/queries/history';
import type { Subject } from '../../types/model/subject';

const OPTIONS = EXPRESSIONS.map(value => ({ value, label: SHORT_NAMES[value] }));

/** Each visit is measured from its frames, so the older ones wait until they are asked for. */
const RECENT = 10;

interface Props extends Omit<History, 'gradings'> {
  subject: Subject;
}

export function MovementTrend({ subject, visits, events }: Props): ReactNode {
  const [expression, setExpression] = useState<Expression>('smile');
  const [allWanted, setAllWanted] = useState(false);
  const recent = useVisitResultsQuery(visits.slice(-RECENT).map(({ id }) => id));
  const all = useSubjectAssessmentsQuery(subject.id, { skip: !allWanted });
  const partial = visits.length > RECENT && !allWanted;
  const name = SHORT_NAMES[expression];
  return (
    <Card
      title={partial ? `Last ${RECENT} visits` : 'Over time'}
      style={styles.card}
      aside={
        <Select<Expression>
          label="Expression"
          options={OPTIONS}
          value={expression}
          onChoose={setExpression}
        >
          <Text variant="label" style={layout.shrink}>
            {name}
          </Text>
        </Select>
      }
    >
      <Loaded query={allWanted ? all : recent}>
        {results => {
          const charts = movementCharts(results, expression, subject.affectedSide);
          const dates = datesOf(charts.flatMap(({ series }) => series));
          return charts.map(({ title, omitted, ...chart }, order) => (
            <View key={title} style={[styles.chart, order > 0 && styles.later]}>
              <Text variant="label" colour="secondary" level={3}>
                {title}
              </Text>
              <TrendChart
                {...chart}
                dates={dates}
                hideNotes={order > 0}
                label={`${name}: ${title}`}
                events={eventMarks(events, dates)}
              />
              {omitted !== null && (
                <Text variant="caption" colour="secondary">
                  {omitted}
                </Text>
              )}
              {order === 0 &&
                results.some(each => each.expressions[expression].ratio === 'coupled') && (
                  <Text variant="caption" colour="secondary">
                    Where the two sides meet, do not read it as recovery: the tracker tends to
                    report both alike for this movement.
                  </Text>
                )}
            </View>
          ));
        }}
      </Loaded>
      {partial && (
        <Button label={`Chart all ${visits.length} visits`} onPress={() => setAllWanted(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  chart: { gap: space.xs },
  later: { marginTop: space.sm },
});
