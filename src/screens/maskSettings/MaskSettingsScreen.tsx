import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Pinned } from '../../components/ui/Pinned';
import { Text } from '../../components/ui/Text';
import { palette, radius, space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import type { ScreenProps } from '../../types/navigation';
import { MaskControls } from './MaskControls';
import { LivePreview, RecordedPreview } from './Previews';

export function MaskSettingsScreen({ route, navigation }: ScreenProps<'MaskSettings'>): ReactNode {
  const insets = { top: useSafeAreaInsets().top + space.sm, bottom: radius.sheet + space.sm };
  const paddingBottom = useBottomSpace();
  return (
    <View style={styles.screen}>
      <View style={styles.picture}>
        {route.params ? (
          <RecordedPreview {...route.params} insets={insets} />
        ) : (
          <LivePreview insets={insets} />
        )}
      </View>
      <View style={styles.sheet}>
        <View style={[layout.column, layout.row, styles.header]}>
          <Pinned>
            <Text variant="heading" level={1} style={layout.fill}>
              Mask settings
            </Text>
          </Pinned>
          <IconButton
            icon="close"
            label="Close"
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        </View>
        <ScrollView contentContainerStyle={[layout.column, layout.stack, { paddingBottom }]}>
          <MaskControls />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.screen },
  picture: { flex: 44, marginBottom: -radius.sheet },
  sheet: {
    flex: 56,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.raised,
  },
  header: { paddingTop: space.md, paddingBottom: space.xs },
});
