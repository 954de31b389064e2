import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends Omit<ViewProps, 'children'> {
  children(width: number): ReactNode;
}

/** Draws its children once its width is known. They do not affect its size. */
export function Sized({ children, ...rest }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View {...rest} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && <View style={StyleSheet.absoluteFill}>{children(width)}</View>}
    </View>
  );
}
