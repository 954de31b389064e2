import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that lead to the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} colour="accent" />
      </View>
      <Text variant="header" centred maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" colour="secondary" centred>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  disc: {
    alignSelf: 'center',
    marginBottom: space.sm,
    padding: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  actions: { gap: space.sm, marginTop: space.md },
});
