import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gradients, palette, radius, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';

/** Text on it takes the colour `ink`. */
export function HeadlineCard({ style, children, ...rest }: ViewProps): ReactNode {
  const { Gradient } = useServices();
  return (
    <View {...rest} style={[styles.card, style]}>
      <Gradient colours={gradients.action} direction="right" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.accent,
  },
});
