import type { ReactNode } from 'react';
import { useFeedValue } from '../../hooks/useFeedValue';
import { useLiveFace } from '../../hooks/useLiveFace';
import type { Recorder } from '../../services/recording/recorder';
import { countOf, formatDuration } from '../../utils/format';
import { Badge } from '../ui/Badge';

/** The elapsed time and frame count, while the recorder is recording. */
export function RecordingPill({ recorder }: { recorder: Recorder }): ReactNode {
  const label = useFeedValue(useLiveFace().feed, () => {
    const facts = recorder.facts();
    return (
      facts &&
      `${formatDuration(facts.durationMs - (facts.durationMs % 1000))} · ${countOf(facts.frameCount, 'frame')}`
    );
  });
  return label && <Badge glass role="timer" icon="record" colour="errorText" label={label} />;
}
