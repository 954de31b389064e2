import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, size, type Colour } from '../../config/theme';

interface Props {
  label: string;
  value: number;
  /** The value as it is spoken. */
  valueText: string;
  min: number;
  max: number;
  /** Smooth when left out. Keep the number of steps small: the library lists them all. */
  step?: number;
  /** How far an arrow key moves it; one step, or a hundredth, when left out. */
  keyStep?: number;
  colour?: Colour;
  /** Draws nothing and fills its box, to lie over a picture of its value. */
  bare?: boolean;
  onChange(value: number): void;
  onStart?(): void;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault(): void;
}

export function Slider(props: Props): ReactNode {
  const { value, min, max, step, keyStep = step ?? (max - min) / 100, onChange } = props;

  const tint = (colour: Colour): string => (props.bare ? 'transparent' : palette[colour]);

  function onKeyDown(event: KeyEvent): void {
    const target = {
      ArrowLeft: value - keyStep,
      ArrowDown: value - keyStep,
      ArrowRight: value + keyStep,
      ArrowUp: value + keyStep,
      Home: min,
      End: max,
    }[event.nativeEvent.key];
    if (target !== undefined) {
      event.preventDefault();
      props.onStart?.();
      onChange(Math.min(max, Math.max(min, target)));
    }
  }

  return (
    <View style={props.style}>
      <NativeSlider
        {...{ onKeyDown }}
        tabIndex={0}
        tapToSeek
        accessibilityLabel={props.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={props.valueText}
        accessibilityValue={{ text: props.valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        onSlidingStart={props.onStart}
        minimumTrackTintColor={tint(props.colour ?? 'accent')}
        maximumTrackTintColor={tint('track')}
        thumbTintColor={tint('text')}
        style={props.bare ? styles.bare : styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', height: size.touch },
  bare: { flexDirection: 'row', height: '100%' },
});
