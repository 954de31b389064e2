import type { AffectedSide } from '../../types/model/subject';
import { EXPRESSIONS, type Expression } from '../expressions';
import { otherSide, type BySide, type Side } from '../locations';
import { ALIKE_FROM, numberOf } from '../measures/figure';
import { MIN_MOVEMENT } from '../measures/symmetry';
import type { TrackerProfile } from '../take';
import { withheldMeasures } from './measureExpression';
import { isCoupled } from './movements';
import type { AssessmentReading, ExpressionMeasures, ExpressionResult, Figure } from './results';

export const oneSide = (affected: AffectedSide): Side | null =>
  affected === 'left' || affected === 'right' ? affected : null;

export function movementRatio(moved: number, otherMoved: number, coupled: boolean): Figure {
  if (otherMoved < MIN_MOVEMENT) {
    return 'tooLittleMovement';
  }
  const ratio = moved / otherMoved;
  // Above 1 too, a clear difference is still shown.
  return coupled && Math.min(ratio, 1 / ratio) >= ALIKE_FROM ? 'coupled' : ratio;
}

/** A healthy smile narrows the eye in proportion, so only what passes that proportion counts. */
export function excessOf(watched: number, otherWatched: number, ratio: Figure): number {
  return Math.max(0, watched - otherWatched * (numberOf(ratio) ?? 1));
}

function ratioFor(
  measures: ExpressionMeasures,
  side: Side,
  tracker: TrackerProfile | null,
): Figure {
  const moved = measures.excursion[side];
  const otherMoved = measures.excursion[otherSide(side)];
  if (typeof moved !== 'number' || typeof otherMoved !== 'number') {
    return typeof moved === 'number' ? otherMoved : moved;
  }
  return movementRatio(moved, otherMoved, !!tracker && isCoupled(measures.expression, tracker));
}

export function readExpression(
  measures: ExpressionMeasures,
  affectedSide: AffectedSide,
  tracker: TrackerProfile | null,
): ExpressionResult {
  const affected = oneSide(affectedSide);
  const ratioSide =
    affected ?? (measures.excursion.left < measures.excursion.right ? 'left' : 'right');
  const ratio = ratioFor(measures, ratioSide, tracker);
  const excesses = measures.watched.map(({ excursion }) =>
    excessOf(excursion[ratioSide], excursion[otherSide(ratioSide)], ratio),
  );
  const watched = measures.watched.map((each, at) => {
    return { ...each, excess: affected ? excesses[at] : ('noAffectedSide' as const) };
  });
  const largest = watched[excesses.indexOf(Math.max(...excesses))];
  return {
    ...measures,
    ratio,
    ratioSide,
    leftLagMs: ratio === 'coupled' ? ratio : measures.leftLagMs,
    ratioOf: affected ? 'affected' : 'weaker',
    watched,
    synkinesis: largest?.excess ?? measures.withheld ?? 'notMeasured',
    synkinesisAt: affected && largest ? largest.pair : null,
  };
}

/** A narrow eye has less far to go, so the eyes are compared by the level that they reach. */
function strengths({ expression, reached, excursion }: ExpressionMeasures): BySide<number>[] {
  const { left, right } = expression === 'eyeClosure' ? reached : excursion;
  const known = typeof left === 'number' && typeof right === 'number';
  return known && Math.max(left, right) >= MIN_MOVEMENT ? [{ left, right }] : [];
}

/** Stronger over all the expressions, or twice as strong in one and clearly weaker in none. */
function isClearlyStronger(side: Side, all: ExpressionMeasures[]): boolean {
  const other = otherSide(side);
  const pairs = all.flatMap(strengths);
  const total = (of: Side): number => pairs.reduce((sum, pair) => sum + pair[of], 0);
  return (
    total(other) < ALIKE_FROM * total(side) ||
    (pairs.some(pair => pair[other] < pair[side] / 2) &&
      pairs.every(pair => pair[side] >= ALIKE_FROM * pair[other]))
  );
}

function heldInDoubt(result: ExpressionResult): ExpressionResult {
  const doubt = (figure: Figure): Figure => (typeof figure === 'number' ? 'sideInDoubt' : figure);
  return {
    ...result,
    ratio: doubt(result.excursion[result.ratioSide]),
    watched: result.watched.map(each => ({ ...each, excess: doubt(each.excess) })),
    synkinesis: doubt(result.synkinesis),
    synkinesisAt: null,
  };
}

export function readExpressions(
  recorded: ExpressionMeasures[],
  affectedSide: AffectedSide,
  tracker: TrackerProfile | null,
  confirmedSide: Side | null = null,
): Omit<AssessmentReading, 'rest'> {
  const affected = oneSide(affectedSide);
  const sideInDoubt =
    !!affected && affected !== confirmedSide && isClearlyStronger(affected, recorded);
  const entries = EXPRESSIONS.map(expression => {
    const measures =
      recorded.find(each => each.expression === expression) ??
      withheldMeasures(expression, 'notRecorded');
    const result = readExpression(measures, affectedSide, tracker);
    return [expression, sideInDoubt ? heldInDoubt(result) : result];
  });
  return {
    sideInDoubt,
    expressions: Object.fromEntries(entries) as Record<Expression, ExpressionResult>,
  };
}
