import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { MIN_DURATION_MS } from '../../domain/take';
import { useFeedValue } from '../../hooks/useFeedValue';
import { useLiveFace } from '../../hooks/useLiveFace';
import type { Recorder } from '../../services/recording/recorder';

/** Wakes once the recording is long enough to keep. */
export function StopButton({
  recorder,
  onPress,
}: {
  recorder: Recorder;
  onPress(): unknown;
}): ReactNode {
  const longEnough = useFeedValue(
    useLiveFace().feed,
    () => (recorder.facts()?.durationMs ?? 0) >= MIN_DURATION_MS,
    100,
  );
  return (
    <Button
      kind="main"
      icon="stop"
      label="Stop"
      grow={3}
      disabled={!longEnough}
      onPress={onPress}
    />
  );
}
