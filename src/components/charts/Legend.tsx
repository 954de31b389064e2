import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { space } from '../../config/theme';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { strokeStyle } from './Curve';
import { Marker } from './Marker';
import type { Stroke } from './strokes';

export interface LegendEntry {
  name: string;
  stroke: Stroke;
  value?: string;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {entries.map(({ name, stroke, value }) => {
        const width = stroke.symbol ? 24 : 16;
        return (
          <View key={name} style={styles.entry}>
            <View aria-hidden>
              <Svg width={width} height={12}>
                <Line x1={1} x2={width - 1} y1={6} y2={6} {...strokeStyle(stroke)} />
                <Marker x={width / 2} y={6} stroke={stroke} />
              </Svg>
            </View>
            <Text variant="caption" colour="secondary" style={layout.shrink}>
              {name}
              {value !== undefined && <Text variant="label" tabular>{` ${value}`}</Text>}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
