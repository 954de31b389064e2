import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { areaOf } from './area';
import { Sized } from './Sized';
import { TimelineDrawing } from './TimelineDrawing';
import { useLayers, type Layered } from './useLayers';

interface Props extends Layered {
  /** A site's location indices. */
  indices: readonly number[];
  height?: number;
}

/** A whole take in small, without axes. It fills its parent's width. */
export function Sparkline({ indices, height = 40, ...takes }: Props): ReactNode {
  const { layers, durationMs, summary } = useLayers(takes, indices);
  return (
    <Sized accessible role="img" aria-label={summary} style={{ height }}>
      {width => (
        <Svg width={width} height={height}>
          {layers.map(({ prefix, ...layer }) => (
            <TimelineDrawing
              key={prefix}
              {...layer}
              area={areaOf(width, height, [0, durationMs], [0, 1], 2)}
              maxPoints={400}
            />
          ))}
        </Svg>
      )}
    </Sized>
  );
}
