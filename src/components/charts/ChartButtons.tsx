import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { secondsText } from '../../domain/measures/figure';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import type { ChartView } from './useChartView';

/** A share of the window. */
export const BUTTON_STEP = 0.05;
export const ZOOM_STEP = 3;

/** Does by buttons what a drag and a pinch do on the chart. */
export function ChartButtons({ view }: { view: ChartView }): ReactNode {
  const { cursorMs, lengthMs } = view;
  const stepMs = BUTTON_STEP * lengthMs;
  return (
    <View>
      <View style={[layout.spread, styles.buttons]}>
        <View style={styles.group}>
          <IconButton
            bare
            icon="chevron-left"
            label="Read earlier"
            onPress={() => view.read(cursorMs - stepMs)}
          />
          <Text variant="label" tabular>
            {secondsText(cursorMs)}
          </Text>
          <IconButton
            bare
            icon="chevron-right"
            label="Read later"
            onPress={() => view.read(cursorMs + stepMs)}
          />
        </View>
        <View style={styles.group}>
          <IconButton
            bare
            icon="magnify-minus-outline"
            label="Zoom out"
            disabled={!view.isZoomed}
            onPress={() => view.zoom(1 / ZOOM_STEP)}
          />
          <IconButton
            bare
            icon="magnify-plus-outline"
            label="Zoom in"
            disabled={!view.canZoomIn}
            onPress={() => view.zoom(ZOOM_STEP)}
          />
        </View>
      </View>
      {view.isZoomed && (
        <Slider
          label="Place in the recording"
          min={0}
          max={view.durationMs}
          keyStep={lengthMs / 2}
          value={Math.round(cursorMs)}
          valueText={secondsText(cursorMs)}
          onChange={view.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginHorizontal: -space.md, marginBottom: -space.sm },
  group: { flexDirection: 'row', alignItems: 'center' },
});
