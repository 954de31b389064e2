import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import { useShortScreen } from '../../hooks/useShortScreen';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A root screen has no button, and a large title at the left. */
  leading?: 'back' | 'close' | 'root';
  actions?: ReactNode;
  /** It stands on a picture. */
  glass?: boolean;
}

export function Header({
  title,
  subtitle,
  leading = 'back',
  actions,
  glass,
}: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const root = leading === 'root';
  const cramped = useShortScreen() && glass;
  return (
    <View style={[layout.row, styles.header]}>
      {!root && (
        <IconButton
          glass={glass}
          icon={leading === 'back' ? 'chevron-left' : 'close'}
          label={leading === 'back' ? 'Back' : 'Close'}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      <View style={root ? styles.rootTitle : layout.fill}>
        <Text
          variant={root ? 'title' : 'header'}
          level={1}
          centred={!root}
          numberOfLines={2}
          maxFontSizeMultiplier={root || cramped ? 1.1 : 1.4}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            colour={glass ? 'text' : 'secondary'}
            centred
            numberOfLines={cramped ? 1 : 2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[layout.row, styles.actions, root && layout.shrink]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: space.xs },
  // One word, which must not break: the actions give way instead.
  rootTitle: { flexGrow: 1 },
  actions: { minWidth: size.touch, maxWidth: '58%', justifyContent: 'flex-end' },
});
