import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../../config/theme';
import { Text } from '../ui/Text';

/** Large enough to read at arm's length. They grow only so far, to leave the mask in view. */
export function CueWords({ call, detail }: { call: string; detail: string }): ReactNode {
  const roomy = useWindowDimensions().width >= 360;
  return (
    <View role="status" aria-live="polite" style={styles.words}>
      <Text variant={roomy ? 'figure' : 'title'} level={2} centred>
        {call}
      </Text>
      <Text centred>{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
