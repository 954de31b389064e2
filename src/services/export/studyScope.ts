import type { Subject } from '../../types/model/subject';
import type { Database } from '../database/database';
import { subjects } from '../database/subjects';
import { ID_LIST } from '../database/table';

/** Everything when empty. */
export interface StudyScope {
  subjectId?: string;
  recordingIds?: string[];
}

export interface StudySize {
  subjectCount: number;
  recordingCount: number;
  frameCount: number;
}

/** Both conditions take the same parameters. */
function conditionsOf({
  subjectId,
  recordingIds,
}: StudyScope): [subjects: string, recordings: string, params: string[]] {
  const from = "FROM recordings WHERE status != 'capturing'";
  if (recordingIds) {
    const chosen = `${from} AND id IN ${ID_LIST}`;
    return [`id IN (SELECT subjectId ${chosen})`, chosen, [JSON.stringify(recordingIds)]];
  }
  return subjectId ? ['id = ?', `${from} AND subjectId = ?`, [subjectId]] : ['1', from, []];
}

export async function studySize(db: Database, scope: StudyScope): Promise<StudySize> {
  const [ofSubjects, fromRecordings, params] = conditionsOf(scope);
  const [size] = await db.select<StudySize>(
    `SELECT (SELECT count(*) FROM subjects WHERE ${ofSubjects}) AS subjectCount,
       count(*) AS recordingCount, total(frameCount) AS frameCount ${fromRecordings}`,
    [...params, ...params],
  );
  return size;
}

export async function studySelection(
  db: Database,
  scope: StudyScope,
): Promise<{ subjects: Subject[]; recordingIds: string[]; assessmentIds: Set<string> }> {
  const [ofSubjects, fromRecordings, params] = conditionsOf(scope);
  const idsOf = async (sql: string): Promise<string[]> =>
    (await db.select<{ id: string }>(sql, params)).map(row => row.id);
  return {
    recordingIds: await idsOf(`SELECT id ${fromRecordings} ORDER BY startedAt, rowid`),
    assessmentIds: new Set(await idsOf(`SELECT DISTINCT assessmentId AS id ${fromRecordings}`)),
    subjects: await subjects.where(db, `${ofSubjects} ORDER BY codeKey`, params),
  };
}
