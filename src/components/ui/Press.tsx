import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../hooks/useServices';
import { isStrayTap } from '../../utils/doubleTap';
import { toast } from '../../utils/toast';

export interface PressProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While its promise is pending, more taps are ignored. A failure is shown as a toast. */
  onPress(): unknown;
  haptic?: boolean;
  /** A double tap on it counts as one. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Press({ onPress, haptic, once, style, ...rest }: PressProps): ReactNode {
  const services = useServices();
  const pending = useRef(false);

  async function press({ nativeEvent }: GestureResponderEvent): Promise<void> {
    if (pending.current || isStrayTap(nativeEvent, once ? undefined : pending)) {
      return;
    }
    pending.current = true;
    try {
      if (haptic) {
        services.haptic('light');
      }
      await onPress();
    } catch (cause) {
      toast.error(cause);
    } finally {
      pending.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
