import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  RESTING_CHOICES,
  RESTING_ITEMS,
  RESTING_NAMES,
  RESTING_OPTIONS,
} from '../../domain/sunnybrook/form';
import type { Recording } from '../../types/model/recording';
import { ItemCard } from './ItemCard';
import { ReplayButton } from './ReplayButton';
import { ScoreOption } from './ScoreOption';
import { SectionHeading } from './SectionHeading';
import type { GradingControl } from './useGradingForm';

export function RestingSection({
  control,
  recording,
}: {
  control: GradingControl;
  recording?: Recording;
}): ReactNode {
  const { field, formState } = useController({ control, name: 'restingScores' });
  return (
    <>
      <SectionHeading section="resting">
        <ReplayButton label="Replay the face at rest" recording={recording} />
      </SectionHeading>
      {RESTING_ITEMS.map(item => (
        <ItemCard
          key={item}
          name={RESTING_NAMES[item]}
          missed={formState.isSubmitted && !field.value[item]}
        >
          {RESTING_CHOICES[item].map(option => (
            <ScoreOption
              key={option}
              worded
              {...RESTING_OPTIONS[option]}
              chosen={field.value[item] === option}
              onPress={() => field.onChange({ ...field.value, [item]: option })}
            />
          ))}
        </ItemCard>
      ))}
    </>
  );
}
