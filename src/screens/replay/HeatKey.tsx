import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { maskColours } from '../../config/mask';
import { radius, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';

export function HeatKey(): ReactNode {
  const { Gradient } = useServices();
  return (
    <View
      accessible
      role="img"
      aria-label="Heat map: the brighter the colour, the further the skin has moved from rest"
      style={layout.row}
    >
      <Text variant="caption" style={layout.shrink}>
        Near rest
      </Text>
      <Gradient colours={maskColours.heat} direction="right" style={styles.scale} />
      <Text variant="caption" style={layout.shrink}>
        Moved far
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flex: 1, minWidth: space.xxl, height: space.sm, borderRadius: radius.pill },
});
