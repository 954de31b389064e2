import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';

const MEANINGS = {
  'Movement balance':
    'is the smaller side’s movement as a share of the larger’s, counted only while the face moves: 1 is equal, and 0 is one side still.',
  'Symmetry index':
    'is how alike the two sides’ values are, from 0 to 1, averaged over every tracked frame, so time spent at rest changes it.',
  Chart:
    'values run from 0 to the tracker’s fullest movement, 1. A grey band is a gap in tracking.',
  Blinks:
    'are marked along the top of the chart. Partial blinks count, and closures held for over 0.65 seconds do not. Duration is the time spent beyond half depth.',
  'Depth as the other blinks':
    'shows how far an eye closes even when it moves too little to count.',
  'Gaze range':
    'is the furthest that each eye was held from straight ahead, towards the subject’s own left and right. Blinks and stray frames are left out.',
  Repetitions:
    'are marked along the top of the chart. Size is the peak above rest, speed is the fastest rise, and change is from the first to the last.',
};

export function Explanations({ terms }: { terms: (keyof typeof MEANINGS)[] }): ReactNode {
  return (
    <Card title="About these figures">
      {terms.map(term => (
        <Text key={term} variant="small" colour="secondary">
          <Text variant="label">{term}</Text> {MEANINGS[term]}
        </Text>
      ))}
      <Text variant="small" colour="secondary">
        Healthy faces vary widely. These are measurements, not a diagnosis: only the Sunnybrook
        grading is a validated instrument.
      </Text>
    </Card>
  );
}
