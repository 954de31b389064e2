import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, radius, space } from '../../config/theme';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onClose(): void;
  /** Its buttons. For a yes or no, call `ask` instead. */
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: Props): ReactNode {
  return (
    <Overlay label={title} place="centre" onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" level={2} centred maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        <Text colour="secondary" centred style={styles.message}>
          {message}
        </Text>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  content: { gap: space.sm, padding: space.xl },
  message: { marginBottom: space.md },
});
