import { strFromU8, strToU8 } from 'fflate';
import { checksumOf } from '../database/chunks';
import type { SqlRow } from '../database/sqlDriver';
import type { PickedFile } from '../files/files';
import type { TableName } from './tables';

const VERSION = 1;
const NAME = 'mimetry-backup';
export const SIGNATURE = `${NAME} ${VERSION}\n`;

/** The length of the text and of the frames, as 32-bit integers, then the text's checksum. */
const HEAD_BYTES = 16;
const SPACE = 0x20;

export interface FramesEntry {
  kind: 'frames';
  recordingId: string;
  chunks: [second: number, checksum: number, byteLength: number][];
}

/** Rows come first, then frames, and the end proves that nothing was cut off. */
type Entry = { kind: 'rows'; table: TableName; rows: SqlRow[] } | FramesEntry | { kind: 'end' };

export interface BackupRecord {
  entry: Entry;
  frames: Uint8Array;
  /** Where the next record starts. */
  end: number;
}

export function encodeRecord(entry: Entry, frames: ArrayBuffer[] = []): Uint8Array {
  const json = strToU8(JSON.stringify(entry));
  const text = new Uint8Array(4 * Math.ceil(json.length / 4)).fill(SPACE);
  text.set(json);
  const frameBytes = frames.reduce((total, part) => total + part.byteLength, 0);
  const record = new Uint8Array(HEAD_BYTES + text.length + frameBytes);
  const head = new DataView(record.buffer);
  head.setUint32(0, text.length, true);
  head.setUint32(4, frameBytes, true);
  head.setFloat64(8, checksumOf(text.buffer), true);
  let at = HEAD_BYTES;
  for (const part of [text.buffer, ...frames]) {
    record.set(new Uint8Array(part), at);
    at += part.byteLength;
  }
  return record;
}

/** Checks the signature, and tells where the first record starts. */
export async function firstRecordAt(file: PickedFile): Promise<number> {
  const [line] = strFromU8(await file.read(0, Math.min(32, file.sizeBytes)), true).split('\n');
  const [name, version] = line.split(' ');
  if (name !== NAME || !Number(version)) {
    throw new Error(`${file.name} is not a Mimetry backup.`);
  }
  if (Number(version) > VERSION) {
    throw new Error(
      `${file.name} was made by a newer version of Mimetry. Update the app to restore it.`,
    );
  }
  return line.length + 1;
}

export async function readRecord(file: PickedFile, at: number): Promise<BackupRecord> {
  function read(offset: number, length: number): Promise<Uint8Array> {
    if (offset + length > file.sizeBytes) {
      throw new Error(`${file.name} is cut short. Copy it to this device again.`);
    }
    return file.read(offset, length);
  }
  const head = new DataView(new Uint8Array(await read(at, HEAD_BYTES)).buffer);
  const textBytes = head.getUint32(0, true);
  const body = await read(at + HEAD_BYTES, textBytes + head.getUint32(4, true));
  const text = body.slice(0, textBytes);
  if (
    textBytes === 0 ||
    textBytes % 4 !== 0 ||
    checksumOf(text.buffer) !== head.getFloat64(8, true)
  ) {
    throw new Error(`${file.name} is damaged.`);
  }
  return {
    entry: JSON.parse(strFromU8(text)),
    frames: body.subarray(textBytes),
    end: at + HEAD_BYTES + body.length,
  };
}
