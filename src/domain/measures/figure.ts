import type { PairKey } from '../locations';
import type { TrackerProfile } from '../take';

/** Why a measure cannot be taken. */
export type Reason = 'notMeasured' | 'tooLittleMovement' | 'notApplicable' | 'faceLost' | 'coupled';

/** A measure, or the reason that there is none. */
export type Figure = number | Reason;

export const REASON_WORDS: Record<Reason, string> = {
  notMeasured: 'not measured',
  tooLittleMovement: 'too little movement',
  notApplicable: 'not applicable',
  faceLost: 'face not tracked',
  coupled: 'this tracker cannot tell the sides apart',
};

/** From this share of the other side's movement up, a side is not called the weaker. */
export const ALIKE_FROM = 0.8;

export function numberOf(figure: number | string): number | null {
  return typeof figure === 'number' ? figure : null;
}

/** "0.41" by default, or the reason in words. */
export function figureText(
  figure: Figure,
  format: (value: number) => string = value => value.toFixed(2),
): string {
  return typeof figure === 'number' ? format(figure) : REASON_WORDS[figure];
}

/** True when a balance or ratio this even may be the tracker's doing rather than the face's. */
export function readsCoupled(tracker: TrackerProfile, pair: PairKey, evenness: Figure): boolean {
  return typeof evenness === 'number' && evenness >= ALIKE_FROM && tracker.coupled.includes(pair);
}

export const secondsText = (tMs: number): string => `${(tMs / 1000).toFixed(2)} s`;

/** "+0.12", "−0.12", or "0.00" for a change too small to show. */
export function signedText(change: number, decimals = 2): string {
  const size = Math.abs(change).toFixed(decimals);
  return Number(size) === 0 ? size : `${change > 0 ? '+' : '−'}${size}`;
}

/** A line of a table, as it is read. */
export interface FigureRow {
  label: string;
  cells: string[];
}
