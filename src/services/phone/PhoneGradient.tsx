import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../services';

const START = { x: 0, y: 0 };
const ENDS = { right: { x: 1, y: 0 }, down: { x: 0, y: 1 } };

/** The library's view predates Fabric, where it misplaces padded children, so it only paints. */
export function PhoneGradient(props: GradientProps): ReactElement {
  const { colours, stops, direction, style, children } = props;
  return (
    <View style={[style, styles.clip]}>
      <LinearGradient
        colors={[...colours]}
        locations={stops && [...stops]}
        start={START}
        end={ENDS[direction]}
        style={[StyleSheet.absoluteFill, styles.paint]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  paint: { pointerEvents: 'none' },
});
