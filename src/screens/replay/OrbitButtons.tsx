import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { orbitBy, type Orbit } from '../../domain/orbit';
import type { Cell } from '../../utils/cell';

const MOVES: { label: string; icon: IconName; change: Partial<Orbit> }[] = [
  { label: 'Show more of the left side', icon: 'arrow-left', change: { yawDegrees: 30 } },
  { label: 'Show more of the right side', icon: 'arrow-right', change: { yawDegrees: -30 } },
  { label: 'Tilt up', icon: 'arrow-up', change: { pitchDegrees: -15 } },
  { label: 'Tilt down', icon: 'arrow-down', change: { pitchDegrees: 15 } },
  { label: 'Zoom out', icon: 'magnify-minus-outline', change: { zoom: 0.8 } },
  { label: 'Zoom in', icon: 'magnify-plus-outline', change: { zoom: 1.25 } },
];

/** A button for everything that dragging and pinching do. */
export function OrbitButtons({ orbit }: { orbit: Cell<Orbit> }): ReactNode {
  return (
    <View style={styles.row}>
      {MOVES.map(({ change, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          onPress={() => orbit.set(orbitBy(orbit.get(), change))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
