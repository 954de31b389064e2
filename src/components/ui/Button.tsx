import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, palette, radius, size, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { useNarrow } from '../../hooks/useTextScale';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends Omit<PressProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: 'main' | 'quiet' | 'danger' | 'plain';
  /** Its share of a `ButtonRow`'s spare width. */
  grow?: number;
}

export function Button({ label, icon, kind = 'quiet', grow, style, ...rest }: Props): ReactNode {
  const { Gradient } = useServices();
  const narrow = useNarrow();
  const colour = kind === 'main' ? 'ink' : 'text';
  return (
    <Press
      once
      aria-label={label}
      haptic={kind === 'main'}
      {...rest}
      style={[
        styles.button,
        fills[kind],
        grow !== undefined && [styles.inRow, { flexGrow: grow }],
        style,
      ]}
    >
      {kind === 'main' && (
        <Gradient colours={gradients.action} direction="right" style={StyleSheet.absoluteFill} />
      )}
      {icon && !narrow && <Icon name={icon} size={20} colour={colour} />}
      <Text variant="strong" colour={colour} centred style={styles.label}>
        {label}
      </Text>
    </Press>
  );
}

/** Buttons side by side, each with a `grow`. They wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const fills = StyleSheet.create({
  main: { backgroundColor: palette.accent },
  quiet: { backgroundColor: palette.quiet },
  danger: { backgroundColor: palette.errorFill },
  plain: { minHeight: size.touch },
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  inRow: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
