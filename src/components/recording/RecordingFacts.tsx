import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ENDINGS } from '../../domain/endings';
import type { Take } from '../../domain/take';
import type { Recording } from '../../types/model/recording';
import { countOf } from '../../utils/format';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  recording: Recording;
  /** With it, damage is reported too. */
  take?: Take;
}

/** How far a recording can be trusted: its tracker, rate and gaps, and anything that went wrong. */
export function RecordingFacts({ recording, take }: Props): ReactNode {
  const { tracker, sampleRateHz, frameCount, trackedCount, sidesChecked, status } = recording;
  const lostCount = frameCount - (take?.frameCount ?? frameCount);
  const ending = ENDINGS[status];
  const facts = [
    tracker.name,
    `${sampleRateHz} Hz`,
    countOf(frameCount, 'frame'),
    `${Math.floor((100 * trackedCount) / frameCount)}% tracked`,
    ...(sidesChecked ? [] : ['sides unchecked']),
  ];
  return (
    <View style={layout.stack}>
      {lostCount > 0 && (
        <Notice
          tone="warning"
          message={`Part of this recording is damaged: ${countOf(lostCount, 'frame')} could not be read. The rest is whole.`}
        />
      )}
      {ending && <Notice message={ending} />}
      <Text variant="caption" colour="secondary" centred>
        {facts.join(' · ')}
      </Text>
    </View>
  );
}
