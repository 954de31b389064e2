import { useLayoutEffect, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { palette, size, space } from '../../config/theme';
import { useCell } from '../../hooks/useCell';
import { useNarrow } from '../../hooks/useTextScale';
import type { Playback } from '../../services/stage/playback';
import { formatDuration } from '../../utils/format';
import { setShape } from '../../utils/setShape';
import { layout } from '../ui/layout';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';

interface Props {
  playback: Playback;
  /** A chart of the whole duration, which the playhead crosses. */
  children?: ReactNode;
  caption?: ReactNode;
}

/** While playing, the figures move on in steps of this, and only the playhead follows each frame. */
const READOUT_STEP_MS = 200;
const BAR = { y: '93%', height: '7%', rx: 2 };

/** "0:05.2" */
function clockText(tMs: number): string {
  const tenths = Math.round(tMs / 100);
  return `${formatDuration(Math.floor(tenths / 10) * 1000)}.${tenths % 10}`;
}

function Playhead({ playback: { timeMs, durationMs } }: Props): ReactNode {
  const played = useRef<Rect>(null);
  const line = useRef<Rect>(null);
  // After every render, since a render may put the shapes back.
  useLayoutEffect(() => {
    const move = (): void => {
      const place = `${((99.5 * timeMs.get()) / Math.max(1, durationMs)).toFixed(2)}%`;
      setShape(played.current, { width: place });
      setShape(line.current, { x: place });
    };
    move();
    return timeMs.subscribe(move);
  });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Rect {...BAR} width="100%" fill={palette.track} />
        <Rect ref={played} {...BAR} width="0%" fill={palette.accent} />
        <Rect ref={line} x="0%" width={2} height="100%" rx={1} fill={palette.text} />
      </Svg>
    </View>
  );
}

export function Scrubber({ playback, children, caption }: Props): ReactNode {
  const { timeMs, durationMs } = playback;
  const stepMs = useCell(playback.playing) ? READOUT_STEP_MS : 1;
  const shownMs = useSyncExternalStore(
    timeMs.subscribe,
    () => Math.floor(timeMs.get() / stepMs) * stepMs,
  );

  const narrow = useNarrow();
  const captionText = caption !== undefined && (
    <Text variant="caption" colour="secondary" centred>
      {caption}
    </Text>
  );

  function scrubTo(tMs: number): void {
    // The slider also reports the values that it is given, which lag behind the clock.
    if (!playback.playing.get() && tMs !== shownMs) {
      playback.seek(Math.round(tMs));
    }
  }

  return (
    <View style={styles.scrubber}>
      <View style={styles.chart}>
        {children}
        <Playhead playback={playback} />
        <Slider
          bare
          label="Position"
          value={shownMs}
          valueText={`${clockText(shownMs)} of ${clockText(durationMs)}`}
          min={0}
          max={Math.max(1, durationMs)}
          onStart={playback.pause}
          onChange={scrubTo}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View aria-hidden style={styles.times}>
        <Text variant="caption" colour="secondary" tabular>
          {clockText(shownMs)}
        </Text>
        <View style={layout.fill}>{!narrow && captionText}</View>
        <Text variant="caption" colour="secondary" tabular>
          {clockText(durationMs)}
        </Text>
      </View>
      {narrow && captionText}
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { gap: space.xs },
  times: { flexDirection: 'row', gap: space.xs },
  chart: { minHeight: size.touch, paddingBottom: 6 },
});
