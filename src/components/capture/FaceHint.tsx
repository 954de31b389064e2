import type { ReactNode } from 'react';
import { CHANNEL, TRACKED, type Frame } from '../../domain/frame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedValue } from '../../hooks/useFeedValue';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useRestState } from '../../hooks/useRestState';
import { Badge } from '../ui/Badge';

/** A turn disturbs the sides sooner than a nod does. */
const MOST_YAW_DEGREES = 15;
const MOST_PITCH_DEGREES = 20;

function hintFor(frame: Frame): string | null {
  if (!frame[TRACKED]) {
    return 'No face found';
  }
  const turned =
    Math.abs(frame[CHANNEL.headYaw]) > MOST_YAW_DEGREES ||
    Math.abs(frame[CHANNEL.headPitch]) > MOST_PITCH_DEGREES;
  return turned ? 'Turn to face the camera' : null;
}

export function FaceHint(): ReactNode {
  const { feed, status } = useLiveFace();
  const seen = useFeedValue(feed, hintFor);
  // While the resting face is taken, its guide does the advising.
  const rested = (useRestState()?.share ?? 1) === 1;
  const hint = rested && status === 'running' ? seen : null;
  useAnnouncement(hint);
  return (
    hint && <Badge glass role="status" icon="face-recognition" colour="warning" label={hint} />
  );
}
