import type { SideMapping } from '../../domain/sides';
import type { Recording } from '../../types/model/recording';
import type { Database } from './database';
import { recordings } from './recordings';
import type { Statement } from './sqlDriver';
import { ID_LIST } from './table';

export function labelRecordings(
  db: Database,
  ids: string[],
  labels: Partial<Pick<Recording, 'taskLabel' | 'notes'>>,
): Promise<void> {
  return db.write(ids.map(id => recordings.update(id, { ...labels, updatedAt: Date.now() })));
}

export function deleteRecordings(db: Database, ids: string[]): Promise<void> {
  return db.erase(ids.map(recordings.remove));
}

/** Cuts every link between things that now belong to different subjects. */
export function unlinkAcrossSubjects(): Statement[] {
  const unlink = (table: string, link: string, target: string, also = ''): Statement => ({
    sql: `UPDATE ${table} SET ${link} = NULL, ${also} updatedAt = ? WHERE ${link} IS NOT NULL
          AND subjectId != (SELECT subjectId FROM ${target} WHERE id = ${table}.${link})`,
    params: [Date.now()],
  });
  return [
    unlink('recordings', 'assessmentId', 'assessments', 'step = NULL,'),
    unlink('gradings', 'recordingId', 'recordings'),
    unlink('gradings', 'assessmentId', 'assessments'),
  ];
}

/**
 * An assessment moves too when all of its steps do; otherwise the steps leave it. Gradings stay with
 * the subject who was graded, and lose their link to whatever moved.
 */
export function moveRecordings(db: Database, ids: string[], subjectId: string): Promise<void> {
  const moved = JSON.stringify(ids);
  const now = Date.now();
  return db.write([
    {
      sql: `UPDATE recordings SET subjectId = ?, updatedAt = ? WHERE id IN ${ID_LIST}`,
      params: [subjectId, now, moved],
    },
    {
      sql: `UPDATE assessments SET subjectId = ?, updatedAt = ?
            WHERE id IN (SELECT assessmentId FROM recordings WHERE id IN ${ID_LIST}) AND NOT EXISTS
            (SELECT 1 FROM recordings WHERE assessmentId = assessments.id AND subjectId != ?)`,
      params: [subjectId, now, moved, subjectId],
    },
    ...unlinkAcrossSubjects(),
  ]);
}

/** Marks, at launch, the recordings that were cut short, and counts them. */
export async function recoverRecordings(db: Database): Promise<number> {
  const cutShort = await recordings.where(db, "status = 'capturing'");
  if (cutShort.length > 0) {
    // They open as they are, so a full disk only leaves the marking to the next launch.
    await db
      .write(cutShort.map(({ id }) => recordings.update(id, { status: 'recovered' })))
      .catch(() => {});
  }
  return cutShort.length;
}

/** Applies a side check to all that this installation recorded with the tracker that was checked. */
export function sideCheckStatements(
  installId: string,
  trackerId: string,
  mapping: SideMapping,
): Statement[] {
  const checked = JSON.stringify(mapping);
  return ['recordings', 'practices'].map(table => ({
    sql: `UPDATE ${table} SET sidesChecked = ?, sidesCheckedAt = max(?, ifnull(sidesCheckedAt, 0) + 1)
          WHERE installId = ? AND json_extract(tracker, '$.id') = ? AND sidesChecked IS NOT ?`,
    params: [checked, Date.now(), installId, trackerId, checked],
  }));
}
