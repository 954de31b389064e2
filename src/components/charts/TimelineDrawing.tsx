import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { palette } from '../../config/theme';
import { spansIn, thinTrace } from '../../domain/charts/thinning';
import type { Timeline } from '../../domain/charts/timeline';
import type { Span } from '../../domain/measures/trace';
import { xIn, type Area } from './area';
import { Curve } from './Curve';
import { SIDE_STROKES } from './strokes';

interface Props {
  area: Area;
  timeline: Timeline;
  /** Shown as bars along the top. */
  marks?: readonly Span[];
  faint?: boolean;
  maxPoints?: number;
}

const MARK_HEIGHT = 4;
const MIN_BAND_WIDTH = 1.5;

function Drawing({
  area,
  timeline: { gaps, traces },
  marks = [],
  faint,
  maxPoints,
}: Props): ReactNode {
  const { height, padding, domain } = area;
  const window = { startMs: domain.x[0], endMs: domain.x[1] };

  function bands(spans: readonly Span[], top: number, bottom: number, fill: string): ReactNode {
    const outlines = spansIn(spans, window).map(({ startMs, endMs }) => {
      const left = xIn(area, startMs);
      const right = Math.max(xIn(area, endMs), left + MIN_BAND_WIDTH);
      return `M${left.toFixed(1)} ${top}V${bottom}H${right.toFixed(1)}V${top}Z`;
    });
    return outlines.length > 0 && <Path d={outlines.join('')} fill={fill} />;
  }

  return (
    <>
      {bands(gaps, padding.top, height - padding.bottom, palette.quiet)}
      {bands(marks, 0, MARK_HEIGHT, palette.text)}
      {traces.map(trace => (
        <Curve
          key={trace.side}
          area={area}
          points={thinTrace(trace, gaps, window, maxPoints)}
          stroke={{ ...SIDE_STROKES[trace.side], faint }}
        />
      ))}
    </>
  );
}

/** A take's lines and gaps, inside an `Svg`. Moving a read-out over it does not draw it again. */
export const TimelineDrawing = memo(
  Drawing,
  (before, after) =>
    before.timeline === after.timeline &&
    before.marks === after.marks &&
    before.faint === after.faint &&
    JSON.stringify(before.area) === JSON.stringify(after.area),
);
