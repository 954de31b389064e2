import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../config/theme';
import type { Guide } from '../../services/assessment/guide';
import { layout } from '../ui/layout';
import { LiveBar } from '../ui/LiveBar';

interface Props {
  guide: Guide;
  /** Whether each step is behind us. */
  passed: boolean[];
  at: number;
}

export function StepTrack({ guide, passed, at }: Props): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${at + 1} of ${passed.length}`}
      style={styles.track}
    >
      {passed.map((done, index) => (
        <View key={index} style={layout.fill}>
          {index === at ? (
            <LiveBar
              feed={guide.maskFeed}
              levelOf={guide.stepShare}
              colour="text"
              height={space.xs}
            />
          ) : (
            <View style={[styles.step, done && styles.done]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: space.xs, paddingVertical: space.sm },
  step: { height: space.xs, borderRadius: radius.pill, backgroundColor: palette.track },
  done: { backgroundColor: palette.text },
});
