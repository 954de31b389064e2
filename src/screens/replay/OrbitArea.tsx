import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { layout } from '../../components/ui/layout';
import { space } from '../../config/theme';
import { FRONT_VIEW, orbitBy, type Orbit } from '../../domain/orbit';
import type { Cell } from '../../utils/cell';

const DEGREES_PER_POINT = 0.45;

/** Drag to orbit, pinch to zoom, tap twice to reset. */
export function OrbitArea({
  orbit,
  children,
}: {
  orbit: Cell<Orbit>;
  children: ReactNode;
}): ReactNode {
  const move = (change: Partial<Orbit>): void => orbit.set(orbitBy(orbit.get(), change));
  const drag = usePanGesture({
    // The face follows the finger, so the viewpoint goes the other way.
    onUpdate: ({ changeX, changeY }) =>
      move({ yawDegrees: -changeX * DEGREES_PER_POINT, pitchDegrees: changeY * DEGREES_PER_POINT }),
  });
  const pinch = usePinchGesture({ onUpdate: ({ scaleChange }) => move({ zoom: scaleChange }) });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: space.gutter,
    onActivate: () => orbit.set(FRONT_VIEW),
  });
  return (
    <GestureDetector gesture={useSimultaneousGestures(drag, pinch, doubleTap)}>
      <View collapsable={false} style={layout.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}
