import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { palette, radius, space } from '../../config/theme';
import { SIDES, SIDE_NAMES, type BySide, type Side } from '../../domain/locations';
import { figureText } from '../../domain/measures/figure';
import { clamp } from '../../domain/measures/statistics';
import { useTextScale } from '../../hooks/useTextScale';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props extends BySide<number | null> {
  /** What the bars measure, for a screen reader. */
  label: string;
  /** The value that fills the width. */
  max?: number;
  /** Puts the side's name before each bar, and its figure after. */
  showValues?: boolean;
}

const THICKNESS = 6;

/** As with the lines, the right side's bar is the dashed one. */
function Bar({ side, share }: { side: Side; share: number }): ReactNode {
  return (
    <View style={[styles.bar, { width: `${100 * clamp(share, 0, 1)}%` }]}>
      <Svg width="100%" height={THICKNESS} style={StyleSheet.absoluteFill}>
        <Line
          x2="100%"
          stroke={palette[side]}
          strokeWidth={2 * THICKNESS}
          strokeDasharray={side === 'right' ? '8,1.5' : undefined}
        />
      </Svg>
    </View>
  );
}

/** Left above right, on one scale. It fills its parent's width. */
export function SideBars({ label, max = 1, showValues, ...values }: Props): ReactNode {
  const minWidth = 36 * useTextScale();
  const spoken = SIDES.map(side => `${side} ${figureText(values[side] ?? 'notMeasured')}`);
  return (
    <View accessible role="img" aria-label={`${label}: ${spoken.join(', ')}`} style={styles.bars}>
      {SIDES.map(side => {
        const value = values[side];
        return (
          <View key={side} style={layout.row}>
            {showValues && (
              <Text variant="small" colour={side} style={{ minWidth }}>
                {SIDE_NAMES[side]}
              </Text>
            )}
            <View style={styles.track}>
              {value !== null && <Bar side={side} share={value / max} />}
            </View>
            {showValues && (
              <Text variant="label" tabular style={[styles.value, { minWidth }]}>
                {value === null ? '–' : figureText(value)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: space.xs },
  track: { flex: 1, height: THICKNESS, borderRadius: radius.pill, backgroundColor: palette.card },
  bar: { minWidth: 2, height: THICKNESS, borderRadius: radius.pill, overflow: 'hidden' },
  value: { textAlign: 'right' },
});
