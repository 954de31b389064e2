import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { openDatabase } from '../../src/services/database/database';
import { saveSubject } from '../../src/services/database/subjects';
import type { Database } from '../../src/services/database/database';
import type { AffectedSide } from '../../src/types/model/subject';
import { wasmDriver } from './wasmDriver';

/** Set by `sqliteEnvironment.js`. */
declare const loadSqlite: () => Promise<Sqlite3Static>;

/** Empty, or a copy of a database file. `bytes` gives the file as it would stand on disk. */
export async function memoryDriver(file?: Uint8Array) {
  const { oo1, capi, wasm } = await loadSqlite();
  const connection = new oo1.DB(':memory:');
  if (file) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const copy = wasm.allocFromTypedArray(new Uint8Array(file));
    capi.sqlite3_deserialize(connection, 'main', copy, file.length, file.length, flags);
  }
  return { ...wasmDriver(connection), bytes: () => capi.sqlite3_js_db_export(connection) };
}

export const memoryDatabase = async () => openDatabase(await memoryDriver());

export function addSubject(db: Database, code = 'P-001', affectedSide: AffectedSide = 'right') {
  return saveSubject(db, { code, affectedSide, conditionNote: null });
}
