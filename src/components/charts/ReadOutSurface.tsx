import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { palette } from '../../config/theme';
import { xIn, type Area } from './area';
import { BUTTON_STEP, ZOOM_STEP } from './ChartButtons';
import type { ChartView } from './useChartView';

interface Props {
  area: Area;
  view: ChartView;
  /** The read-out as it is spoken. */
  valueText: string;
}

/** A share of the window. */
const KEY_STEP = 0.02;
/** A drag has to be this far sideways before it stops the page from scrolling. */
const SLOP = 8;

/** Lies over a chart, shows where it is read, and takes touches, keys and a screen reader's swipes. */
export function ReadOutSurface({ area, view, valueText }: Props): ReactNode {
  const { cursorMs, durationMs, lengthMs, window } = view;
  const touch = ({ x }: { x: number }): void =>
    view.read(window.startMs + (lengthMs * x) / area.width);
  const step = (share: number): void => view.read(cursorMs + share * lengthMs);
  const gesture = useCompetingGestures(
    usePinchGesture({
      onUpdate: event => view.pinch(event.scaleChange, event.focalX / area.width),
    }),
    usePanGesture({
      activeOffsetX: [-SLOP, SLOP],
      failOffsetY: [-SLOP, SLOP],
      maxPointers: 1,
      onUpdate: touch,
    }),
    useTapGesture({ maxDistance: SLOP, onActivate: touch }),
  );

  function onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
    const action = {
      ArrowLeft: () => step(-KEY_STEP),
      ArrowRight: () => step(KEY_STEP),
      Home: () => view.read(0),
      End: () => view.read(durationMs),
      '+': () => view.zoom(ZOOM_STEP),
      '-': () => view.zoom(1 / ZOOM_STEP),
    }[event.nativeEvent.key];
    if (action) {
      event.preventDefault();
      action();
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...{ onKeyDown }}
        accessible
        tabIndex={0}
        role="slider"
        aria-label="Chart read-out"
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={Math.round(cursorMs)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? BUTTON_STEP : -BUTTON_STEP)
        }
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.cursor, { left: xIn(area, cursorMs), height: area.height }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    width: 1,
    backgroundColor: palette.secondary,
    pointerEvents: 'none',
  },
});
