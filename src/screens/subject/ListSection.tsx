import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';

export function ListSection({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <View style={layout.spread}>
        <Text variant="label" colour="secondary" level={2}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.xs } });
