import { z } from 'zod';
import { EXPRESSIONS } from '../expressions';
import {
  RESTING_CHOICES,
  RESTING_ITEMS,
  RESTING_OPTIONS,
  SCALES,
  SECTIONS,
  type ScaleKey,
  type SectionKey,
} from './form';

const scaleScores = (scale: ScaleKey) =>
  z.record(z.enum(EXPRESSIONS), z.literal(SCALES[scale].map(grade => grade.score)));

/** All 13 items. At rest it is the option that is kept, since several score alike. */
export const sunnybrookScores = z.object({
  restingScores: z.object({
    eye: z.enum(RESTING_CHOICES.eye),
    cheek: z.enum(RESTING_CHOICES.cheek),
    mouth: z.enum(RESTING_CHOICES.mouth),
  }),
  voluntaryScores: scaleScores('voluntary'),
  synkinesisScores: scaleScores('synkinesis'),
});

export type Scores = z.output<typeof sunnybrookScores>;
export type DraftScores = { [Key in keyof Scores]: Partial<Scores[Key]> };

/** Each section's total is weighted. */
export type Totals = Record<`${SectionKey}Total` | 'composite', number>;

/** A section's points in the form's order, undefined where an item is not scored yet. */
export function itemScores(scores: DraftScores, section: SectionKey): (number | undefined)[] {
  if (section !== 'resting') {
    return EXPRESSIONS.map(expression => scores[`${section}Scores`][expression]);
  }
  return RESTING_ITEMS.map(item => {
    const option = scores.restingScores[item];
    return option && RESTING_OPTIONS[option].score;
  });
}

export function unscoredCount(scores: DraftScores, section: SectionKey): number {
  return itemScores(scores, section).filter(score => score === undefined).length;
}

/** Weighted, of the items scored so far. */
export function sectionTotal(scores: DraftScores, section: SectionKey): number {
  const points = itemScores(scores, section).reduce<number>((sum, score = 0) => sum + score, 0);
  return points * SECTIONS[section].weight;
}

/** The composite runs from −15 to 100, and is not clamped. */
export function totalsOf(scores: Scores): Totals {
  const restingTotal = sectionTotal(scores, 'resting');
  const voluntaryTotal = sectionTotal(scores, 'voluntary');
  const synkinesisTotal = sectionTotal(scores, 'synkinesis');
  const composite = voluntaryTotal - restingTotal - synkinesisTotal;
  return { restingTotal, voluntaryTotal, synkinesisTotal, composite };
}

/** "Voluntary 80 − resting 10 − synkinesis 5". */
export function describeSum(scores: DraftScores): string {
  const total = (section: SectionKey): number => sectionTotal(scores, section);
  return `Voluntary ${total('voluntary')} − resting ${total('resting')} − synkinesis ${total('synkinesis')}`;
}

/** With a true minus sign, which cannot be mistaken for a dash. */
export const formatScore = (score: number): string => String(score).replace('-', '−');
