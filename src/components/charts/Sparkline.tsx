import { useMemo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { timelineOf } from '../../domain/charts/timeline';
import { LOCATIONS } from '../../domain/locations';
import type { Take } from '../../domain/take';
import { areaOf } from './area';
import { Sized } from './Sized';
import { describeTimeline } from './spoken';
import { TimelineDrawing } from './TimelineDrawing';

interface Props {
  take: Take;
  /** A site's location indices. */
  indices: readonly number[];
  height?: number;
}

/** A whole take in small, without axes. It fills its parent's width. */
export function Sparkline({ take, indices, height = 40 }: Props): ReactNode {
  const timeline = useMemo(() => timelineOf(take, indices), [take, indices]);
  const summary = useMemo(() => describeTimeline(timeline), [timeline]);
  return (
    <Sized
      accessible
      role="img"
      aria-label={`${LOCATIONS[indices[0]].label}. ${summary}`}
      style={{ height }}
    >
      {width => (
        <Svg width={width} height={height}>
          <TimelineDrawing
            area={areaOf(width, height, [0, Math.max(1, timeline.durationMs)], [0, 1], 2)}
            timeline={timeline}
            maxPoints={400}
          />
        </Svg>
      )}
    </Sized>
  );
}
