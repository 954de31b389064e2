import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { MOVEMENT_NAMES, limitsOf, type Setting } from '../../domain/practice/routine';
import type { Exercise } from '../../types/model/practice';
import { Stepper } from './Stepper';

const SETTINGS: [Setting, label: string, unit: string][] = [
  ['repetitions', 'Times', ''],
  ['holdS', 'Hold for', ' s'],
  ['restS', 'Rest for', ' s'],
  ['targetPercent', 'Target', '%'],
];

interface Props {
  exercise: Exercise;
  onChange(exercise: Exercise): void;
  /** Left out for the first. */
  onEarlier?(): void;
  /** Left out for the only one. */
  onRemove?(): void;
}

export function ExerciseCard({ exercise, onChange, onEarlier, onRemove }: Props): ReactNode {
  const name = MOVEMENT_NAMES[exercise.expression];
  const limits = limitsOf(exercise.expression);
  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      aside={
        <View style={layout.row}>
          {onEarlier && (
            <IconButton bare icon="arrow-up" label={`Do ${name} earlier`} onPress={onEarlier} />
          )}
          {onRemove && <IconButton bare icon="close" label={`Remove ${name}`} onPress={onRemove} />}
        </View>
      }
    >
      {SETTINGS.map(([setting, label, unit]) => (
        <Stepper
          key={setting}
          {...limits[setting]}
          label={label}
          unit={unit}
          value={exercise[setting]}
          onChange={value => onChange({ ...exercise, [setting]: value })}
        />
      ))}
    </Card>
  );
}
