import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SideBars } from '../../components/charts/SideBars';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { palette, space } from '../../config/theme';
import { REPETITIONS } from '../../domain/assessment/protocol';
import type { ExpressionResult, Figure } from '../../domain/assessment/results';
import {
  describeLag,
  describeMovement,
  describeRatio,
  describeSynkinesis,
  figureText,
} from '../../domain/assessment/wording';
import { EXPRESSION_NAMES } from '../../domain/expressions';
import { PAIR, type BySide } from '../../domain/locations';
import { numberOf } from '../../domain/measures/figure';
import { ReplayChip } from './ReplayChip';
import { SideTable } from './SideTable';

function Bars({ label, figures }: { label: string; figures: BySide<Figure> }): ReactNode {
  return (
    <View style={styles.bars}>
      <Text variant="small" colour="secondary" aria-hidden>
        {label}
      </Text>
      <SideBars
        showValues
        label={label}
        left={numberOf(figures.left)}
        right={numberOf(figures.right)}
      />
    </View>
  );
}

function Movement({ result }: { result: ExpressionResult }): ReactNode {
  if (result.expression === 'pucker') {
    return (
      <>
        <Text>{describeMovement(result)}</Text>
        <Text variant="small" colour="secondary">
          Peak speed, per second: {figureText(result.sizeSpeedPerS, 1)}. The lips are tracked as
          one, so there is no ratio or lag.
        </Text>
      </>
    );
  }
  const closing = result.expression === 'eyeClosure';
  return (
    <>
      {closing && <Bars label="Level reached" figures={result.reached} />}
      <Bars label="Excursion from rest" figures={result.excursion} />
      <Text variant={closing ? 'small' : 'body'}>
        {describeRatio(result)}
        {result.ratio === 'coupled' && ' Even bars may hide a weak side.'}
        {closing &&
          ' Go by the level reached: a narrow eye has less far to go, and a wide one further.'}
      </Text>
      <View style={styles.section}>
        <SideTable
          title="Timing"
          rows={[{ label: 'Peak speed, per s', decimals: 1, ...result.peakSpeedPerS }]}
        />
        <Text variant="small">{describeLag(result)}</Text>
      </View>
    </>
  );
}

export function ExpressionCard({
  result,
  recordingId,
}: {
  result: ExpressionResult;
  recordingId: string;
}): ReactNode {
  const name = EXPRESSION_NAMES[result.expression];
  const watched = result.watched.map(({ pair, excursion }) => ({
    label: PAIR[pair].label,
    ...excursion,
  }));
  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      aside={<ReplayChip name={name} recordingId={recordingId} atMs={result.peakMs} />}
    >
      {result.withheld ? (
        <Text colour="secondary">{describeMovement(result)}</Text>
      ) : (
        <>
          <Movement result={result} />
          <View style={styles.section}>
            {watched.length > 0 && <SideTable title="Synkinesis" rows={watched} />}
            <Text variant="small">{describeSynkinesis(result)}</Text>
          </View>
          {result.repetitions < REPETITIONS && (
            <Text variant="small" colour="secondary">
              Only {result.repetitions} of {REPETITIONS} repetitions could be measured.
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { gap: space.xs },
  section: {
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
