import { STEPS } from '../../domain/assessment/protocol';
import type { AssessmentStep } from '../../domain/expressions';
import type { Recording } from '../../types/model/recording';
import { assessments, createAssessment } from '../database/assessments';
import type { Database } from '../database/database';
import { finishedSteps, measureStep } from './results';

const WELL_TRACKED_SHARE = 0.85;

export interface BegunAssessment {
  id: string;
  subjectId: string;
  /** The first step still to do. */
  step: AssessmentStep;
  recorded: AssessmentStep[];
  skipped: AssessmentStep[];
}

/** Starts a new assessment, or takes one up again. A finished one offers its skipped steps anew. */
export async function beginAssessment(
  db: Database,
  subjectId: string,
  id?: string,
): Promise<BegunAssessment> {
  const assessment =
    (id && (await assessments.get(db, id))) || (await createAssessment(db, { subjectId }));
  const finished = await finishedSteps(db, assessment.id);
  const missing = STEPS.filter(step => !finished[step]);
  const unskipped = missing.filter(step => !assessment.skipped.includes(step));
  const remaining = assessment.finishedAt === null && unskipped.length > 0 ? unskipped : missing;
  return {
    id: assessment.id,
    subjectId: assessment.subjectId,
    step: remaining[0] ?? STEPS[0],
    recorded: STEPS.filter(step => finished[step]),
    skipped: missing.filter(step => !remaining.includes(step)),
  };
}

export async function isBadlyTracked(db: Database, recording: Recording): Promise<boolean> {
  const { step, cues, trackedCount, frameCount } = recording;
  if (trackedCount < WELL_TRACKED_SHARE * frameCount) {
    return true;
  }
  if (!step || step === 'rest') {
    return false;
  }
  const { withheld, repetitions } = await measureStep(db, recording, step);
  return withheld !== 'notMeasured' && repetitions < cues.length;
}
