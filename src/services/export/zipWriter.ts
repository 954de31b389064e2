import { Zip, ZipDeflate, strToU8 } from 'fflate';
import { joinBytes, lengthOf } from '../database/bytes';
import type { OutgoingFile } from '../files/files';

interface ZipEntry {
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

export interface ZipWriter {
  /** Starts a text file. While an earlier one is open, it waits in memory, compressed. */
  open(path: string, start: string): ZipEntry;
  end(): Promise<void>;
}

const BATCH_CHARACTERS = 64 * 1024;
const BYTES_A_WRITE = 256 * 1024;
/** Compression is most of the work for an interpreter, and more effort or memory saves little. */
const DEFLATE = { level: 1, mem: 4 } as const;

/** Streams text files into a zip, a batch at a time. */
export function zipWriter(file: OutgoingFile): ZipWriter {
  const packed: Uint8Array[] = [];
  const zip = new Zip();
  const ended = new Promise<void>(resolve => {
    zip.ondata = (error, bytes, isLast) => {
      if (error) {
        throw error;
      }
      packed.push(bytes);
      if (isLast) {
        resolve();
      }
    };
  });

  const drain = (): Promise<void> => file.append(joinBytes(packed.splice(0)));

  return {
    open(path, start) {
      const entry = new ZipDeflate(path, DEFLATE);
      zip.add(entry);
      let batch = start;
      async function flush(isLast: boolean): Promise<void> {
        entry.push(strToU8(batch), isLast);
        batch = '';
        if (lengthOf(packed) >= BYTES_A_WRITE) {
          await drain();
        }
      }
      return {
        async write(text) {
          batch += text;
          if (batch.length >= BATCH_CHARACTERS) {
            await flush(false);
          }
        },
        close: () => flush(true),
      };
    },
    async end() {
      zip.end();
      await ended;
      await drain();
    },
  };
}
