import { wrap } from 'comlink';
import type { BrowserStorage } from './sqlite.worker';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 3000;

/** Only one tab at a time can have the database's file open. */
function claim(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'mimetry',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve()),
      )
      .catch(() =>
        reject(new Error('Mimetry is open in another tab. Close that tab, then try again.')),
      );
  });
}

let opening: Promise<BrowserStorage> | undefined;

export function openStorage(): Promise<BrowserStorage> {
  return (opening ??= claim().then(
    () =>
      wrap<BrowserStorage>(
        new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' }),
      ),
    cause => {
      opening = undefined;
      throw cause;
    },
  ));
}
