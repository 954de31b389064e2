import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, palette, space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useServices } from '../../hooks/useServices';
import { layout } from './layout';
import { Pinned } from './Pinned';

/** How much of a picture the controls cover. */
export interface PictureInsets {
  top: number;
  bottom: number;
}

interface Props {
  picture(insets: PictureInsets): ReactNode;
  /** A `Header` with `glass`, and whatever stands under it. */
  top: ReactNode;
  /** Floats on the clear part of the picture, and never moves it. */
  middle?: ReactNode;
  /** The controls scroll rather than leave less of the picture clear. */
  minClearHeight?: number;
  /** The controls, on a dark fade. */
  children: ReactNode;
  /** Stays under the controls when they scroll: the main action. */
  footer?: ReactNode;
}

const FADE_HEIGHT = 72;

export function PictureScreen({
  picture,
  top,
  middle,
  minClearHeight = 56,
  children,
  footer,
}: Props): ReactNode {
  const { Gradient } = useServices();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomSpace();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  return (
    <Pinned>
      <View style={styles.screen}>
        <View style={StyleSheet.absoluteFill}>
          {picture({ top: topHeight, bottom: bottomHeight })}
        </View>
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.seeThrough]}>
          <View
            style={[layout.seeThrough, { paddingTop }]}
            onLayout={event => setTopHeight(event.nativeEvent.layout.height)}
          >
            <Gradient
              colours={gradients.fadeOut}
              direction="down"
              style={[styles.fade, styles.topFade]}
            />
            <View style={[layout.column, layout.seeThrough]}>{top}</View>
          </View>
          <View
            style={[layout.column, layout.seeThrough, styles.middle, { minHeight: minClearHeight }]}
          >
            {middle}
          </View>
          <View
            style={[layout.shrink, { paddingBottom }]}
            onLayout={event => setBottomHeight(event.nativeEvent.layout.height)}
          >
            <Gradient
              colours={gradients.fadeIn}
              stops={[0, FADE_HEIGHT / (FADE_HEIGHT + bottomHeight), 1]}
              direction="down"
              style={[styles.fade, styles.bottomFade]}
            />
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[layout.column, layout.stack]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[layout.column, styles.footer]}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.screen },
  middle: {
    flex: 1,
    zIndex: 1,
    gap: space.sm,
    paddingVertical: space.sm,
    justifyContent: 'flex-end',
  },
  footer: { paddingTop: space.md },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { top: 0, bottom: -space.xxl },
  bottomFade: { top: -FADE_HEIGHT, bottom: 0 },
});
