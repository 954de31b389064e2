import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange(value: number): void;
}

/** A day up to today. The time of day is kept. */
export function DateField({ label, value, onChange }: Props): ReactNode {
  const { DateInput } = useServices();
  return (
    <View style={layout.spread}>
      <Text variant="label" colour="secondary">
        {label}
      </Text>
      <DateInput
        label={label}
        value={new Date(value)}
        latest={new Date()}
        onChange={date => onChange(+date)}
      />
    </View>
  );
}
