import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Spanning } from './Spanning';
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

const TITLE_POINTS = 296;
const SUBTITLE_POINTS = 256;

export function Header({
  title,
  subtitle,
  leading = 'back',
  actions,
  glass,
}: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const root = leading === 'root';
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
        <Spanning points={TITLE_POINTS}>
          <Text variant={root ? 'title' : 'header'} level={1} centred={!root} numberOfLines={2}>
            {title}
          </Text>
        </Spanning>
        {subtitle !== undefined && (
          <Spanning points={SUBTITLE_POINTS}>
            <Text variant="caption" colour={glass ? 'text' : 'secondary'} centred numberOfLines={2}>
              {subtitle}
            </Text>
          </Spanning>
        )}
      </View>
      <View style={[layout.row, styles.actions, root && layout.shrink]}>
        <Spanning points={TITLE_POINTS}>{actions}</Spanning>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: space.xs },
  // One word, which must not break: the actions give way instead.
  rootTitle: { flexGrow: 1 },
  actions: { minWidth: size.touch, maxWidth: '58%', justifyContent: 'flex-end' },
});
