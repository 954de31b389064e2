import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../../config/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { layout } from './layout';

const Gap = (): ReactNode => <View style={styles.gap} />;

/** A long list, for a `Screen` or `Sheet` with `scroll={false}`. */
export function List<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  const paddingBottom = useBottomSpace();
  return (
    <FlatList
      // With no row to take the focus, a keyboard could not scroll it.
      tabIndex={props.data?.length ? undefined : 0}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      maxToRenderPerBatch={6}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.md },
  gap: { height: space.sm },
});
