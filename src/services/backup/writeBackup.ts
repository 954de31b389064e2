import type { Work } from '../../utils/work';
import { inBatches, inPages } from '../database/batches';
import { joinBytes } from '../database/bytes';
import { isWhole, readChunks, type Chunk } from '../database/chunks';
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

function framesRecord(recordingId: string, whole: Chunk[]): Uint8Array[] {
  const chunks: FramesEntry['chunks'] = whole.map(chunk => [
    chunk.second,
    chunk.checksum,
    chunk.frames.byteLength,
  ]);
  return encodeRecord(
    { kind: 'frames', recordingId, chunks },
    whole.map(chunk => new Uint8Array(chunk.frames)),
  );
}

async function framesRecords(db: Database, batch: { id: string }[]): Promise<Uint8Array[]> {
  const ids = batch.map(({ id }) => id);
  const whole = (await readChunks(db, ids)).map(chunks => chunks.filter(isWhole));
  for (const [at, id] of ids.entries()) {
    if (whole[at].length === 0 && !(await getRecording(db, id))) {
      throw new Error('A recording was deleted during the backup. Make the backup again.');
    }
  }
  return ids.flatMap((id, at) => framesRecord(id, whole[at]));
}

/** Writes everything, or one subject. */
export async function writeBackup(
  db: Database,
  file: OutgoingFile,
  work: Work,
  subjectId?: string,
): Promise<void> {
  const append = (parts: Uint8Array[]): Promise<void> => file.append(joinBytes(parts));
  const tables = await readRows(db, subjectId);
  await file.append(SIGNATURE);
  for (const [table, all] of tables) {
    for (const rows of inPages(all, ROWS_A_RECORD)) {
      await append(encodeRecord({ kind: 'rows', table, rows }));
      await work.step(0);
    }
  }
  const batches = inBatches(tables.get('recordings') as { id: string; frameCount: number }[]);
  for (const [done, batch] of batches.entries()) {
    await work.step(done / batches.length);
    await append(await framesRecords(db, batch));
  }
  await append(encodeRecord({ kind: 'end' }));
}
