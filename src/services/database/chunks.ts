import { FRAME_SIZE, T_MS } from '../../domain/frame';
import type { Database } from './database';
import type { Statement } from './sqlDriver';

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
  const parts = chunks.filter(isWhole).map(chunk => new Float32Array(chunk.frames));
  const data = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    data.set(part, at);
    at += part.length;
  }
  return data;
}

export function chunkStatements(recordingId: string, chunks: Chunk[]): Statement[] {
  return chunks.map(({ second, checksum, frames }) => ({
    sql: 'INSERT OR REPLACE INTO chunks VALUES (?, ?, ?, ?)',
    params: [recordingId, second, checksum, frames],
  }));
}

export async function readChunks(db: Database, recordingId: string): Promise<Chunk[]> {
  const select = (columns: string, more = '', ...params: number[]): Promise<Chunk[]> =>
    db.select(`SELECT ${columns} FROM chunks WHERE recordingId = ? ${more} ORDER BY second`, [
      recordingId,
      ...params,
    ]);
  const all = 'second, checksum, frames';
  try {
    return await select(all);
  } catch {
    // One broken page fails the whole query, though it belongs to a single second.
    const seconds = await select('second');
    const each = seconds.map(({ second }) => select(all, 'AND second = ?', second).catch(() => []));
    return (await Promise.all(each)).flat();
  }
}
