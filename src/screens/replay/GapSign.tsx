import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { Badge } from '../../components/ui/Badge';
import { TRACKED } from '../../domain/frame';
import { findGaps } from '../../domain/measures/gaps';
import { trackedFrames } from '../../domain/measures/trace';
import { frameAt, indexAtTime, type Take } from '../../domain/take';
import type { Playback } from '../../services/stage/playback';

/** Shown wherever the mask is not the face: on untracked frames, and where frames are missing. */
export function GapSign({ playback, take }: { playback: Playback; take: Take }): ReactNode {
  const gaps = useMemo(() => findGaps(trackedFrames(take)), [take]);
  const inGap = useSyncExternalStore(playback.timeMs.subscribe, () => {
    const tMs = playback.timeMs.get();
    const tracked = frameAt(take, indexAtTime(take, tMs))[TRACKED];
    return !tracked || gaps.some(gap => gap.startMs < tMs && tMs < gap.endMs);
  });
  return (
    inGap && (
      <Badge
        glass
        role="status"
        icon="face-recognition"
        colour="warning"
        label="Face not tracked here"
      />
    )
  );
}
