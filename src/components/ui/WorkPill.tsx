import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingShadow, palette, radius, size, space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useCell } from '../../hooks/useCell';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { runningWork } from '../../hooks/useLongWork';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function WorkPill(): ReactNode {
  const work = useCell(runningWork);
  const bottom = useBottomSpace() + size.tabBar + space.md;
  useKeepAwake(work !== null);
  return (
    work && (
      <View style={[layout.row, styles.pill, { bottom }]}>
        <View style={styles.progress}>
          <Text variant="label">{work.label}</Text>
          <ProgressBar label={work.label} share={work.share} />
        </View>
        <IconButton icon="close" label="Cancel" onPress={work.cancel} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    width: 280,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.toast,
    boxShadow: floatingShadow,
  },
  progress: { flex: 1, gap: space.xs },
});
