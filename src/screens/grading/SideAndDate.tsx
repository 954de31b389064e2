import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '../../components/ui/DateField';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { layout } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { SIDES, SIDE_NAMES, otherSide } from '../../domain/locations';
import type { AffectedSide } from '../../types/model/subject';
import type { GradingControl } from './useGradingForm';

const OPTIONS = SIDES.map(value => ({ value, label: SIDE_NAMES[value] }));

export function SideAndDate({
  control,
  affectedSide,
}: {
  control: GradingControl;
  affectedSide: AffectedSide;
}): ReactNode {
  const { field: side, fieldState } = useController({ control, name: 'gradedSide' });
  const { field: date } = useController({ control, name: 'gradedAt' });
  return (
    <>
      <Card>
        <View style={layout.spread}>
          <Text variant="label" colour="secondary">
            Side graded
          </Text>
          <ChipGroup
            hideLabel
            label="Side graded (the subject’s own)"
            options={OPTIONS}
            value={side.value}
            onChoose={side.onChange}
          />
        </View>
        {fieldState.error && (
          <Text role="alert" variant="small" colour="errorText">
            {fieldState.error.message}
          </Text>
        )}
        <DateField label="Date" value={date.value} onChange={date.onChange} />
      </Card>
      {side.value && otherSide(side.value) === affectedSide && (
        <Notice
          tone="warning"
          message={`You are grading the ${side.value} side, but the ${affectedSide} is entered as affected.`}
        />
      )}
    </>
  );
}
