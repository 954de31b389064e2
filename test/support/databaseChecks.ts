import { createHash } from 'node:crypto';
import type { Database } from '../../src/services/database/database';

async function tableNames(db: Database) {
  const rows = await db.select<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return rows.map(row => row.name);
}

/** Every row of every table but this installation's own preferences, with blobs as hashes. */
export async function dump(db: Database) {
  const tables = {};
  for (const name of await tableNames(db)) {
    const rows = await db.select(`SELECT * FROM ${name} ORDER BY 1, rowid`);
    tables[name] = rows
      .filter(row => row.key !== 'preferences')
      .map(row =>
        row.frames
          ? { ...row, frames: createHash('sha1').update(Buffer.from(row.frames)).digest('hex') }
          : row,
      );
  }
  return tables;
}
