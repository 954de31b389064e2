import type { ReactNode } from 'react';
import { TrendChart } from '../../components/charts/TrendChart';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { percentText } from '../../domain/assessment/wording';
import type { MovementTrend } from '../../domain/practice/diary';
import { MOVEMENT_NAMES } from '../../domain/practice/routine';
import { describeLatest } from '../../domain/practice/wording';

export function TrendCard({
  trend,
  numbersHidden,
}: {
  trend: MovementTrend;
  numbersHidden: boolean;
}): ReactNode {
  const name = MOVEMENT_NAMES[trend.expression];
  return (
    <Card title={name}>
      <TrendChart
        label={`${name}: how far it moved`}
        series={trend.series}
        domain={[0, trend.expression === 'eyeClosure' ? 1 : 0.6]}
        format={percentText}
        hideValues={numbersHidden}
      />
      {!numbersHidden && <Text colour="secondary">{describeLatest(trend.latest)}</Text>}
    </Card>
  );
}
