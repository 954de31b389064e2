import type { Side } from '../../domain/locations';
import type { Scores, Totals } from '../../domain/sunnybrook/scores';

export interface Grading extends Scores, Totals {
  id: string;
  subjectId: string;
  /** Each link becomes null when what it points to is deleted or moved. */
  recordingId: string | null;
  assessmentId: string | null;
  gradedSide: Side;
  gradedAt: number;
  rater: string | null;
  note: string | null;
  updatedAt: number;
}
