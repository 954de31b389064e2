import { wrap } from 'comlink';
import type { BrowserStorage } from './sqlite.worker';

let opening: Promise<BrowserStorage> | undefined;

async function startWorker(): Promise<BrowserStorage> {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
  const storage = wrap<BrowserStorage>(worker);
  try {
    await storage.open();
    return storage;
  } catch (cause) {
    worker.terminate();
    opening = undefined;
    throw cause;
  }
}

export const openStorage = (): Promise<BrowserStorage> => (opening ??= startWorker());
