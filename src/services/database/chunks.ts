import { FRAME_SIZE, T_MS } from '../../domain/frame';
import { joinBytes } from './bytes';
import type { Database } from './database';
import type { Statement } from './sqlDriver';
import { ID_LIST } from './table';

/** The frames of one second of a recording. */
export interface Chunk {
  second: number;
  checksum: number;
  frames: ArrayBuffer;
}

/** Fletcher's two sums, over words: a quarter of a byte-wise CRC's steps, which Hermes interprets. */
export function checksumOf(frames: ArrayBuffer): number {
  const words = new Int32Array(frames);
  let sum = words.length;
  let sumOfSums = 0;
  for (let at = 0, end = words.length; at < end; at++) {
    sum = (sum + words[at]) | 0;
    sumOfSums = (sumOfSums + sum) | 0;
  }
  return (sumOfSums >>> 12) * 2 ** 32 + (sum >>> 0);
}

export function isWhole({ frames, checksum }: Chunk): boolean {
  return frames?.byteLength % (4 * FRAME_SIZE) === 0 && checksumOf(frames) === checksum;
}

export function toChunks(data: Float32Array): Chunk[] {
  const chunks: Chunk[] = [];
  for (let start = 0, end = 0; start < data.length; start = end) {
    const second = Math.floor(data[start + T_MS] / 1000);
    do {
      end += FRAME_SIZE;
    } while (data[end + T_MS] < (second + 1) * 1000);
    const frames = data.slice(start, end).buffer;
    chunks.push({ second, checksum: checksumOf(frames), frames });
  }
  return chunks;
}

/** Damaged chunks are left out, so that their seconds are gaps. */
export function fromChunks(chunks: Chunk[]): Float32Array {
  const parts = chunks.filter(isWhole).map(chunk => new Uint8Array(chunk.frames));
  return new Float32Array(joinBytes(parts).buffer);
}

export function chunkStatements(recordingId: string, chunks: Chunk[]): Statement[] {
  return chunks.map(({ second, checksum, frames }) => ({
    sql: 'INSERT OR REPLACE INTO chunks VALUES (?, ?, ?, ?)',
    params: [recordingId, second, checksum, frames],
  }));
}

type StoredChunk = Chunk & { recordingId: string };

async function selectChunks(db: Database, recordingIds: string[]): Promise<StoredChunk[]> {
  const select = <Row>(columns: string): Promise<Row[]> =>
    db.select(
      `SELECT ${columns} FROM chunks WHERE recordingId IN ${ID_LIST} ORDER BY recordingId, second`,
      [JSON.stringify(recordingIds)],
    );
  try {
    return await select('*');
  } catch {
    // One broken page fails the whole query, though it belongs to a single second.
    const each = (await select<{ rowid: number }>('rowid')).map(({ rowid }) =>
      db.select<StoredChunk>('SELECT * FROM chunks WHERE rowid = ?', [rowid]).catch(() => []),
    );
    return (await Promise.all(each)).flat();
  }
}

/** The chunks of each recording, in the order asked for. */
export async function readChunks(db: Database, recordingIds: string[]): Promise<Chunk[][]> {
  const byId = new Map(recordingIds.map((id): [string, Chunk[]] => [id, []]));
  for (const chunk of await selectChunks(db, recordingIds)) {
    byId.get(chunk.recordingId)?.push(chunk);
  }
  return recordingIds.map(id => byId.get(id)!);
}
