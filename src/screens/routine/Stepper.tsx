import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import type { Limits } from '../../domain/practice/routine';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props extends Limits {
  label: string;
  unit: string;
  value: number;
  onChange(value: number): void;
}

/** Buttons, which are easier than a slider for an unsteady hand. */
export function Stepper({ label, unit, value, min, max, step, onChange }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  useAnnouncement(pressed ? `${value}${unit}` : null);

  function change(by: number): void {
    setPressed(true);
    onChange(value + by);
  }

  return (
    <View style={layout.spread}>
      <Text colour="secondary">{label}</Text>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={`${label}: less`}
          disabled={value <= min}
          onPress={() => change(-step)}
        />
        <Text variant="strong" tabular centred role="status" style={styles.value}>
          {value}
          {unit}
        </Text>
        <IconButton
          icon="plus"
          label={`${label}: more`}
          disabled={value >= max}
          onPress={() => change(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  value: { minWidth: 56, paddingHorizontal: space.sm },
});
