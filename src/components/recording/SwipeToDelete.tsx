import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { DRIVER } from '../../config/motion';
import { palette, radius, space } from '../../config/theme';
import { useMotionMs } from '../../hooks/useMotionMs';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';

const REVEAL = 96;

interface Props {
  /** What the row now shows. A swipe never carries over to something else. */
  itemId: string;
  onDelete(): Promise<unknown>;
  /** A browser ends a swipe with a click, which the row must then ignore. */
  children(swiped: boolean): ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: Props): ReactNode {
  const duration = useMotionMs();
  const [translateX] = useState(() => new Animated.Value(0));
  const [restsAt, setRestsAt] = useState(0);
  const [revealed, setRevealed] = useState(false);

  useLayoutEffect(
    () => () => {
      translateX.setValue(0);
      setRestsAt(0);
      setRevealed(false);
    },
    [itemId, translateX],
  );

  function settle(toValue: number): void {
    setRestsAt(toValue);
    Animated.timing(translateX, { toValue, duration, ...DRIVER }).start(
      ({ finished }) => finished && setRevealed(toValue !== 0),
    );
  }

  const swipe = usePanGesture({
    activeOffsetX: [-space.md, space.md],
    failOffsetY: [-space.md, space.md],
    onActivate: () => setRevealed(true),
    onUpdate: event =>
      translateX.setValue(Math.max(-1.5 * REVEAL, Math.min(0, restsAt + event.translationX))),
    onDeactivate: event => settle(restsAt + event.translationX < -REVEAL / 2 ? -REVEAL : 0),
  });

  return (
    <View>
      {revealed && (
        <Press
          aria-label="Delete"
          onPress={() => onDelete().finally(() => settle(0))}
          style={styles.delete}
        >
          <Icon name="trash-can-outline" />
          <Text variant="tag" maxFontSizeMultiplier={1.6}>
            Delete
          </Text>
        </Press>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children(revealed)}
          {revealed && (
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => settle(0)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  delete: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: REVEAL - space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: palette.errorFill,
  },
});
