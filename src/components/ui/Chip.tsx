import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends Omit<PressProps, 'children'> {
  label: string;
  chosen?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  /** Stands after the label. */
  icon?: IconName;
  /** No fill of its own until it is chosen. */
  bare?: boolean;
}

export function Chip({
  label,
  chosen = false,
  role = 'button',
  icon,
  bare,
  ...rest
}: Props): ReactNode {
  const colour = chosen ? 'ink' : 'text';
  return (
    <Press
      haptic
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      {...rest}
      style={styles.area}
    >
      <View style={[styles.pill, !bare && styles.quiet, chosen && styles.chosen]}>
        <Text variant="label" colour={colour} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} colour={colour} />}
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  pill: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  quiet: { backgroundColor: palette.quiet },
  chosen: { backgroundColor: palette.text },
  label: { flexShrink: 1 },
});
