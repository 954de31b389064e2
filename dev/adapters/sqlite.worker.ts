import initSqlite from '@sqlite.org/sqlite-wasm';
import { expose, transfer } from 'comlink';
import type { SqlDriver, SqlValue, Statement } from '../../src/services/database/sqlDriver';
import { wasmDriver } from '../../test/standins/wasmDriver';

const FILE = '/mimetry.sqlite';

/** Long enough for the busy worker of a reloaded page to be ended. */
const LOCK_WAIT_MS = 4000;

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

async function openFile(): Promise<{ driver: SqlDriver; wipe(): Promise<unknown> }> {
  // It would print each error that it throws, and remark on an OPFS driver that we do not use.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn() {} } });
  const [sqlite] = await Promise.all([initSqlite(), claim()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  const connection = new pool.OpfsSAHPoolDb(FILE);
  return {
    driver: wasmDriver(connection),
    wipe() {
      connection.close();
      return pool.wipeFiles();
    },
  };
}

const opening = openFile();

const storage = {
  async open() {
    await opening;
  },
  async query(sql: string, params?: SqlValue[]) {
    const rows = await (await opening).driver.query(sql, params);
    return transfer(
      rows,
      rows.flatMap(Object.values).filter(value => value instanceof ArrayBuffer),
    );
  },
  batch: async (statements: Statement[]) => (await opening).driver.batch(statements),
  wipe: async () => (await opening).wipe(),
};

export type BrowserStorage = typeof storage;

expose(storage);
