import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { openDatabase } from '../../src/services/database/database';
import { saveSubject } from '../../src/services/database/subjects';
import type { Database } from '../../src/services/database/database';
import type { AffectedSide } from '../../src/types/model/subject';
import { wasmDriver } from './wasmDriver';

/** Set by `sqliteEnvironment.js`. */
declare const loadSqlite: () => Promise<Sqlite3Static>;

export async function memoryDriver() {
  const sqlite = await loadSqlite();
  return wasmDriver(new sqlite.oo1.DB(':memory:'));
}

export const memoryDatabase = async () => openDatabase(await memoryDriver());

export function addSubject(db: Database, code = 'P-001', affectedSide: AffectedSide = 'right') {
  return saveSubject(db, { code, affectedSide, conditionNote: null });
}
