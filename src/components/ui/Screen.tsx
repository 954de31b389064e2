import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, palette, space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useServices } from '../../hooks/useServices';
import { Header, type HeaderProps } from './Header';
import { layout } from './layout';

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
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <View style={layout.column}>
        <Header {...header} />
        {pinned}
      </View>
      {scroll ? (
        <ScrollView
          key={scrollKey}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            layout.column,
            styles.content,
            { paddingBottom: footer ? space.md : bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[layout.column, styles.footer, { paddingBottom: bottom }]}>{footer}</View>
      ) : null}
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
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  footer: { gap: space.sm, paddingTop: space.sm },
});
