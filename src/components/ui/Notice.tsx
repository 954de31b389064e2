import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../utils/toast';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const ICONS = {
  success: { name: 'check-circle', colour: 'success' },
  info: { name: 'information-outline', colour: 'secondary' },
  warning: { name: 'alert', colour: 'warning' },
  error: { name: 'alert-circle', colour: 'errorText' },
} as const;

export const ToneIcon = ({ tone }: { tone: Tone }): ReactNode => (
  <Icon {...ICONS[tone]} size={20} />
);

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, children }: Props): ReactNode {
  useAnnouncement(tone === 'error' ? (title ?? message) : null);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[layout.card, styles.notice]}>
      <View style={styles.words}>
        <ToneIcon tone={tone} />
        <View style={layout.fill}>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="small" colour="secondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md },
  words: { flexDirection: 'row', gap: space.sm },
});
