import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Text as SvgText } from 'react-native-svg';
import { fonts, palette, space } from '../../config/theme';
import { formatDate } from '../../utils/format';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { xIn, type Area } from './area';

export interface TrendEvent {
  at: number;
  label: string;
}

interface Props {
  /** In date order. */
  events: TrendEvent[];
}

const RADIUS = 8;

/** Numbered lines, inside an `Svg`. The numbers of events close in time stand under each other. */
export function EventMarkers({ area, events }: Props & { area: Area }): ReactNode {
  const rowEnds: number[] = [];
  return events.map((event, order) => {
    const x = xIn(area, event.at);
    const row = [...rowEnds, -Infinity].findIndex(end => x - end > 2 * RADIUS);
    const y = RADIUS + 1 + row * (2 * RADIUS + 1);
    rowEnds[row] = x;
    return (
      <Fragment key={order}>
        <Line
          x1={x}
          x2={x}
          y1={y}
          y2={area.height - area.padding.bottom}
          stroke={palette.secondary}
          strokeDasharray="1,3"
        />
        <Circle cx={x} cy={y} r={RADIUS} fill={palette.raised} stroke={palette.track} />
        <SvgText
          x={x}
          y={y + 3.5}
          textAnchor="middle"
          fontSize={10}
          fontFamily={fonts.semibold}
          fill={palette.text}
        >
          {order + 1}
        </SvgText>
      </Fragment>
    );
  });
}

export function EventKey({ events }: Props): ReactNode {
  return (
    <View style={styles.key}>
      {events.map(({ at, label }, order) => (
        <Text key={order} variant="caption" colour="secondary" style={layout.shrink}>
          <Text variant="tag">{order + 1}</Text> {label}, {formatDate(at)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
