import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { backgroundOf } from '../../config/mask';
import { DRIVER } from '../../config/motion';
import { useMotionMs } from '../../hooks/useMotionMs';
import type { StageInsets } from '../../types/stage';
import { Icon } from '../ui/Icon';

interface Props {
  backgroundId: string;
  insets: StageInsets;
  shown: boolean;
}

/** Hides the page, in its background's colour, until it has drawn a face. */
export function StageCover({ backgroundId, insets, shown }: Props): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const fadeMs = useMotionMs();
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: shown ? 1 : 0,
      duration: shown ? 0 : fadeMs,
      ...DRIVER,
    }).start();
  }, [opacity, shown, fadeMs]);

  const backgroundColor = backgroundOf(backgroundId).colour;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor }]}>
      <View style={[styles.clear, insets]}>
        <Icon name="face-recognition" size={56} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clear: { position: 'absolute', alignSelf: 'center', justifyContent: 'center', opacity: 0.4 },
});
