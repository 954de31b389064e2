import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import { useNarrow } from '../../hooks/useTextScale';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends Omit<PressProps, 'children'> {
  title: string;
  /** A word beside the title. */
  tag?: string;
  subtitle?: string;
  icon?: IconName;
  /** A few characters at the far end. */
  value?: string;
  /** Ends the row; a chevron when left out. */
  endIcon?: IconName | null;
  /** A second control, beside the row's own touch area. */
  action?: ReactNode;
}

/** A card that can be tapped, in a list or a sheet of options. */
export function Row({
  title,
  tag,
  subtitle,
  icon,
  value,
  action,
  endIcon = action ? null : 'chevron-right',
  style,
  ...rest
}: Props): ReactNode {
  const narrow = useNarrow();
  const valueText = value !== undefined && (
    <Text variant="small" colour="secondary" tabular>
      {value}
    </Text>
  );
  return (
    <View style={[layout.card, styles.card, style]}>
      <Press {...rest} style={[styles.area, action ? styles.beforeAction : null]}>
        {icon && !narrow && <Icon name={icon} />}
        <View style={layout.fill}>
          <View style={styles.titles}>
            <Text variant="strong" style={layout.shrink}>
              {title}
            </Text>
            {tag !== undefined && (
              <Text variant="tag" colour="accent">
                {tag}
              </Text>
            )}
          </View>
          {subtitle !== undefined && (
            <Text variant="small" colour="secondary">
              {narrow ? subtitle.replaceAll(' · ', '\n') : subtitle}
            </Text>
          )}
          {narrow && valueText}
        </View>
        {!narrow && valueText}
        {endIcon && <Icon name={endIcon} colour={rest['aria-checked'] ? 'text' : 'secondary'} />}
      </Press>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  area: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 14,
  },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  beforeAction: { paddingRight: 0 },
});
