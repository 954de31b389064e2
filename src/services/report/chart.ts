import { spacedOut } from '../../domain/charts/ticks';
import {
  dateRange,
  linesByTracker,
  widened,
  type Range,
  type TrendSeries,
} from '../../domain/charts/trend';
import type { Side } from '../../domain/locations';
import { datesOf, eventsNear } from '../../domain/progress/trends';
import { formatScore } from '../../domain/sunnybrook/scores';
import type { SubjectEvent } from '../../types/model/event';
import { formatDate } from '../../utils/format';
import { SMALL } from './blocks';
import type { Box, Pen } from './pen';

interface Chart {
  title: string;
  series: TrendSeries[];
  domain: Range;
  /** All of the subject's, in the order that numbers them. */
  events?: SubjectEvent[];
  /** Writes the value above each point whose date is written. */
  valued?: boolean;
}

const TICK = { ...SMALL, size: 6 };
const DATE_WIDTH = 44;
const markerRadius = (label: string): number => Math.max(4.5, 2 + 1.4 * label.length);

/** Left is solid with filled points, and right is dashed with hollow ones. */
export function drawTrace(pen: Pen, points: [number, number][], side?: Side): void {
  const ink = side ?? 'accent';
  const radius = points.length > 12 ? 0.9 : 1.8;
  pen.line(points, { ink, weight: 1.1, dashes: side === 'right' ? [3, 2] : undefined });
  points.forEach(([x, y]) => pen.disc(x, y, radius, side === 'right' ? 'paper' : ink, ink));
}

export function drawChart(
  pen: Pen,
  box: Box,
  { title, series, domain, events = [], valued }: Chart,
): void {
  const dates = datesOf(series).sort((a, b) => a - b);
  const near = eventsNear(events, dates);
  const headroom = (near.length > 0 ? 28 : 16) + (valued ? 10 : 2);
  const plot = {
    x: box.x + 16,
    y: box.y + headroom,
    width: box.width - 16,
    height: box.height - headroom - 11,
  };
  pen.text(title, box.x, box.y + 9, { size: 7.5, bold: true });
  if (dates.length === 0) {
    pen.text('No figures', box.x, plot.y + 3, SMALL);
    return;
  }
  const [from, to] = dateRange([...dates, ...near.map(event => event.happenedAt)]);
  const [low, high] = widened(
    domain,
    series.flatMap(({ points }) => points.map(({ value }) => value)),
  );
  const xOf = (at: number): number => plot.x + (plot.width * (at - from)) / (to - from);
  const yOf = (value: number): number => plot.y + (plot.height * (high - value)) / (high - low);

  for (const level of [domain[0], (domain[0] + domain[1]) / 2, domain[1]]) {
    pen.rule(plot.x, plot.x + plot.width, yOf(level));
    pen.text(formatScore(level), plot.x - 3, yOf(level) + 2, { ...TICK, align: 'right' });
  }
  for (const at of spacedOut(dates, ((to - from) * (DATE_WIDTH + 10)) / plot.width)) {
    const x = Math.min(xOf(at), plot.x + plot.width - pen.widthOf(formatDate(at), TICK) / 2);
    pen.text(formatDate(at), x, box.y + box.height - 2, { ...TICK, align: 'centre' });
    const point = valued && series[0].points.find(each => each.at === at);
    if (point) {
      pen.text(formatScore(point.value), xOf(at), yOf(point.value) - 5, {
        size: 7,
        bold: true,
        align: 'centre',
      });
    }
  }
  const numbered = spacedOut(
    near.map(event => xOf(event.happenedAt)),
    2 * markerRadius(`${events.length}–${events.length}`) + 1,
  );
  for (const event of near) {
    const x = xOf(event.happenedAt);
    pen.line(
      [
        [x, box.y + 19],
        [x, plot.y + plot.height],
      ],
      { ink: 'soft', dashes: [1, 2] },
    );
  }
  // Events too close to be told apart share the nearest marker.
  const markerOf = (at: number): number =>
    numbered.reduce((best, x) => (Math.abs(x - xOf(at)) < Math.abs(best - xOf(at)) ? x : best));
  for (const x of numbered) {
    const numbers = near
      .filter(event => markerOf(event.happenedAt) === x)
      .map(event => events.indexOf(event) + 1);
    const label = [...new Set([numbers[0], numbers.at(-1)])].join('–');
    pen.disc(x, box.y + 18, markerRadius(label), 'paper', 'soft');
    pen.text(label, x, box.y + 20, { size: 5.5, bold: true, align: 'centre' });
  }
  for (const { points, side } of series) {
    linesByTracker(points).forEach(line =>
      drawTrace(
        pen,
        line.map(({ at, value }) => [xOf(at), yOf(value)]),
        side,
      ),
    );
  }
}
