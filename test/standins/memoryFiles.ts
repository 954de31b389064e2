import { readFile } from 'node:fs/promises';
import type { Files, PickedFile } from '../../src/services/files/files';
import type { Work } from '../../src/utils/work';

export const unwatched: Work = { step: async () => {} };

export function pickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** Writes to a map, and notes the names in each share. */
export function memoryFiles() {
  const cache = new Map<string, Buffer[]>();
  const shared: string[][] = [];
  const files: Files = {
    async create(name) {
      const parts: Buffer[] = [];
      cache.set(name, parts);
      return {
        name,
        async append(data) {
          parts.push(Buffer.from(data));
        },
        async remove() {
          cache.delete(name);
        },
      };
    },
    share: async outgoing => shared.push(outgoing.map(file => file.name)) > 0,
    clearCache: async () => cache.clear(),
    pick: async () => [],
    readFont: name => readFile(`src/assets/fonts/${name}.ttf`),
  };
  return { ...files, cache, shared, bytesOf: (name: string) => Buffer.concat(cache.get(name)!) };
}
