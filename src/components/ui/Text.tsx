import { useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { palette, typeScale, type Colour } from '../../config/theme';
import { TextGrowth } from './OnPicture';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
  /** For figures that change or line up. */
  tabular?: boolean;
  /** Makes it a heading. A screen's title is the only 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  tabular,
  level,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={useContext(TextGrowth)}
      {...rest}
      style={[
        variants[variant],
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
