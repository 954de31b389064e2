import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { recordingTitle } from '../../components/recording/describe';
import { Card } from '../../components/ui/Card';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { FormField } from '../../components/ui/TextField';
import type { Recording } from '../../types/model/recording';
import { formatDateTime } from '../../utils/format';
import type { GradingControl } from './useGradingForm';

interface Props {
  control: GradingControl;
  recordings: Recording[];
}

const NONE = { value: 'none', label: 'None' };

function Details({ control, recordings }: Props): ReactNode {
  const { field } = useController({ control, name: 'recordingId' });
  const options = recordings.map(recording => ({
    value: recording.id,
    label: `${recordingTitle(recording)} · ${formatDateTime(recording.startedAt)}`,
  }));
  const chosen = options.find(({ value }) => value === field.value) ?? NONE;
  return (
    <Card title="Details">
      {options.length > 0 && (
        <>
          <Text variant="label" colour="secondary">
            Linked recording
          </Text>
          <Select
            label="Linked recording"
            options={[NONE, ...options]}
            value={chosen.value}
            onChoose={id => field.onChange(id === NONE.value ? null : id)}
          />
        </>
      )}
      <FormField
        control={control}
        name="rater"
        label="Rater"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </Card>
  );
}

/** It may list hundreds of recordings, so it is not drawn again with each score. */
export const DetailsCard = memo(Details);
