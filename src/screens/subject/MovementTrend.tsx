import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrendChart } from '../../components/charts/TrendChart';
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
import { useSubjectAssessmentsQuery } from '../../store/queries/assessments';
import type { SubjectEvent } from '../../types/model/event';
import type { Subject } from '../../types/model/subject';

const OPTIONS = EXPRESSIONS.map(value => ({ value, label: SHORT_NAMES[value] }));

export function MovementTrend({
  subject,
  events,
}: {
  subject: Subject;
  events: SubjectEvent[];
}): ReactNode {
  const [expression, setExpression] = useState<Expression>('smile');
  const query = useSubjectAssessmentsQuery(subject.id);
  const name = SHORT_NAMES[expression];
  return (
    <Card
      title="Over time"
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
      <Loaded query={query}>
        {visits =>
          movementCharts(visits, expression, subject.affectedSide).map(
            ({ title, omitted, ...chart }) => (
              <Fragment key={title}>
                <Text variant="label" colour="secondary" level={3}>
                  {title}
                </Text>
                <TrendChart
                  {...chart}
                  label={`${name}: ${title}`}
                  events={eventMarks(events, datesOf(chart.series))}
                />
                {omitted !== null && (
                  <Text variant="caption" colour="secondary">
                    {omitted}
                  </Text>
                )}
              </Fragment>
            ),
          )
        }
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
