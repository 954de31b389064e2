import type { ExpressionResult, Figure, RestLevel } from '../assessment/results';
import { WITHHELD_WORDS } from '../assessment/wording';
import { SIDES, SIDE_NAMES, type BySide } from '../locations';
import { signedText, type FigureRow } from '../measures/figure';
import type { SiteSummary } from '../measures/ranking';
import { statistic } from '../measures/summary';
import { mapBoth, type Both } from './choices';

interface Unit {
  scale: number;
  decimals: number;
  suffix: string;
}

const PLAIN: Unit = { scale: 1, decimals: 2, suffix: '' };
const PERCENT: Unit = { scale: 100, decimals: 0, suffix: '%' };
const TENTHS: Unit = { ...PLAIN, decimals: 1 };
const WHOLE: Unit = { ...PLAIN, decimals: 0 };

/** A, B and B less A. The change is taken between the figures as shown, so that the row adds up. */
function row(
  label: string,
  figures: Both<Figure>,
  { scale, decimals, suffix } = PLAIN,
  alike = true,
): FigureRow {
  const shown = mapBoth(figures, figure =>
    typeof figure === 'number' ? Number((scale * figure).toFixed(decimals)) : figure,
  );
  const [a, b] = shown;
  const cells = shown.map(figure =>
    typeof figure === 'number'
      ? figure.toFixed(decimals).replace('-', '−') + suffix
      : WITHHELD_WORDS[figure],
  );
  const hasChange = alike && typeof a === 'number' && typeof b === 'number';
  return { label, cells: [...cells, hasChange ? signedText(b - a, decimals) : '–'] };
}

function sideRows(name: string, both: Both<BySide<Figure>>, unit?: Unit): FigureRow[] {
  return SIDES.map(side =>
    row(
      `${SIDE_NAMES[side]} ${name}`,
      mapBoth(both, each => each[side]),
      unit,
    ),
  );
}

export function siteDifferences(both: Both<SiteSummary>): FigureRow[] {
  const figures = (at: number, key: 'max' | 'mean' | 'range'): Both<Figure> =>
    mapBoth(both, each => statistic(each.statistics[at], key));
  if (!both[0].site.pair) {
    return [
      row('Peak', figures(0, 'max')),
      row('Range', figures(0, 'range')),
      row('Mean', figures(0, 'mean')),
    ];
  }
  return [
    row(
      'Balance',
      mapBoth(both, each => each.balance),
    ),
    row(
      'Index',
      mapBoth(both, each => each.symmetryIndex),
    ),
    ...(['max', 'range', 'mean'] as const).flatMap(key =>
      SIDES.map((side, at) =>
        row(`${SIDE_NAMES[side]} ${key === 'max' ? 'peak' : key}`, figures(at, key)),
      ),
    ),
  ];
}

/** How far an expression moved. A ratio never stands without both excursions. */
export function movementDifferences(both: Both<ExpressionResult>): FigureRow[] {
  const [a, b] = both;
  if (a.expression === 'pucker') {
    return [row('Size', [a.size, b.size]), row('Pull to the left', [a.leftPull, b.leftPull])];
  }
  const alike =
    a.ratioOf === b.ratioOf && (a.ratioOf === 'affected' || a.ratioSide === b.ratioSide);
  return [
    ...(a.expression === 'eyeClosure' ? sideRows('reached', [a.reached, b.reached]) : []),
    ...sideRows('excursion', [a.excursion, b.excursion]),
    row('Ratio', [a.ratio, b.ratio], PERCENT, alike),
  ];
}

/** How much later the side that B's ratio is of started than the other. */
function lagRow(both: Both<ExpressionResult>): FigureRow {
  const side = both[1].ratioSide;
  const lags = mapBoth(both, ({ leftLagMs }) =>
    side === 'right' && typeof leftLagMs === 'number' ? -leftLagMs : leftLagMs,
  );
  return row(`${SIDE_NAMES[side]} lag, ms`, lags, WHOLE);
}

/** The movement, then its speed, timing and synkinesis. */
export function expressionDifferences(both: Both<ExpressionResult>): FigureRow[] {
  const [a, b] = both;
  const timing =
    a.expression === 'pucker'
      ? [row('Speed, per s', [a.sizeSpeedPerS, b.sizeSpeedPerS], TENTHS)]
      : [...sideRows('speed, per s', [a.peakSpeedPerS, b.peakSpeedPerS], TENTHS), lagRow(both)];
  return [
    ...movementDifferences(both),
    ...timing,
    row('Synkinesis excess', [a.synkinesis, b.synkinesis]),
  ];
}

export function restDifferences(both: Both<RestLevel[]>): FigureRow[] {
  const levels = new Map(both.flat().map(level => [level.key, level]));
  const missing: BySide<Figure> = { left: 'notMeasured', right: 'notMeasured' };
  return [...levels.values()].flatMap(({ key, label, unit }) =>
    sideRows(
      label.toLowerCase() + (unit ? `, ${unit}` : ''),
      mapBoth(both, own => own.find(level => level.key === key) ?? missing),
      unit ? TENTHS : PLAIN,
    ),
  );
}
