import type { Figure } from '../../domain/assessment/results';
import type { Expression } from '../../domain/expressions';
import type { BySide } from '../../domain/locations';
import type { TrackerProfile } from '../../domain/take';
import type { Recording } from './recording';

export interface Exercise {
  expression: Expression;
  repetitions: number;
  holdS: number;
  restS: number;
  /** The excursion to aim for, as a share of the tracker's whole range. */
  targetPercent: number;
}

export interface Routine {
  /** Its subject's. */
  id: string;
  exercises: Exercise[];
  updatedAt: number;
}

export interface PractisedMovement {
  expression: Expression;
  repetitions: number;
  /** How many of them were slow and small, with the rest of the face quiet. */
  gentle: number;
  excursion: BySide<Figure>;
  /** A pucker's excursion. */
  size: Figure;
}

/** One entry in the diary. A side check corrects it as it does a recording. */
export interface Practice extends Pick<Recording, 'installId' | 'sidesMadeWith' | 'sidesChecked'> {
  id: string;
  subjectId: string;
  startedAt: number;
  durationMs: number;
  tracker: TrackerProfile;
  movements: PractisedMovement[];
  updatedAt: number;
}
