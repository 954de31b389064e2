import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { palette, space, typeScale } from '../../config/theme';
import type { Tick } from '../../domain/charts/ticks';
import type { Range } from '../../domain/charts/trend';
import { useTextScale } from '../../hooks/useTextScale';
import { Text } from '../ui/Text';
import { areaOf, xIn, yIn, type Area } from './area';
import { Sized } from './Sized';

interface Props {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  x: Range;
  y: Range;
  /** Takes how many labels fit across. */
  xTicks(room: number): Tick[];
  yTicks: Tick[];
  /** Lies exactly over the drawing. */
  renderOverlay?(area: Area): ReactNode;
  children(area: Area): ReactNode;
}

const MARGIN = 8;
const LABEL_WIDTH = 52;
const CHARACTER_WIDTH = 8.5;
/** Larger labels would leave no room for the drawing. The same figures are given as text. */
const MAX_LABEL_SCALE = 1.4;

/** A chart's grid and axis labels, round a drawing. */
export function Plot({
  summary,
  height,
  x,
  y,
  xTicks,
  yTicks,
  renderOverlay,
  children,
}: Props): ReactNode {
  const scale = useTextScale(MAX_LABEL_SCALE);
  const lineHeight = scale * typeScale.caption.lineHeight;
  const labelWidth = scale * LABEL_WIDTH;
  const gutter = scale * CHARACTER_WIDTH * Math.max(0, ...yTicks.map(tick => tick.label.length));
  const label = {
    variant: 'caption',
    colour: 'secondary',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  } as const;
  return (
    <Sized
      style={{ height: height + lineHeight, marginTop: space.xs, marginLeft: gutter + space.xs }}
    >
      {width => {
        const area = areaOf(width, height, x, y, MARGIN);
        return (
          <>
            <View accessible role="img" aria-label={summary}>
              <Svg width={width} height={height}>
                {yTicks.map(({ at }) => (
                  <Line
                    key={at}
                    x2={width}
                    y1={yIn(area, at)}
                    y2={yIn(area, at)}
                    stroke={palette.border}
                  />
                ))}
                {children(area)}
              </Svg>
              {yTicks.map(tick => (
                <Text
                  key={tick.at}
                  {...label}
                  style={[
                    styles.y,
                    {
                      width: gutter + space.md,
                      left: -gutter - space.lg,
                      top: yIn(area, tick.at) - lineHeight / 2,
                    },
                  ]}
                >
                  {tick.label}
                </Text>
              ))}
              {xTicks(width / labelWidth).map(tick => (
                <Text
                  key={tick.at}
                  {...label}
                  style={[
                    styles.x,
                    { width: labelWidth, left: xIn(area, tick.at) - labelWidth / 2, top: height },
                  ]}
                >
                  {tick.label}
                </Text>
              ))}
            </View>
            {renderOverlay?.(area)}
          </>
        );
      }}
    </Sized>
  );
}

const styles = StyleSheet.create({
  y: { position: 'absolute', textAlign: 'right' },
  x: { position: 'absolute', textAlign: 'center' },
});
