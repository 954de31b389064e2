import type { ExpressionResult, Figure } from '../../domain/assessment/results';
import {
  LEAST_DIFFERENCE,
  LEAST_LAG_MS,
  figureText,
  leadText,
  percentText,
} from '../../domain/assessment/wording';
import { EXPRESSION_NAMES } from '../../domain/expressions';
import { PAIR, type BySide } from '../../domain/locations';

/** A figure, with a few words under it; or only words, where there is no figure. */
export interface Cell {
  figure?: string;
  words?: string;
  /** In place of both: a line for each side, level with its bar. */
  speeds?: BySide<Figure>;
}

export interface ResultRow {
  name: Cell;
  sides: BySide<number> | Cell;
  /** Ratio, peak speed, onset lag and synkinesis. */
  cells: Cell[];
}

export const bothText = ({ left, right }: BySide<Figure>, decimals?: number): string =>
  typeof left === 'number'
    ? `${figureText(left, decimals)}/${figureText(right, decimals)}`
    : figureText(left);

function cellOf(figure: Figure, measured: (value: number) => Cell): Cell {
  return typeof figure === 'number' ? measured(figure) : { words: figureText(figure) };
}

function barsOf({ left, right }: BySide<Figure>): ResultRow['sides'] {
  return typeof left === 'number' && typeof right === 'number'
    ? { left, right }
    : { words: bothText({ left, right }) };
}

/** Without one affected side there is no excess, so the location that moved most is shown. */
function synkinesisCell({ synkinesis, synkinesisAt, watched }: ExpressionResult): Cell {
  if (synkinesis !== 'noAffectedSide') {
    return cellOf(synkinesis, excess =>
      synkinesisAt && excess >= LEAST_DIFFERENCE
        ? { figure: figureText(excess), words: PAIR[synkinesisAt].label }
        : { words: `under ${LEAST_DIFFERENCE}` },
    );
  }
  const sizes = watched.map(({ excursion }) => Math.max(excursion.left, excursion.right));
  const { pair, excursion } = watched[sizes.indexOf(Math.max(...sizes))];
  return { figure: bothText(excursion), words: PAIR[pair].label };
}

export function resultRows(result: ExpressionResult): ResultRow[] {
  const { expression, withheld, peakSpeedPerS } = result;
  const figure = EXPRESSION_NAMES[expression];
  if (withheld) {
    return [{ name: { figure }, sides: { words: figureText(withheld) }, cells: [] }];
  }
  const pucker = expression === 'pucker';
  const cells = [
    cellOf(result.ratio, ratio => ({
      figure: percentText(ratio),
      words: result.ratioOf === 'weaker' ? `${result.ratioSide} is the smaller` : undefined,
    })),
    pucker
      ? cellOf(result.sizeSpeedPerS, speed => ({ figure: figureText(speed, 1) }))
      : { speeds: peakSpeedPerS },
    cellOf(result.leftLagMs, lagMs =>
      Math.abs(lagMs) < LEAST_LAG_MS
        ? { words: 'within a frame' }
        : {
            figure: `${Math.round(Math.abs(lagMs))} ms`,
            words: `${lagMs > 0 ? 'left' : 'right'} later`,
          },
    ),
    synkinesisCell(result),
  ];
  const sides = pucker
    ? { figure: `Size ${figureText(result.size)}`, words: leadText(result) }
    : barsOf(result.excursion);
  return expression === 'eyeClosure'
    ? [
        { name: { figure, words: 'level reached' }, sides: barsOf(result.reached), cells: [] },
        { name: { words: 'excursion' }, sides, cells },
      ]
    : [{ name: { figure }, sides, cells }];
}
