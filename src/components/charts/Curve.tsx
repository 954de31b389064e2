import type { ReactNode } from 'react';
import { VictoryLine } from 'victory-native';
import type { Point } from '../../domain/charts/thinning';
import type { Area } from './area';
import type { Stroke } from './strokes';

interface Props {
  area: Area;
  points: Point[];
  stroke: Stroke;
}

export function strokeStyle({
  colour,
  dashes,
  faint,
}: Stroke): Record<string, string | number | undefined> {
  return {
    stroke: colour,
    strokeDasharray: dashes,
    strokeWidth: faint ? 5 : 2,
    strokeOpacity: faint ? 0.45 : 1,
    strokeLinejoin: 'round',
    // A round cap also makes a dot of a lone frame between two gaps.
    strokeLinecap: faint ? 'butt' : 'round',
  };
}

/** One line, inside an `Svg`. */
export function Curve({ area, points, stroke }: Props): ReactNode {
  return (
    points.length > 1 && (
      <VictoryLine
        standalone={false}
        {...area}
        data={points}
        style={{ data: strokeStyle(stroke) }}
      />
    )
  );
}
