import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Chip } from './Chip';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  /** An array makes the chips check boxes. */
  value: Value | readonly Value[] | null;
  /** Takes the chip that was pressed. */
  onChoose(value: Value): unknown;
}

export function ChipGroup<Value extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChoose,
}: Props<Value>): ReactNode {
  const many = Array.isArray(value);
  return (
    <View style={styles.group}>
      {!hideLabel && (
        <Text variant="label" colour="secondary">
          {label}
        </Text>
      )}
      <View role={many ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role={many ? 'checkbox' : 'radio'}
            label={option.label}
            chosen={many ? value.includes(option.value) : value === option.value}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
