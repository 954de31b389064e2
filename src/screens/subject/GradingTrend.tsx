import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrendChart } from '../../components/charts/TrendChart';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { SIDES } from '../../domain/locations';
import { signedText } from '../../domain/measures/figure';
import { datesOf, eventMarks, gradingSeries } from '../../domain/progress/trends';
import { SECTIONS, SECTION_KEYS } from '../../domain/sunnybrook/form';
import { describeSum, formatScore, type Totals } from '../../domain/sunnybrook/scores';
import type { SubjectEvent } from '../../types/model/event';
import type { Grading } from '../../types/model/grading';
import { formatDate } from '../../utils/format';

const TOTALS = [
  { value: 'composite', label: 'Sunnybrook composite', range: [0, 100] } as const,
  ...SECTION_KEYS.map(section => ({
    value: `${section}Total` as const,
    label: `${SECTIONS[section].name} total (${section === 'voluntary' ? 'higher' : 'lower'} is better)`,
    range: SECTIONS[section].range,
  })),
];

/** One side's latest score, and its change since that side's first. */
function Headline({ gradings, total }: { gradings: Grading[]; total: keyof Totals }): ReactNode {
  const [first] = gradings;
  const latest = gradings.at(-1);
  if (!latest) {
    return null;
  }
  const change = `${signedText(latest[total] - first[total], 0)} since ${formatDate(first.gradedAt)}`;
  return (
    <View style={layout.spread}>
      <Text variant="figure" tabular>
        {formatScore(latest[total])}
        <Text variant="small" colour="secondary">{` ${latest.gradedSide} side`}</Text>
      </Text>
      <Badge label={first === latest ? formatDate(latest.gradedAt) : change} />
    </View>
  );
}

export function GradingTrend({
  gradings,
  events,
}: {
  gradings: Grading[];
  events: SubjectEvent[];
}): ReactNode {
  const [total, setTotal] = useState(TOTALS[0].value);
  const { label, range } = TOTALS.find(({ value }) => value === total)!;
  const series = gradingSeries(gradings, total);
  const latest = gradings[gradings.length - 1];
  return (
    <Card style={styles.card}>
      <View>
        <Select<typeof total>
          label="Sunnybrook total"
          options={TOTALS}
          value={total}
          onChoose={setTotal}
        >
          <Text variant="small" colour="secondary" style={[layout.shrink, styles.label]}>
            {label}
          </Text>
        </Select>
        {SIDES.map(side => (
          <Headline
            key={side}
            total={total}
            gradings={gradings.filter(({ gradedSide }) => gradedSide === side)}
          />
        ))}
      </View>
      {gradings.length > 1 ? (
        <TrendChart
          label={label}
          series={series}
          domain={range}
          events={eventMarks(events, datesOf(series))}
          format={formatScore}
        />
      ) : (
        <Text variant="caption" colour="secondary">
          {describeSum(latest)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: 0, paddingBottom: space.md },
  label: { paddingVertical: space.sm },
});
