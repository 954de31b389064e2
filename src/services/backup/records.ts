import { strFromU8, strToU8 } from 'fflate';
import { joinBytes, lengthOf } from '../database/bytes';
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
/** Each read of a file costs a wait, however little it brings. */
const READ_AHEAD_BYTES = 1024 * 1024;

export interface FramesEntry {
  kind: 'frames';
  recordingId: string;
  chunks: [second: number, checksum: number, byteLength: number][];
}

/** Rows come first, then frames, and the end proves that nothing was cut off. */
type Entry = { kind: 'rows'; table: TableName; rows: SqlRow[] } | FramesEntry | { kind: 'end' };

interface BackupRecord {
  entry: Entry;
  frames: Uint8Array;
  /** Where the next record starts. */
  end: number;
}

/** A record's parts, to be joined. */
export function encodeRecord(entry: Entry, frames: Uint8Array[] = []): Uint8Array[] {
  const json = strToU8(JSON.stringify(entry));
  const text = new Uint8Array(4 * Math.ceil(json.length / 4)).fill(SPACE);
  text.set(json);
  const head = new DataView(new ArrayBuffer(HEAD_BYTES));
  head.setUint32(0, text.length, true);
  head.setUint32(4, lengthOf(frames), true);
  head.setFloat64(8, checksumOf(text.buffer), true);
  return [new Uint8Array(head.buffer), text, ...frames];
}

/** Checks the signature, and tells where the first record starts. */
async function firstRecordAt(file: PickedFile): Promise<number> {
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

/** Gives a function that reads the next record. */
export async function recordReader(file: PickedFile): Promise<() => Promise<BackupRecord>> {
  let at = await firstRecordAt(file);
  let ahead: Uint8Array = new Uint8Array();

  async function nextBytes(length: number): Promise<Uint8Array> {
    if (at + length > file.sizeBytes) {
      throw new Error(`${file.name} is cut short. Copy it to this device again.`);
    }
    if (ahead.length < length) {
      const from = at + ahead.length;
      const to = Math.min(at + length + READ_AHEAD_BYTES, file.sizeBytes);
      ahead = joinBytes([ahead, await file.read(from, to - from)]);
    }
    const bytes = ahead.subarray(0, length);
    ahead = ahead.subarray(length);
    at += length;
    return bytes;
  }

  return async () => {
    const head = new DataView((await nextBytes(HEAD_BYTES)).slice().buffer);
    const textBytes = head.getUint32(0, true);
    const body = await nextBytes(textBytes + head.getUint32(4, true));
    const text = body.slice(0, textBytes);
    if (
      textBytes === 0 ||
      textBytes % 4 !== 0 ||
      checksumOf(text.buffer) !== head.getFloat64(8, true)
    ) {
      throw new Error(`${file.name} is damaged.`);
    }
    return { entry: JSON.parse(strFromU8(text)), frames: body.subarray(textBytes), end: at };
  };
}
