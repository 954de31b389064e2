import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, space, textGrowth } from '../../config/theme';
import { useNarrow, useTextScale } from '../../hooks/useTextScale';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onClose(): void;
  /** Its buttons. For a yes or no, call `ask` instead. */
  children: ReactNode;
}

const WIDTH_POINTS = 400;

/** A long message scrolls, and every button stays in view. */
export function Dialog({ title, message, onClose, children }: Props): ReactNode {
  const narrow = useNarrow();
  const maxWidth = WIDTH_POINTS * useTextScale(textGrowth.bar);
  return (
    <Overlay label={title} place="centre" onClose={onClose}>
      <View style={[styles.dialog, { maxWidth, padding: narrow ? space.lg : space.xl }]}>
        <ScrollView
          tabIndex={narrow ? 0 : undefined}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.stack}
        >
          <Text variant="heading" level={2} centred>
            {title}
          </Text>
          <Text variant={narrow ? 'small' : 'body'} colour="secondary" centred>
            {message}
          </Text>
        </ScrollView>
        <View style={styles.stack}>{children}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    alignSelf: 'center',
    gap: space.gutter,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  stack: { gap: space.sm },
});
