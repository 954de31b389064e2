import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, palette, space, textGrowth } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useServices } from '../../hooks/useServices';
import { useTextScale } from '../../hooks/useTextScale';
import { Header, type HeaderProps } from './Header';
import { layout } from './layout';
import { Pinned } from './Pinned';

interface Props extends HeaderProps {
  /** Stays under the header: tabs, chips or a search field. */
  pinned?: ReactNode;
  /** Stays at the bottom: the main action. */
  footer?: ReactNode;
  /** False when the child is a `List`, which scrolls by itself. */
  scroll?: boolean;
  /** The content returns to its top when this changes. */
  scrollKey?: string;
  children: ReactNode;
}

/** With less height, as over a small phone's keyboard, the footer scrolls with the content. */
const PINS_FOOTER_FROM_POINTS = 360;

export function Screen({
  pinned,
  footer,
  scroll = true,
  scrollKey,
  children,
  ...header
}: Props): ReactNode {
  const { Gradient } = useServices();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomSpace();
  const [squeezed, setSqueezed] = useState(false);
  const leastHeight = PINS_FOOTER_FROM_POINTS * useTextScale(textGrowth.bar);
  const footerScrolls = scroll && squeezed;
  const footing = footer ? (
    <View style={[layout.column, styles.footer, { paddingBottom: bottom }]}>
      <Pinned>{footer}</Pinned>
    </View>
  ) : null;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <View
        style={layout.fill}
        // A hidden screen has no height.
        onLayout={({ nativeEvent: { layout: box } }) =>
          setSqueezed(box.height > 0 && box.height < leastHeight)
        }
      >
        <View style={layout.column}>
          <Header {...header} />
          <Pinned>{pinned}</Pinned>
        </View>
        {scroll ? (
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.page}
          >
            <View
              style={[layout.column, styles.content, { paddingBottom: footer ? space.md : bottom }]}
            >
              {children}
            </View>
            {footerScrolls && footing}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {!footerScrolls && footing}
      </View>
      {header.leading === 'root' && (
        <Gradient
          colours={gradients.underTabBar}
          direction="down"
          style={[styles.fade, { height: bottom }]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.screen },
  page: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  footer: { gap: space.sm, paddingTop: space.sm },
});
