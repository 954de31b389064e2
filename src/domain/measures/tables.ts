import { SIDES, type BySide } from '../locations';
import type { EyeBlinks } from './blinks';
import {
  figureText,
  secondsText,
  signedText,
  type Figure,
  type FigureRow,
  type Reason,
} from './figure';
import type { GazeRange } from './gaze';
import type { Repetitions } from './repetitions';
import { median } from './statistics';
import type { LocationSummary } from './summary';

type Line<Key> = [label: string, key: Key, format?: (value: number) => string];

const whole =
  (unit: string) =>
  (value: number): string =>
    `${Math.round(value)}${unit}`;
const perSecond = (value: number): string => `${value.toFixed(1)}/s`;
const percentChange = (share: number): string => `${signedText(100 * share, 0)}%`;

function rowsOf<Key extends string>(
  columns: (Record<NoInfer<Key>, Figure> | Reason)[],
  lines: Line<Key>[],
): FigureRow[] {
  return lines.map(([label, key, format]) => ({
    label,
    cells: columns.map(column =>
      figureText(typeof column === 'string' ? column : column[key], format),
    ),
  }));
}

export function statisticRows(statistics: LocationSummary[]): FigureRow[] {
  return rowsOf(statistics, [
    ['Minimum', 'min'],
    ['Maximum', 'max'],
    ['Mean', 'mean'],
    ['Range', 'range'],
    ['Peak time', 'peakTMs', secondsText],
  ]);
}

export function blinkRows(blinks: BySide<EyeBlinks>): FigureRow[] {
  return rowsOf(
    SIDES.map(side => blinks[side]),
    [
      ['Count', 'count', String],
      ['Per minute', 'ratePerMin', rate => rate.toFixed(1)],
      ['Median depth', 'medianDepth'],
      ['Median duration', 'medianDurationMs', whole(' ms')],
      ['Depth as the other blinks', 'depthDuringOther'],
    ],
  );
}

export function gazeRows(gaze: BySide<GazeRange>): FigureRow[] {
  return rowsOf(
    SIDES.map(side => gaze[side]),
    [
      ['Up', 'up', whole('°')],
      ['Down', 'down', whole('°')],
      ['To the left', 'left', whole('°')],
      ['To the right', 'right', whole('°')],
    ],
  );
}

/** There must be at least one repetition. */
export function repetitionRows(sides: Repetitions[]): FigureRow[] {
  const columns = sides.map(({ each, ...changes }) => ({
    ...changes,
    size: median(each.map(one => one.size)),
    speed: median(each.map(one => one.peakSpeedPerS)),
  }));
  return rowsOf(columns, [
    ['Median size', 'size'],
    ['Median speed', 'speed', perSecond],
    ['Size change', 'sizeChange', percentChange],
    ['Speed change', 'speedChange', percentChange],
  ]);
}

export function eachRepetitionRows(sides: Repetitions[]): FigureRow[] {
  return sides[0].each.map(({ startMs }, order) => ({
    label: `${order + 1} · ${secondsText(startMs)}`,
    cells: sides.map(
      ({ each }) => `${figureText(each[order].size)}\n${perSecond(each[order].peakSpeedPerS)}`,
    ),
  }));
}
