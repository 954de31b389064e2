import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, palette, radius, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const { Gradient } = useServices();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Gradient
        colours={gradients.action}
        direction="right"
        style={[styles.track, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: palette.track },
});
