import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../config/theme';
import { layout } from './layout';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
}

export function Card({ title, aside, style, children, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[layout.card, styles.card, style]}>
      {title !== undefined && (
        <View style={layout.spread}>
          <Text variant="strong" level={2} style={layout.shrink}>
            {title}
          </Text>
          <View style={styles.aside}>{aside}</View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { maxWidth: '100%', marginLeft: 'auto' },
  card: { padding: space.lg, gap: space.sm },
});
