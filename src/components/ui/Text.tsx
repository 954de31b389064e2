import { type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { palette, typeScale, type Colour } from '../../config/theme';
import { useTextScale } from '../../hooks/useTextScale';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
  centred?: boolean;
  /** For figures that change or line up. */
  tabular?: boolean;
  /** Makes it a heading. A screen's title is the only 1. */
  level?: 1 | 2 | 3;
}

/** Headings grow less than body text, as the systems' own do, but always stay larger. */
function grown({ fontSize, lineHeight }: (typeof typeScale)[Variant], scale: number): TextStyle {
  const base = Math.min(fontSize, typeScale.body.fontSize);
  const points = base * scale + (fontSize - base) / scale;
  return { fontSize: points, lineHeight: Math.round((lineHeight * points) / fontSize) };
}

/** It applies the device's text size itself, so that every platform lays it out alike. */
export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  tabular,
  level,
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props): ReactNode {
  const scale = useTextScale(maxFontSizeMultiplier ?? undefined);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      allowFontScaling={false}
      {...rest}
      style={[
        variants[variant],
        scale > 1 && grown(typeScale[variant], scale),
        { color: palette[colour] },
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
