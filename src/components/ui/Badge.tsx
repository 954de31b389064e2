import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, space, type Colour } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props extends ViewProps {
  label: string;
  icon?: IconName;
  /** Of the icon if there is one, and else of the words. */
  colour?: Colour;
  /** It stands on a picture. */
  glass?: boolean;
}

export function Badge({ label, icon, colour, glass, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[styles.badge, glass && styles.glass, style]}>
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <Text variant="label" tabular colour={icon ? 'text' : colour} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: palette.quiet,
  },
  glass: { backgroundColor: palette.glass },
});
