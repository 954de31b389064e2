import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';

interface Props {
  name: string;
  aside?: ReactNode;
  /** What the chosen score means. */
  caption?: string;
  /** Saving was tried while it was unscored. */
  missed: boolean;
  /** Its `ScoreOption`s. */
  children: ReactNode;
}

export function ItemCard({ name, aside, caption, missed, children }: Props): ReactNode {
  const words = missed ? 'Not scored yet' : caption;
  return (
    <Card title={name} aside={aside}>
      <View role="radiogroup" aria-label={name} style={styles.options}>
        {children}
      </View>
      {words !== undefined && (
        <Text variant="caption" colour={missed ? 'errorText' : 'secondary'}>
          {words}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
