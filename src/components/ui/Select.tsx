import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, size, space } from '../../config/theme';
import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { layout } from './layout';
import { Press } from './Press';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChoose(value: Value): void;
  /** Stands in place of the card with the chosen label. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const IS_WHEEL = Platform.OS === 'ios';

/** The system's picker behind our own face. On iOS it is a wheel, which gets a sheet. */
export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChoose,
  children,
  style,
}: Props<Value>): ReactNode {
  const [active, setActive] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;
  const face = (
    <View aria-hidden style={[layout.row, styles.face, !children && [layout.card, styles.card]]}>
      {children ?? (
        <Text variant="strong" style={layout.fill}>
          {chosen}
        </Text>
      )}
      <Icon name="chevron-down" size={20} />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_, index) => onChoose(options[index].value)}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      itemStyle={styles.item}
      style={!IS_WHEEL && [StyleSheet.absoluteFill, styles.item, styles.unseen]}
    >
      {options.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  return IS_WHEEL ? (
    <Press aria-label={label} aria-valuetext={chosen} onPress={() => setActive(true)} style={style}>
      {face}
      <Sheet title={label} visible={active} onClose={() => setActive(false)}>
        {picker}
      </Sheet>
    </Press>
  ) : (
    <View style={[style, active && styles.focused]}>
      {face}
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: size.touch, paddingVertical: space.xs },
  card: { minHeight: size.field, paddingHorizontal: space.lg, paddingVertical: space.sm },
  item: { color: palette.text, backgroundColor: palette.raised },
  unseen: { width: '100%', height: '100%', opacity: 0 },
  focused: {
    borderRadius: radius.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineOffset: 2,
    outlineColor: palette.secondary,
  },
});
