import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../config/theme';
import { layout } from './layout';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A switch whose whole row is its touch area. */
export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <Press
      haptic
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" colour="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, gap: space.md },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: palette.track },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.text },
});
