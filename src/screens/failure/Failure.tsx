import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/ui/EmptyState';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { space, textGrowth } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';

interface Props {
  title: string;
  message: string;
  cause: unknown;
  children: ReactNode;
}

export function Failure({ title, message, cause, children }: Props): ReactNode {
  const paddingBottom = useBottomSpace();
  return (
    <SafeAreaView edges={['top']} style={layout.fill}>
      <ScrollView contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}>
        <Text variant="title" level={1} maxFontSizeMultiplier={textGrowth.bar}>
          Mimetry
        </Text>
        <EmptyState icon="alert-circle-outline" title={title} message={message} cause={cause}>
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: space.lg } });
