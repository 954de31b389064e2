import { differenceInDays } from 'date-fns/differenceInDays';
import { format as formatTime } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { spacedOut, type Tick } from '../../domain/charts/ticks';
import {
  dateRange,
  inDateOrder,
  linesByTracker,
  widened,
  type Range,
  type TrendSeries,
} from '../../domain/charts/trend';
import { Text } from '../ui/Text';
import { xIn, yIn } from './area';
import { Curve } from './Curve';
import { EventKey, EventMarkers, type TrendEvent } from './EventMarkers';
import { Legend } from './Legend';
import { Marker } from './Marker';
import { Plot } from './Plot';
import { describeSeries } from './spoken';
import { seriesStroke } from './strokes';

interface Props {
  label: string;
  series: readonly TrendSeries[];
  /** It widens to hold any value outside it. */
  domain: Range;
  events?: readonly TrendEvent[];
  format?(value: number): string;
  /** Shows the shape alone, for someone who would rather not see numbers. */
  hideValues?: boolean;
  /** The axis spans these too, so that charts above each other line up when one lacks a point. */
  dates?: readonly number[];
  /** For a chart that stands under another with the same events and trackers. */
  hideNotes?: boolean;
}

const shortNumber = (value: number): string => String(Number(value.toFixed(2)));

/** Labels as many of the visits' own dates as fit, then events that stand clear of every visit. */
function dateTicks(visits: number[], events: number[], [from, to]: Range, room: number): Tick[] {
  const pattern = differenceInDays(to, from) < 365 ? 'd MMM' : 'MMM ’yy';
  const least = (to - from) / room;
  const clear = events.filter(at => visits.every(visit => Math.abs(visit - at) >= least));
  const kept = spacedOut(
    [...visits, ...clear].sort((a, b) => a - b),
    least,
  );
  return kept.map((at, order) => ({
    at,
    label: formatTime(at, order > 0 && isSameDay(at, kept[order - 1]) ? 'HH:mm' : pattern),
  }));
}

/** Series against real dates, with numbered events. */
export function TrendChart({
  label,
  series,
  domain,
  events = [],
  format = shortNumber,
  hideValues,
  dates = [],
  hideNotes,
}: Props): ReactNode {
  const points = inDateOrder(series.flatMap(each => each.points));
  if (points.length === 0) {
    return null;
  }
  const drawn = series.map((each, order) => ({ ...each, stroke: seriesStroke(each.side, order) }));
  const numbered = inDateOrder(events);
  const visitDates = [...dates, ...points.map(({ at }) => at)];
  const eventDates = numbered.map(({ at }) => at);
  const x = dateRange([...visitDates, ...eventDates]);
  const y = widened(
    domain,
    points.map(point => point.value),
  );
  const levels = hideValues ? [] : [y[0], domain[0], (domain[0] + domain[1]) / 2, domain[1], y[1]];
  return (
    <View style={styles.chart}>
      {series.length > 1 && <Legend entries={drawn} />}
      <Plot
        summary={
          hideValues
            ? label
            : [`${label}.`, ...series.map(each => describeSeries(each, format))].join(' ')
        }
        height={116}
        x={x}
        y={y}
        xTicks={room => dateTicks(visitDates, eventDates, x, room)}
        yTicks={spacedOut(levels, (y[1] - y[0]) / 7).map(at => ({ at, label: format(at) }))}
      >
        {area => (
          <>
            <EventMarkers area={area} events={numbered} />
            {drawn.map(({ name, stroke, points: own }) => (
              <Fragment key={name}>
                {linesByTracker(own).map((line, order) => (
                  <Curve
                    key={order}
                    area={area}
                    stroke={stroke}
                    points={line.map(({ at, value }) => ({ x: at, y: value }))}
                  />
                ))}
                {own.map(({ at, value }, order) => (
                  <Marker key={order} x={xIn(area, at)} y={yIn(area, value)} stroke={stroke} />
                ))}
              </Fragment>
            ))}
          </>
        )}
      </Plot>
      {!hideNotes && events.length > 0 && <EventKey events={numbered} />}
      {!hideNotes && linesByTracker(points).length > 1 && (
        <Text variant="caption" colour="secondary">
          Points from different trackers are not joined: their figures cannot be compared.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs } });
