import { STEP_NAMES } from '../../domain/assessment/protocol';
import type { AssessmentStep } from '../../domain/expressions';
import type { Assessment } from '../../types/model/assessment';
import { newId } from '../../utils/ids';
import type { Database } from './database';
import { defineTable } from './table';

export const assessments = defineTable<Assessment>('assessments', ['skipped']);

const HAS_RECORDINGS = 'EXISTS (SELECT 1 FROM recordings WHERE assessmentId = assessments.id)';

/** Oldest first. One that was left before anything was recorded is not listed. */
export function listAssessments(db: Database, subjectId: string): Promise<Assessment[]> {
  return assessments.where(db, `subjectId = ? AND ${HAS_RECORDINGS} ORDER BY startedAt, rowid`, [
    subjectId,
  ]);
}

export async function createAssessment(
  db: Database,
  details: Pick<Assessment, 'subjectId'> & Partial<Assessment>,
): Promise<Assessment> {
  const assessment: Assessment = {
    id: newId(),
    startedAt: Date.now(),
    finishedAt: null,
    skipped: [],
    confirmedSide: null,
    updatedAt: Date.now(),
    ...details,
  };
  await db.write([assessments.save(assessment)]);
  return assessment;
}

export function changeAssessment(
  db: Database,
  id: string,
  changes: Partial<Assessment>,
): Promise<void> {
  return db.write([assessments.update(id, { ...changes, updatedAt: Date.now() })]);
}

/** Earlier attempts at a step are kept, under a label that tells them from the one that counts. */
export function retireAttempts(
  db: Database,
  id: string,
  step: AssessmentStep,
  keptId: string,
): Promise<void> {
  return db.write([
    {
      sql: `UPDATE recordings SET step = NULL, taskLabel = ?, updatedAt = ?
            WHERE assessmentId = ? AND step = ? AND id != ?`,
      params: [`${STEP_NAMES[step]} (earlier attempt)`, Date.now(), id, step, keptId],
    },
  ]);
}

/** With its recordings. Gradings that were made from it stay. */
export function deleteAssessment(db: Database, id: string): Promise<void> {
  return db.erase([
    { sql: 'DELETE FROM recordings WHERE assessmentId = ?', params: [id] },
    assessments.remove(id),
  ]);
}
