import type { Database } from './database';
import type { Statement } from './sqlDriver';

export async function readSettings(db: Database): Promise<Record<string, object>> {
  const rows = await db.select<{ key: string; value: string }>(
    'SELECT key, value FROM settings WHERE json_valid(value)',
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function settingStatement(key: string, value: object): Statement {
  return {
    sql: 'INSERT OR REPLACE INTO settings VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  };
}
