import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { palette, radius, space } from '../../config/theme';

export function RepetitionDots({ counted, total }: { counted: number; total: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${counted} of ${total} done`} style={styles.counter}>
      <Text variant="strong" tabular>
        {counted} of {total}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: total }, (_, at) => (
          <View key={at} style={[styles.dot, at < counted && styles.done]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  dots: {
    maxWidth: 5 * space.sm + 4 * space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  done: { backgroundColor: palette.accent },
});
