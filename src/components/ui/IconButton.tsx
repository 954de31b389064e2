import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, size } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';

interface Props extends Omit<PressProps, 'children'> {
  icon: IconName;
  label: string;
  /** It stands on a picture. */
  glass?: boolean;
  /** No disc behind the icon. */
  bare?: boolean;
  /** Makes it a switch, white when on. */
  on?: boolean;
}

export function IconButton({ icon, label, glass, bare, on, style, ...rest }: Props): ReactNode {
  return (
    <Press
      aria-label={label}
      {...(on !== undefined && { role: 'switch', 'aria-checked': on, haptic: true })}
      {...rest}
      style={[styles.round, !bare && styles.quiet, glass && styles.glass, on && styles.on, style]}
    >
      <Icon name={icon} colour={on ? 'ink' : 'text'} />
    </Press>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quiet: { backgroundColor: palette.quiet },
  glass: { backgroundColor: palette.glass },
  on: { backgroundColor: palette.text },
});
