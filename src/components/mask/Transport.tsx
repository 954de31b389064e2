import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../config/theme';
import { clamp } from '../../domain/measures/statistics';
import { indexAtTime, timeAt, type Take } from '../../domain/take';
import { useCell } from '../../hooks/useCell';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { Playback } from '../../services/stage/playback';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Press } from '../ui/Press';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { Scrubber } from './Scrubber';

interface Props {
  playback: Playback;
  /** A take on the clock's own time, whose frames the step buttons then land on. */
  take?: Take;
  /** A chart of the whole duration, to scrub over. */
  children?: ReactNode;
  /** Words that say what the chart shows. */
  caption?: ReactNode;
}

const STEP_MS = 1000 / 60;

/** Play, pause, step, scrub and speed. */
export function Transport({ playback, take, children, caption }: Props): ReactNode {
  const playing = useCell(playback.playing);
  const speed = useCell(playback.speed);
  useKeepAwake(playing);

  function step(frames: number): void {
    const tMs = playback.timeMs.get();
    playback.pause();
    playback.seek(
      take?.frameCount
        ? timeAt(take, clamp(indexAtTime(take, tMs) + frames, 0, take.frameCount - 1))
        : tMs + frames * STEP_MS,
    );
  }

  return (
    <View style={[layout.card, styles.card]}>
      <Scrubber playback={playback} caption={caption}>
        {children}
      </Scrubber>
      <View style={styles.controls}>
        <IconButton icon="step-backward" label="Previous frame" onPress={() => step(-1)} />
        <Press
          haptic
          aria-label={playing ? 'Pause' : 'Play'}
          onPress={playing ? playback.pause : playback.play}
          style={styles.play}
        >
          <Icon name={playing ? 'pause' : 'play'} size={30} colour="ink" />
        </Press>
        <IconButton icon="step-forward" label="Next frame" onPress={() => step(1)} />
        <View style={styles.speed}>
          <Slider
            label="Speed"
            value={speed}
            valueText={`${speed} times`}
            min={0.25}
            max={2}
            step={0.25}
            colour="secondary"
            onChange={playback.speed.set}
            style={styles.slider}
          />
          <Text variant="label" tabular aria-hidden style={styles.speedText}>
            {speed}×
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  play: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.text,
  },
  speed: {
    flexGrow: 1,
    flexBasis: 2 * size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
  },
  slider: { flex: 1, minWidth: size.touch },
  speedText: { minWidth: size.touch, textAlign: 'right' },
});
