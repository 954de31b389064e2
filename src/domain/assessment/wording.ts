import type { AffectedSide } from '../../types/model/subject';
import type { Expression } from '../expressions';
import { PAIR, SIDE_NAMES, otherSide, type BySide, type Side } from '../locations';
import { REASON_WORDS } from '../measures/figure';
import { oneSide } from './reading';
import type { ExpressionResult, Figure, Withheld } from './results';

export const WITHHELD_WORDS: Record<Withheld, string> = {
  ...REASON_WORDS,
  notRecorded: 'not recorded',
  unclearStart: 'start not seen',
  noAffectedSide: 'needs one affected side',
  sideInDoubt: 'check the affected side',
};

export const SHORT_NAMES: Record<Expression, string> = {
  forehead: 'Forehead',
  eyeClosure: 'Eye closure',
  smile: 'Smile',
  snarl: 'Snarl',
  pucker: 'Lip pucker',
};

/** Differences under these are within what the measurement itself can be out by. */
export const LEAST_DIFFERENCE = 0.03;
export const LEAST_LAG_MS = 17;

export function figureText(figure: Figure, decimals = 2): string {
  return typeof figure === 'number' ? figure.toFixed(decimals) : WITHHELD_WORDS[figure];
}

export function percentText(figure: Figure): string {
  return typeof figure === 'number' ? `${Math.round(100 * figure)}%` : WITHHELD_WORDS[figure];
}

export function ratioBasis(affectedSide: AffectedSide): string {
  const side = oneSide(affectedSide);
  return side ? `${SIDE_NAMES[side]} as % of ${otherSide(side)}` : 'Weaker as % of stronger';
}

function sidesText({ left, right }: BySide<Figure>): string {
  return `left ${figureText(left)}, right ${figureText(right)}`;
}

function pullText(leftPull: Figure): string {
  if (typeof leftPull !== 'number') {
    return `pull ${WITHHELD_WORDS[leftPull]}`;
  }
  return Math.abs(leftPull) < LEAST_DIFFERENCE
    ? `pulls aside by under ${LEAST_DIFFERENCE}`
    : `pulls ${leftPull > 0 ? 'left' : 'right'} by ${figureText(Math.abs(leftPull))}`;
}

/** The few words that an expression leads with. */
export function leadText({
  expression,
  withheld,
  reached,
  leftPull,
  ratio,
}: ExpressionResult): string {
  if (withheld) {
    return WITHHELD_WORDS[withheld];
  }
  if (expression === 'eyeClosure') {
    return `reached ${sidesText(reached)}`;
  }
  return expression === 'pucker' ? pullText(leftPull) : percentText(ratio);
}

export function describeRatio({ ratio, ratioSide, ratioOf }: ExpressionResult): string {
  return typeof ratio === 'number'
    ? `The ${ratioOf} ${ratioSide} side moved ${percentText(ratio)} as far as the ${otherSide(ratioSide)}.`
    : `No ratio: ${WITHHELD_WORDS[ratio]}.`;
}

/** Whole sentences, in which a ratio always comes with both excursions. */
export function describeMovement(result: ExpressionResult): string {
  const { expression, withheld, reached, excursion, size, leftPull } = result;
  if (withheld) {
    return `No result: ${WITHHELD_WORDS[withheld]}.`;
  }
  if (expression === 'pucker') {
    return `Size ${figureText(size)}; ${pullText(leftPull)}.`;
  }
  const levels = expression === 'eyeClosure' ? `Level reached: ${sidesText(reached)}. ` : '';
  return `${levels}Excursion: ${sidesText(excursion)}. ${describeRatio(result)}`;
}

export function describeLag({ leftLagMs }: ExpressionResult): string {
  if (typeof leftLagMs !== 'number') {
    return `Onset not compared: ${WITHHELD_WORDS[leftLagMs]}.`;
  }
  const later = leftLagMs > 0 ? 'left' : 'right';
  return Math.abs(leftLagMs) < LEAST_LAG_MS
    ? 'Both sides started within a frame of each other.'
    : `The ${later} side started ${Math.round(Math.abs(leftLagMs))} ms after the ${otherSide(later)}.`;
}

/** Never "no synkinesis": only a few locations are watched, by a tracker that can miss it. */
export function describeSynkinesis({
  synkinesis,
  synkinesisAt,
  ratioSide,
}: ExpressionResult): string {
  if (typeof synkinesis !== 'number' || !synkinesisAt) {
    return `Excess not worked out: ${figureText(synkinesis)}.`;
  }
  return synkinesis < LEAST_DIFFERENCE
    ? `Excess under ${LEAST_DIFFERENCE} in the locations watched.`
    : `Excess of ${figureText(synkinesis)} on the ${ratioSide} (${PAIR[synkinesisAt].label.toLowerCase()}), allowing for how far that side moved.`;
}

export function sideQuestion(affected: Side): string {
  return `The ${affected} side is entered as affected, but it clearly moved more than the ${otherSide(affected)}.`;
}
