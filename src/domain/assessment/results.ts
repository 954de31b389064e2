import type { RestGeometry } from '../../types/model/recording';
import type { Expression } from '../expressions';
import type { BySide, PairKey, Side } from '../locations';
import type { Reason } from '../measures/figure';

/** Why a figure is missing. */
export type Withheld = Reason | 'notRecorded' | 'unclearStart' | 'noAffectedSide' | 'sideInDoubt';

export type Figure = number | Withheld;

interface Watched {
  pair: PairKey;
  excursion: BySide<number>;
}

/** One expression by left and right, whichever is affected. Each is the repetitions' median. */
export interface ExpressionMeasures {
  expression: Expression;
  /** Why nothing at all could be measured. Every figure then gives the same reason. */
  withheld: Withheld | null;
  /** How many repetitions were tracked well enough to measure. */
  repetitions: number;
  /** The moment of the largest movement, in the recording's time. */
  peakMs: number;
  excursion: BySide<Figure>;
  /** The level held. Eye closure leads with it. */
  reached: BySide<Figure>;
  peakSpeedPerS: BySide<Figure>;
  /** Positive when the left side starts later. */
  leftLagMs: Figure;
  /** A pucker's excursion and speed, and its pull towards the left. */
  size: Figure;
  sizeSpeedPerS: Figure;
  leftPull: Figure;
  /** The locations watched for synkinesis that the tracker measures. */
  watched: Watched[];
}

export interface ExpressionResult extends ExpressionMeasures {
  /** Never show it without both excursions. */
  ratio: Figure;
  /** The side whose excursion is divided by the other's. */
  ratioSide: Side;
  ratioOf: 'affected' | 'weaker';
  watched: (Watched & { excess: Figure })[];
  /** The largest excess among the watched locations, and where it is. */
  synkinesis: Figure;
  synkinesisAt: PairKey | null;
}

export interface RestLevel extends BySide<Figure> {
  key: PairKey | keyof RestGeometry;
  label: string;
  /** Millimetres of the resting face's geometry, or else the tracker's 0 to 1. */
  unit: 'mm' | null;
}

export interface AssessmentReading {
  /** Empty when rest was not recorded. */
  rest: RestLevel[];
  /** An expression that was not recorded has `notRecorded` for every figure. */
  expressions: Record<Expression, ExpressionResult>;
  /** The side entered as affected clearly moved more. Ratios and excess are withheld meanwhile. */
  sideInDoubt: boolean;
}
