import { mappingBetween, swapGeometry, type SideMapping } from '../../domain/sides';
import type { Recording, RecordingWithSubject } from '../../types/model/recording';
import type { Database } from './database';
import type { SqlRow, SqlValue } from './sqlDriver';
import { ID_LIST, defineTable } from './table';

export const recordings = defineTable<Recording>('recordings', [
  'tracker',
  'sidesMadeWith',
  'sidesChecked',
  'restGeometry',
  'cues',
]);

export interface RecordingFilter {
  ids?: string[];
  subjectId?: string;
  assessmentId?: string;
  /** Null finds those without one. */
  taskLabel?: string | null;
  /** Started at or after this. */
  from?: number;
  /** Started at or before this. */
  to?: number;
  frameCount?: number;
  limit?: number;
}

const CONDITIONS = {
  ids: `r.id IN ${ID_LIST}`,
  subjectId: 'subjectId = ?',
  assessmentId: 'assessmentId = ?',
  taskLabel: 'taskLabel IS ?',
  from: 'startedAt >= ?',
  to: 'startedAt <= ?',
  frameCount: 'frameCount = ?',
};

function selectRecordings(
  db: Database,
  columns: string,
  filter: RecordingFilter,
): Promise<SqlRow[]> {
  const values: Record<string, SqlValue | undefined> = {
    ...filter,
    ids: JSON.stringify(filter.ids),
  };
  const used = Object.entries(CONDITIONS).filter(([key]) => values[key] !== undefined);
  return db.select(
    `SELECT ${columns} FROM recordings r WHERE 1 ${used.map(([, sql]) => `AND ${sql}`).join(' ')}
     ORDER BY startedAt DESC, r.rowid DESC LIMIT ?`,
    [...used.map(([key]) => values[key] ?? null), filter.limit ?? -1],
  );
}

/** The swap that a later side check asks of what was stored. */
export function sideCorrection({ sidesMadeWith, sidesChecked }: Recording): SideMapping {
  return mappingBetween(sidesMadeWith, sidesChecked ?? sidesMadeWith);
}

function fromRow(row: SqlRow): RecordingWithSubject {
  const recording = recordings.fromRow(row) as RecordingWithSubject;
  recording.restGeometry = swapGeometry(recording.restGeometry, sideCorrection(recording));
  return recording;
}

/** Newest first. */
export async function listRecordings(
  db: Database,
  filter: RecordingFilter = {},
): Promise<RecordingWithSubject[]> {
  const columns = '*, (SELECT code FROM subjects WHERE id = subjectId) AS subjectCode';
  return (await selectRecordings(db, columns, filter)).map(fromRow);
}

export async function listRecordingIds(
  db: Database,
  filter: RecordingFilter = {},
): Promise<string[]> {
  return (await selectRecordings(db, 'id', filter)).map(row => String(row.id));
}

export async function getRecording(db: Database, id: string): Promise<RecordingWithSubject | null> {
  return (await listRecordings(db, { ids: [id] }))[0] ?? null;
}

export async function listTaskLabels(db: Database): Promise<(string | null)[]> {
  const rows = await db.select<Pick<Recording, 'taskLabel'>>(
    'SELECT DISTINCT taskLabel FROM recordings ORDER BY taskLabel',
  );
  return rows.map(row => row.taskLabel);
}

export async function countChangedSince(db: Database, time: number): Promise<number> {
  const sql =
    'SELECT count(*) AS count FROM recordings WHERE max(updatedAt, ifnull(sidesCheckedAt, 0)) > ?';
  return (await db.select<{ count: number }>(sql, [time]))[0].count;
}
