import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { palette, radius, size, space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useTextScale } from '../../hooks/useTextScale';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Pinned } from './Pinned';
import { Text } from './Text';

interface Props {
  title: string;
  visible?: boolean;
  onClose(): void;
  /** Stays at the bottom: the main action. */
  footer?: ReactNode;
  /** False when the child is a `List`; the sheet is then tall. */
  scroll?: boolean;
  children: ReactNode;
}

const LIST_HEIGHT_POINTS = 560;

function Panel({ title, onClose, footer, scroll = true, children }: Props): ReactNode {
  const paddingBottom = useBottomSpace();
  const height = LIST_HEIGHT_POINTS * useTextScale();
  const pullDown = usePanGesture({
    activeOffsetY: space.md,
    onDeactivate: event => event.translationY > size.touch && onClose(),
  });
  return (
    <View style={[styles.sheet, scroll ? { paddingBottom } : { height }]}>
      <GestureDetector gesture={pullDown}>
        <View style={layout.column}>
          <View style={styles.handle} />
          <View style={layout.row}>
            <Pinned>
              <Text variant="heading" level={2} numberOfLines={3} style={layout.fill}>
                {title}
              </Text>
            </Pinned>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[layout.column, styles.footer]}>
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
    </View>
  );
}

export function Sheet({ visible = true, ...props }: Props): ReactNode {
  return (
    visible && (
      <Overlay label={props.title} place="bottom" onClose={props.onClose}>
        <Panel {...props} />
      </Overlay>
    )
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.raised,
  },

  handle: {
    width: 40,
    height: space.xs,
    marginVertical: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  content: { gap: space.md, paddingVertical: space.md },
  footer: { gap: space.sm, paddingTop: space.sm },
});
