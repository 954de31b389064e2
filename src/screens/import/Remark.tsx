import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { ToneIcon } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { Tone } from '../../utils/toast';

/** A notice without a card of its own, for use inside one. */
export function Remark({ tone, message }: { tone: Tone; message: string }): ReactNode {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[layout.row, { alignItems: 'flex-start' }]}
    >
      <ToneIcon tone={tone} />
      <Text variant="small" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}
