import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { EXPRESSIONS, type Expression } from '../../domain/expressions';
import { SCALES, STANDARD_EXPRESSIONS, type ScaleKey } from '../../domain/sunnybrook/form';
import type { Recording } from '../../types/model/recording';
import { ItemCard } from './ItemCard';
import { ReplayButton } from './ReplayButton';
import { ScoreOption } from './ScoreOption';
import { SectionHeading } from './SectionHeading';
import type { GradingControl } from './useGradingForm';

interface Props {
  control: GradingControl;
  scale: ScaleKey;
  recordingOf(expression: Expression): Recording | undefined;
}

/** The two scales run opposite ways, so an unscored item names its ends. */
const ENDS: Record<ScaleKey, string> = {
  voluntary: 'From 1, no movement, to 5, complete',
  synkinesis: 'From 0, none, to 3, severe',
};

export function ScaleSection({ control, scale, recordingOf }: Props): ReactNode {
  const { field, formState } = useController({ control, name: `${scale}Scores` });
  return (
    <>
      <SectionHeading section={scale} />
      {EXPRESSIONS.map(expression => {
        const { name, muscles } = STANDARD_EXPRESSIONS[expression];
        const chosen = SCALES[scale].find(({ score }) => score === field.value[expression]);
        return (
          <ItemCard
            key={expression}
            name={name}
            caption={chosen ? `${chosen.label} · ${chosen.detail}` : ENDS[scale]}
            missed={formState.isSubmitted && !chosen}
            aside={
              <View style={layout.row}>
                <Text variant="caption" colour="secondary">
                  {muscles}
                </Text>
                <ReplayButton label={`Replay ${name}`} recording={recordingOf(expression)} />
              </View>
            }
          >
            {SCALES[scale].map(({ score, label }) => (
              <ScoreOption
                key={score}
                score={score}
                label={label}
                chosen={score === chosen?.score}
                onPress={() => field.onChange({ ...field.value, [expression]: score })}
              />
            ))}
          </ItemCard>
        );
      })}
    </>
  );
}
