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

/** A line with more points than this is drawn finer, or its peaks would run together. */
const CROWDED_FROM = 900;

export function strokeStyle({
  colour,
  dashes,
  faint,
}: Stroke): Record<string, string | number | undefined> {
  return {
    stroke: colour,
    strokeDasharray: dashes,
    strokeWidth: faint ? 4 : 2,
    strokeOpacity: faint ? 0.45 : 1,
    strokeLinejoin: 'round',
  };
}

/** One line, inside an `Svg`. */
export function Curve({ area, points, stroke }: Props): ReactNode {
  // Round caps make a dot of a lone frame between two gaps, but also close up the dashes.
  const isBreak = (at: number): boolean => typeof points[at]?.y !== 'number';
  const hasLoneFrame = points.some((_, at) => isBreak(at - 1) && isBreak(at + 1));
  const data = {
    ...strokeStyle(stroke),
    ...(points.length > CROWDED_FROM && !stroke.faint && { strokeWidth: 1.25 }),
    strokeLinecap: hasLoneFrame ? 'round' : 'butt',
  };
  return (
    points.length > 1 && <VictoryLine standalone={false} {...area} data={points} style={{ data }} />
  );
}
