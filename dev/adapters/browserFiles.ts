import boldUrl from '../../src/assets/fonts/Inter-Bold.ttf?url';
import regularUrl from '../../src/assets/fonts/Inter-Regular.ttf?url';
import type { Files, PickedFile } from '../../src/services/files/files';

const FONT_URLS = { 'Inter-Regular': regularUrl, 'Inter-Bold': boldUrl };

/** Blobs, which the browser keeps outside the page's memory. */
const cache = new Map<string, Blob[]>();

function download(name: string): void {
  const href = URL.createObjectURL(new Blob(cache.get(name), { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function toPicked(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export function chooseFiles(multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.head.append(input);
    input.click();
  });
}

/** Sharing is a download. */
export const browserFiles: Files = {
  async create(name) {
    const parts: Blob[] = [];
    cache.set(name, parts);
    return {
      name,
      async append(data) {
        parts.push(new Blob([data as BlobPart]));
      },
      async remove() {
        cache.delete(name);
      },
    };
  },
  async share(files) {
    files.forEach(file => download(file.name));
    return true;
  },
  clearCache: async () => cache.clear(),
  pick: async ({ multiple }) => (await chooseFiles(multiple)).map(toPicked),
  readFont: async name => new Uint8Array(await (await fetch(FONT_URLS[name])).arrayBuffer()),
};
