import { useMemo, type ReactNode } from 'react';
import { MaskView } from '../../components/mask/MaskView';
import { frameAt, indexAtTime } from '../../domain/take';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useTake } from '../../hooks/useTake';
import type { FrameFeed } from '../../services/tracking/faceTracker';
import type { StageInsets } from '../../types/stage';

/** With no tracking there are no frames, and the mask rests. */
export function LivePreview({ insets }: { insets: StageInsets }): ReactNode {
  return <MaskView feed={useLiveFace().feed} facing="mirror" insets={insets} />;
}

interface RecordedProps {
  recordingId: string;
  atMs: number;
  insets: StageInsets;
}

/** One moment of a recording. The camera stays off. */
export function RecordedPreview({ recordingId, atMs, insets }: RecordedProps): ReactNode {
  const take = useTake(recordingId).data?.take;
  const feed = useMemo<FrameFeed>(
    () => ({
      subscribe(listener) {
        if (take) {
          listener(frameAt(take, indexAtTime(take, atMs)), atMs);
        }
        return () => {};
      },
    }),
    [take, atMs],
  );
  return <MaskView feed={feed} facing="viewer" insets={insets} />;
}
