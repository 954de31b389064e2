import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { palette, radius } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

const SECONDS = 3;

export function Countdown({ onDone }: { onDone(): void }): ReactNode {
  const { haptic } = useServices();
  const [left, setLeft] = useState(SECONDS);
  useAnnouncement(String(left));
  const tick = useEffectEvent((remaining: number) => {
    haptic(remaining > 0 ? 'light' : 'firm');
    return remaining > 0 ? setLeft(remaining) : onDone();
  });
  useEffect(() => {
    const timers = Array.from({ length: SECONDS }, (_, remaining) =>
      setTimeout(() => tick(remaining), 1000 * (SECONDS - remaining)),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
  return (
    <View role="alert" style={styles.disc}>
      <Text variant="figure" tabular>
        {left}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.accent,
    backgroundColor: palette.glass,
  },
});
