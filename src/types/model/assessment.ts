import type { AssessmentReading } from '../../domain/assessment/results';
import type { AssessmentStep } from '../../domain/expressions';
import type { Side } from '../../domain/locations';
import type { TrackerProfile } from '../../domain/take';
import type { Recording } from './recording';
import type { Subject } from './subject';

export interface Assessment {
  id: string;
  subjectId: string;
  startedAt: number;
  /** Null until every step has been recorded or skipped. */
  finishedAt: number | null;
  skipped: AssessmentStep[];
  /** The side confirmed as the affected one, although it moved more. */
  confirmedSide: Side | null;
  updatedAt: number;
}

/** An assessment measured, and read for its subject's affected side as that stands now. */
export interface AssessmentResults extends Assessment, AssessmentReading {
  subject: Subject;
  /** Null while no step is recorded. */
  tracker: TrackerProfile | null;
  recordings: Partial<Record<AssessmentStep, Recording>>;
}
