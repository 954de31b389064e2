import type { GradingDetails } from '../../domain/sunnybrook/grading';
import { totalsOf } from '../../domain/sunnybrook/scores';
import type { Grading } from '../../types/model/grading';
import { newId } from '../../utils/ids';
import type { Database } from './database';
import { defineTable } from './table';

const gradings = defineTable<Grading>('gradings', [
  'restingScores',
  'voluntaryScores',
  'synkinesisScores',
]);

/** Oldest first. */
export function listGradings(db: Database, subjectId: string): Promise<Grading[]> {
  return gradings.where(db, 'subjectId = ? ORDER BY gradedAt, rowid', [subjectId]);
}

/** Creates a grading, or edits the one with the id given. */
export async function saveGrading(
  db: Database,
  subjectId: string,
  details: GradingDetails,
  id: string = newId(),
): Promise<Grading> {
  // A recording may be deleted or moved while the form is open, which must not cost the scores.
  async function stillTheirs(table: string, linkId: string | null): Promise<string | null> {
    const rows = await db.select(`SELECT id FROM ${table} WHERE id = ? AND subjectId = ?`, [
      linkId,
      subjectId,
    ]);
    return rows.length > 0 ? linkId : null;
  }
  const grading: Grading = {
    ...details,
    ...totalsOf(details),
    id,
    subjectId,
    recordingId: await stillTheirs('recordings', details.recordingId),
    assessmentId: await stillTheirs('assessments', details.assessmentId),
    updatedAt: Date.now(),
  };
  await db.write([gradings.save(grading)]);
  return grading;
}

export const deleteGrading = (db: Database, id: string): Promise<void> =>
  db.erase([gradings.remove(id)]);
