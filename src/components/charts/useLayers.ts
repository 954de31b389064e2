import { useMemo } from 'react';
import { timelineOf, type Timeline } from '../../domain/charts/timeline';
import { LETTERS } from '../../domain/comparison/choices';
import { LOCATIONS } from '../../domain/locations';
import type { Take } from '../../domain/take';
import { describeTimeline } from './spoken';

export interface Layered {
  take: Take;
  /** Drawn faintly behind. It is then called A, and `take` B. */
  behind?: Take;
}

interface Layers {
  /** From the back. */
  layers: { timeline: Timeline; prefix: string; faint: boolean }[];
  durationMs: number;
  summary: string;
}

export function useLayers({ take, behind }: Layered, indices: readonly number[]): Layers {
  return useMemo(() => {
    const layers = (behind ? [behind, take] : [take]).map((each, order, all) => ({
      timeline: timelineOf(each, indices),
      prefix: behind ? `${LETTERS[order]}: ` : '',
      faint: order < all.length - 1,
    }));
    const described = layers.map(({ prefix, timeline }) => prefix + describeTimeline(timeline));
    return {
      layers,
      durationMs: Math.max(1, ...layers.map(({ timeline }) => timeline.durationMs)),
      summary: `${LOCATIONS[indices[0]].label}. ${described.join(' ')}`,
    };
  }, [take, behind, indices]);
}
