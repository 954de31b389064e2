import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../config/theme';
import { useNarrow, useTextScale } from '../../hooks/useTextScale';
import { messageOf } from '../../utils/errors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Whatever was thrown, in small print for someone who asks for help. */
  cause?: unknown;
  /** Buttons that lead to the next step. */
  children?: ReactNode;
}

const LINE_POINTS = 296;

export function EmptyState({ icon, title, message, cause, children }: Props): ReactNode {
  const narrow = useNarrow();
  const maxWidth = LINE_POINTS * useTextScale();
  return (
    <View style={[styles.empty, { maxWidth }]}>
      {!narrow && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} colour="accent" />
        </View>
      )}
      <Text variant="header" centred>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" colour="secondary" centred>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
      {cause !== undefined && (
        <Text selectable variant="caption" colour="secondary" centred style={styles.cause}>
          Details: {messageOf(cause)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  disc: {
    alignSelf: 'center',
    marginBottom: space.sm,
    padding: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  cause: { marginTop: space.md },
  actions: { gap: space.sm, marginTop: space.md },
});
