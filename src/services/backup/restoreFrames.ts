import { chunkStatements, isWhole } from '../database/chunks';
import type { Database } from '../database/database';
import type { Statement } from '../database/sqlDriver';
import type { FramesEntry } from './records';

/** Short recordings share a transaction, as each one waits for the disk. */
const STATEMENTS_A_WRITE = 200;

interface FrameRestorer {
  /** Counts the seconds that are damaged. */
  add(entry: FramesEntry, bytes: Uint8Array): Promise<number>;
  flush(): Promise<void>;
}

/**
 * Writes frames ahead of their recordings' rows, where nothing shows them. Frames never change, so
 * writing over those of a known recording can only mend it.
 */
export function frameRestorer(db: Database): FrameRestorer {
  const waiting: Statement[] = [];
  async function flush(): Promise<void> {
    if (waiting.length > 0) {
      await db.writeQuietly(waiting.splice(0));
    }
  }
  return {
    flush,
    async add({ recordingId, chunks }, bytes) {
      let at = 0;
      const whole = chunks
        .map(([second, checksum, length]) => ({
          second,
          checksum,
          frames: bytes.slice(at, (at += length)).buffer,
        }))
        .filter(isWhole);
      waiting.push(
        { sql: 'INSERT OR IGNORE INTO restoring VALUES (?)', params: [recordingId] },
        ...chunkStatements(recordingId, whole),
      );
      if (waiting.length >= STATEMENTS_A_WRITE) {
        await flush();
      }
      return chunks.length - whole.length;
    },
  };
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
