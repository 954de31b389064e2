import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { floatingShadow, palette, radius, size, space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useCell } from '../../hooks/useCell';
import { useLongWork } from '../../hooks/useLongWork';
import { latestToast } from '../../utils/toast';
import { layout } from './layout';
import { ToneIcon } from './Notice';
import { Text } from './Text';

function ToastBody(): ReactNode {
  const latest = useCell(latestToast);
  const { busy } = useLongWork();
  return (
    latest && (
      <View role="status" style={[layout.row, styles.toast, busy && styles.abovePill]}>
        <ToneIcon tone={latest.tone} />
        <Text variant="small" style={layout.shrink}>
          {latest.text}
        </Text>
      </View>
    )
  );
}

const config: ToastConfig = { plain: () => <ToastBody /> };

/** A toast outlives the sheet that it was shown over: the next host shows it for its time left. */
export function ToastHost(): ReactNode {
  const latest = useCell(latestToast);
  const bottomOffset = useBottomSpace() + size.tabBar + space.md;
  useEffect(() => {
    if (latest) {
      AccessibilityInfo.announceForAccessibility(latest.text);
      Toast.show({
        visibilityTime: Math.max(1, latest.until - Date.now()),
        onHide: () => latestToast.get() === latest && latestToast.set(null),
      });
    }
  }, [latest]);
  return (
    <Toast
      config={config}
      type="plain"
      position="bottom"
      bottomOffset={bottomOffset}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  abovePill: { marginBottom: size.tabBar + space.sm },
  toast: {
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.toast,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
});
