import { useState, type ReactNode } from 'react';
import { ChipGroup } from '../../components/ui/ChipGroup';
import type { Site } from '../../domain/measures/sites';
import { Blinks } from './Blinks';
import { Gaze } from './Gaze';
import type { PanelProps } from './panel';
import { Repetitions } from './Repetitions';

const MEASURES = { Blinks, Gaze, Repetitions };
type Measure = keyof typeof MEASURES;
const OPTIONS = (Object.keys(MEASURES) as Measure[]).map(name => ({ value: name, label: name }));

function measureFor({ key, pair }: Site): Measure {
  if (key === 'eyeBlink') {
    return 'Blinks';
  }
  return pair?.kind === 'gaze' ? 'Gaze' : 'Repetitions';
}

export function Neurology(props: PanelProps): ReactNode {
  const [measure, setMeasure] = useState(measureFor(props.site));
  const Shown = MEASURES[measure];
  return (
    <>
      <ChipGroup<Measure>
        hideLabel
        label="Measure"
        options={OPTIONS}
        value={measure}
        onChoose={setMeasure}
      />
      <Shown {...props} />
    </>
  );
}
