import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import type { StageInsets } from '../../types/stage';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface Props {
  insets: StageInsets;
  onRetry(): void;
}

export function StageFailure({ insets, onRetry }: Props): ReactNode {
  return (
    <ScrollView style={[StyleSheet.absoluteFill, insets]} contentContainerStyle={styles.content}>
      <Text variant="strong" centred role="alert">
        The mask cannot be drawn
      </Text>
      <Chip label="Try again" icon="refresh" onPress={onRetry} />
      <Text variant="small" colour="secondary" centred>
        3D graphics did not start on this device. Recording and analysis still work.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
});
