import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, size, space } from '../../config/theme';
import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { Press } from './Press';
import { Spanning } from './Spanning';
import { Text } from './Text';

interface Props<Value> {
  /** `done` adds a tick. */
  tabs: readonly (Option<Value> & { done?: boolean })[];
  value: Value;
  onChoose(value: Value): void;
}

export function Tabs<Value extends string>({ tabs, value, onChoose }: Props<Value>): ReactNode {
  const ticked = tabs.some(({ done }) => done !== undefined);
  return (
    <Spanning points={ticked ? 320 : 268}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => {
          const chosen = tab.value === value;
          return (
            <Press
              key={tab.value}
              haptic
              role="tab"
              aria-selected={chosen}
              aria-label={tab.done ? `${tab.label}, complete` : tab.label}
              onPress={() => onChoose(tab.value)}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Text variant="label" colour={chosen ? 'text' : 'secondary'}>
                {tab.label}
              </Text>
              {tab.done && <Icon name="check" size={16} colour="success" />}
            </Press>
          );
        })}
      </View>
    </Spanning>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: palette.text },
});
