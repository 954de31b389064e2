import { Zip, ZipDeflate, strToU8 } from 'fflate';
import type { OutgoingFile } from '../files/files';

export type WriteText = (text: string) => Promise<void>;

interface ZipWriter {
  add(path: string, fill: (write: WriteText) => Promise<void>): Promise<void>;
  end(): Promise<void>;
}

const BATCH_CHARACTERS = 64 * 1024;

/** Streams text files into a zip, one after another, holding only a batch at a time. */
export function zipWriter(file: OutgoingFile): ZipWriter {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    packed.push(bytes);
  });

  async function drain(): Promise<void> {
    for (const bytes of packed.splice(0)) {
      await file.append(bytes);
    }
  }

  return {
    async add(path, fill) {
      // Compression is most of the work for an interpreter, and higher levels save little here.
      const entry = new ZipDeflate(path, { level: 1 });
      zip.add(entry);
      let batch = '';
      await fill(async text => {
        batch += text;
        if (batch.length >= BATCH_CHARACTERS) {
          entry.push(strToU8(batch));
          batch = '';
          await drain();
        }
      });
      entry.push(strToU8(batch), true);
      await drain();
    },
    end() {
      zip.end();
      return drain();
    },
  };
}
