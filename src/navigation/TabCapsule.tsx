import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/ui/Icon';
import { Press } from '../components/ui/Press';
import { Text } from '../components/ui/Text';
import { DRIVER } from '../config/motion';
import { floatingShadow, palette, radius, size, space } from '../config/theme';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useMotionMs } from '../hooks/useMotionMs';
import { TextLimit } from '../hooks/useTextScale';

const PRELOAD_AFTER_MS = 400;
/** As far as three labels fit across the capsule. */
const LABEL_GROWTH = 1.2;

const ICONS: Record<string, IconName> = {
  Live: 'face-recognition',
  Subjects: 'account-multiple',
  Recordings: 'waveform',
};

function Tab({
  name,
  chosen,
  onPress,
}: {
  name: string;
  chosen: boolean;
  onPress(): void;
}): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const motionMs = useMotionMs();
  const colour = chosen ? 'text' : 'secondary';

  function press(): void {
    if (motionMs) {
      scale.setValue(0.85);
      Animated.spring(scale, { toValue: 1, speed: 24, bounciness: 10, ...DRIVER }).start();
    }
    onPress();
  }

  return (
    <Press
      haptic
      role="tab"
      aria-label={name}
      aria-selected={chosen}
      onPress={press}
      style={styles.tab}
    >
      <Animated.View style={[styles.face, { transform: [{ scale }] }]}>
        <TextLimit value={LABEL_GROWTH}>
          <Icon name={ICONS[name]} size={24} colour={colour} />
          <Text variant={chosen ? 'tag' : 'caption'} colour={colour}>
            {name}
          </Text>
        </TextLimit>
      </Animated.View>
    </Press>
  );
}

export function TabCapsule({ state, navigation }: BottomTabBarProps): ReactNode {
  useEffect(() => {
    // The lists are made ready once Live has drawn, so that neither the launch nor a tap waits.
    const timer = setTimeout(
      () => ['Subjects', 'Recordings'].forEach(name => navigation.preload(name)),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);
  return (
    <View role="tablist" style={[styles.capsule, { bottom: useBottomSpace() }]}>
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          name={name}
          chosen={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    width: 264,
    height: size.tabBar,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.capsule,
    boxShadow: floatingShadow,
  },
  tab: { flex: 1, justifyContent: 'center' },
  face: { alignItems: 'center', gap: 2 },
});
