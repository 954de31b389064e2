import type { ReactNode } from 'react';
import { View } from 'react-native';
import { timeTicks } from '../../domain/charts/ticks';
import { highestMs, readAt } from '../../domain/charts/timeline';
import { figureText, secondsText } from '../../domain/measures/figure';
import type { Site } from '../../domain/measures/sites';
import type { Span } from '../../domain/measures/trace';
import type { AffectedSide } from '../../types/model/subject';
import { ChartButtons } from './ChartButtons';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { ReadOutSurface } from './ReadOutSurface';
import { LINE_NAMES } from './spoken';
import { SIDE_STROKES } from './strokes';
import { TimelineDrawing } from './TimelineDrawing';
import { useChartView } from './useChartView';
import { useLayers, type Layered } from './useLayers';

interface Props extends Layered {
  site: Site;
  affectedSide?: AffectedSide;
  /** Shown as bars along the top: blinks, or repetitions. */
  marks?: readonly Span[];
  onRead?(tMs: number): void;
}

const Y_TICKS = [0, 0.5, 1].map(at => ({ at, label: String(at) }));

/** A location against time. Its legend reads out one moment, which starts as the peak. */
export function TakeChart({ site, affectedSide, marks, onRead, ...takes }: Props): ReactNode {
  const { layers, durationMs, summary } = useLayers(takes, site.indices);
  const view = useChartView(durationMs, highestMs(layers[layers.length - 1].timeline), onRead);

  const legends = layers.map(({ timeline, prefix, faint }) =>
    readAt(timeline, view.cursorMs).map((figure, line) => {
      const { side } = timeline.traces[line];
      const name = `${prefix}${LINE_NAMES[side]}${side === affectedSide ? ' (affected)' : ''}`;
      const value = typeof figure === 'number' ? figureText(figure) : '–';
      return {
        name,
        value,
        spoken: `${name} ${figureText(figure)}`,
        stroke: { ...SIDE_STROKES[side], faint },
      };
    }),
  );
  const valueText = [secondsText(view.cursorMs), ...legends.flat().map(entry => entry.spoken)].join(
    ', ',
  );

  return (
    <View>
      {legends.map((entries, order) => (
        <Legend key={order} entries={entries} />
      ))}
      <Plot
        summary={`Chart of ${summary}`}
        height={150}
        x={[view.window.startMs, view.window.endMs]}
        y={[0, 1]}
        xTicks={room => timeTicks(view.window, room)}
        yTicks={Y_TICKS}
        renderOverlay={area => <ReadOutSurface area={area} view={view} valueText={valueText} />}
      >
        {area =>
          layers.map(({ timeline, prefix, faint }) => (
            <TimelineDrawing
              key={prefix}
              area={area}
              timeline={timeline}
              marks={marks}
              faint={faint}
            />
          ))
        }
      </Plot>
      <ChartButtons view={view} />
    </View>
  );
}
