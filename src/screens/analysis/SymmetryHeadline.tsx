import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeadlineCard } from '../../components/ui/HeadlineCard';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { figureText, type Figure } from '../../domain/measures/figure';
import type { SiteSummary } from '../../domain/measures/ranking';
import { useNarrow } from '../../hooks/useTextScale';

function remarkOn({ site, balance, weakerSide }: SiteSummary): string {
  if (typeof balance === 'number') {
    return weakerSide ? `The ${weakerSide} side moves less` : 'Neither side clearly moves less';
  }
  if (site.pair?.kind !== 'expression') {
    return site.pair
      ? 'Its range in degrees is under Neurology'
      : 'This location has no left and right';
  }
  if (balance === 'coupled') {
    return 'This tracker cannot tell the sides apart here. It tends to report both alike, so the index and the chart may hide a weak side.';
  }
  return balance === 'tooLittleMovement'
    ? 'Balance needs both rest and movement'
    : 'Both sides are needed';
}

interface MeasureProps {
  name: string;
  figure: Figure;
  textAlign: 'left' | 'right';
}

function Measure({ name, figure, textAlign }: MeasureProps): ReactNode {
  const isNumber = typeof figure === 'number';
  // This reason is too long for a column, and the remark gives it in full.
  const text = figure === 'coupled' ? 'not given' : figureText(figure);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${figureText(figure)}`}
      style={layout.shrink}
    >
      <Text variant="label" colour="ink" style={{ textAlign }}>
        {name}
      </Text>
      <View style={layout.row}>
        <Text
          variant={isNumber ? 'figure' : 'strong'}
          colour="ink"
          tabular
          style={[styles.figure, !isNumber && styles.reason, { textAlign }]}
        >
          {text.replace(/^./, first => first.toUpperCase())}
        </Text>
      </View>
    </View>
  );
}

export function SymmetryHeadline({ summary }: { summary: SiteSummary }): ReactNode {
  const stacked = useNarrow();
  const remark = (
    <Text variant="small" colour="ink" style={stacked && styles.between}>
      {remarkOn(summary)}
    </Text>
  );
  return (
    <HeadlineCard>
      <View style={!stacked && styles.measures}>
        <Measure name="Movement balance" figure={summary.balance} textAlign="left" />
        {stacked && remark}
        <Measure
          name="Symmetry index"
          figure={summary.symmetryIndex}
          textAlign={stacked ? 'left' : 'right'}
        />
      </View>
      {!stacked && remark}
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  measures: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  // With no width of its own, a reason wraps under its name rather than widen the column.
  figure: { width: 0, flexGrow: 1 },
  between: { marginBottom: space.md },
  reason: { paddingVertical: space.sm },
});
