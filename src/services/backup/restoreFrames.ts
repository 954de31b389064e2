import { chunkStatements, isWhole } from '../database/chunks';
import type { Database } from '../database/database';
import type { FramesEntry } from './records';

/**
 * Writes a recording's frames ahead of its row, where nothing shows them, and counts the seconds that
 * are damaged. Frames never change, so writing over those of a known recording can only mend it.
 */
export async function restoreFrames(
  db: Database,
  { recordingId, chunks }: FramesEntry,
  bytes: Uint8Array,
): Promise<number> {
  let at = 0;
  const whole = chunks
    .map(([second, checksum, length]) => ({
      second,
      checksum,
      frames: bytes.slice(at, (at += length)).buffer,
    }))
    .filter(isWhole);
  await db.writeQuietly([
    { sql: 'INSERT OR IGNORE INTO restoring VALUES (?)', params: [recordingId] },
    ...chunkStatements(recordingId, whole),
  ]);
  return chunks.length - whole.length;
}

export const RESTORE_FINISHED = { sql: 'DELETE FROM restoring' };

/** Removes the frames of a restore that failed, or was cancelled or killed. */
export async function clearUnfinishedRestore(db: Database): Promise<void> {
  if ((await db.select('SELECT 1 FROM restoring LIMIT 1')).length > 0) {
    const sql = `DELETE FROM chunks
      WHERE recordingId IN (SELECT recordingId FROM restoring EXCEPT SELECT id FROM recordings)`;
    await db.erase([{ sql }, RESTORE_FINISHED]);
  }
}
