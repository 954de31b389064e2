import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type HostInstance,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DRIVER } from '../../config/motion';
import { palette, space } from '../../config/theme';
import { useCell } from '../../hooks/useCell';
import { useMotionMs } from '../../hooks/useMotionMs';
import { isStrayTap } from '../../utils/doubleTap';
import { layout } from './layout';
import { openOverlays, type OverlayProps } from './Overlay';
import { Pinned } from './Pinned';
import { QuestionDialog } from './QuestionDialog';
import { ToastHost } from './ToastHost';
import { WorkPill } from './WorkPill';

function Layer({
  place,
  onClose,
  covered,
  children,
}: OverlayProps & { covered: boolean }): ReactNode {
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const duration = useMotionMs();
  const [translateY] = useState(() => new Animated.Value(place === 'bottom' ? 320 : space.lg));
  useEffect(
    () => Animated.timing(translateY, { toValue: 0, duration, ...DRIVER }).start(),
    [translateY, duration],
  );

  // The modal only knows of its first layer: later ones take the focus, and hand it back, here.
  const panel = useRef<View>(null);
  const lastFocused = useRef<HostInstance>(null);
  useEffect(() => {
    if (!covered) {
      (lastFocused.current ?? panel.current)?.focus();
    }
  }, [covered]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, covered && styles.covered]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => isStrayTap(nativeEvent) || onClose()}
      />
      <Animated.View
        ref={panel}
        tabIndex={-1}
        onFocus={({ target }) => {
          lastFocused.current = target;
        }}
        style={[styles.panel, styles[place], { paddingTop, transform: [{ translateY }] }]}
        pointerEvents="box-none"
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function Layers(): ReactNode {
  const overlays = [...useCell(openOverlays)];
  const top = overlays.at(-1)?.[1];
  const floating = (
    <Pinned>
      <WorkPill />
      <ToastHost />
    </Pinned>
  );
  return top ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.label}
      onRequestClose={() => top.onClose()}
    >
      <GestureHandlerRootView style={layout.fill}>
        {overlays.map(([id, overlay]) => (
          <Layer key={id} {...overlay} covered={overlay !== top} />
        ))}
        {floating}
      </GestureHandlerRootView>
    </Modal>
  ) : (
    floating
  );
}

/** Draws whatever floats over the screens: sheets, dialogs, the progress pill and toasts. */
export function OverlayHost(): ReactNode {
  return (
    <>
      <QuestionDialog />
      <Layers />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  covered: { display: 'none' },
  panel: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', padding: space.gutter },
});
