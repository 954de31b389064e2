import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/services';

export function CssGradient({
  colours,
  stops,
  direction,
  style,
  children,
}: GradientProps): ReactNode {
  const steps = colours.map((colour, at) => (stops ? `${colour} ${100 * stops[at]}%` : colour));
  const backgroundImage = `linear-gradient(to ${direction === 'down' ? 'bottom' : 'right'}, ${steps})`;
  return <View style={[style, { backgroundImage } as ViewStyle]}>{children}</View>;
}
