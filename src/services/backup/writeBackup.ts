import type { Work } from '../../utils/work';
import { isWhole, readChunks } from '../database/chunks';
import type { Database } from '../database/database';
import { getRecording } from '../database/recordings';
import type { SqlRow } from '../database/sqlDriver';
import type { OutgoingFile } from '../files/files';
import { SIGNATURE, encodeRecord, type FramesEntry } from './records';
import { SUBJECT_COLUMNS, SUBJECT_TABLES, type TableName } from './tables';

const ROWS_A_RECORD = 500;

/** Asked for all at once, so that no write comes between two tables. */
async function readRows(db: Database, subjectId?: string): Promise<Map<TableName, SqlRow[]>> {
  const read = async (
    table: TableName,
    where: string,
    ...params: string[]
  ): Promise<[TableName, SqlRow[]]> => [
    table,
    await db.select(`SELECT * FROM ${table} WHERE ${where} ORDER BY rowid`, params),
  ];
  const reads = subjectId
    ? SUBJECT_TABLES.map(table => read(table, `${SUBJECT_COLUMNS[table]} = ?`, subjectId))
    : // The preferences hold this device's side check, which is true of no other.
      [...SUBJECT_TABLES.map(table => read(table, '1')), read('settings', "key != 'preferences'")];
  return new Map(await Promise.all(reads));
}

async function framesRecord(db: Database, recordingId: string): Promise<Uint8Array> {
  const whole = (await readChunks(db, recordingId)).filter(isWhole);
  if (whole.length === 0 && !(await getRecording(db, recordingId))) {
    throw new Error('A recording was deleted during the backup. Make the backup again.');
  }
  const chunks: FramesEntry['chunks'] = whole.map(chunk => [
    chunk.second,
    chunk.checksum,
    chunk.frames.byteLength,
  ]);
  return encodeRecord(
    { kind: 'frames', recordingId, chunks },
    whole.map(chunk => chunk.frames),
  );
}

/** Writes everything, or one subject. */
export async function writeBackup(
  db: Database,
  file: OutgoingFile,
  work: Work,
  subjectId?: string,
): Promise<void> {
  const tables = await readRows(db, subjectId);
  await file.append(SIGNATURE);
  for (const [table, rows] of tables) {
    for (let at = 0; at < rows.length; at += ROWS_A_RECORD) {
      await file.append(
        encodeRecord({ kind: 'rows', table, rows: rows.slice(at, at + ROWS_A_RECORD) }),
      );
      await work.step(0);
    }
  }
  const recordings = tables.get('recordings') ?? [];
  for (const [done, { id }] of recordings.entries()) {
    await work.step(done / recordings.length);
    await file.append(await framesRecord(db, String(id)));
  }
  await file.append(encodeRecord({ kind: 'end' }));
}
