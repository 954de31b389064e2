import type { Database } from '../database/database';
import { unlinkAcrossSubjects } from '../database/recordingEdits';
import type { SqlRow, Statement } from '../database/sqlDriver';
import type { SubjectMatch } from './matchSubjects';
import { SUBJECT_COLUMNS, SUBJECT_TABLES, type BackupRows } from './tables';

/** Column names come from the database, never from the file. */
async function addOrUpdate(db: Database, table: string, rows: SqlRow[]): Promise<Statement[]> {
  const described = await db.select<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    table,
  ]);
  const columns = described.map(({ name }) => name);
  const merged = columns.map(column => {
    const newer = `iif(excluded.updatedAt > updatedAt, excluded.${column}, ${column})`;
    // A side check made on either device holds, whichever of them relabelled the recording last.
    return `${column} = ${column === 'sidesChecked' ? `coalesce(${newer}, ${column}, excluded.${column})` : newer}`;
  });
  const sql = `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
    ON CONFLICT (id) DO UPDATE SET ${merged} WHERE excluded.updatedAt != updatedAt`;
  return rows.map(row => ({ sql, params: columns.map(column => row[column] ?? null) }));
}

/** Adds the rows that are missing, and updates those of which the backup has a newer version. */
export async function mergeRows(
  db: Database,
  backup: BackupRows,
  { changed, mergedIds }: SubjectMatch,
): Promise<Statement[]> {
  const incoming: BackupRows = { ...backup, subjects: changed.map(subject => ({ ...subject })) };
  const tables = SUBJECT_TABLES.map(table => {
    const owner = SUBJECT_COLUMNS[table];
    const rows = (incoming[table] ?? []).map(row => ({
      ...row,
      [owner]: mergedIds.get(String(row[owner])) ?? row[owner],
    }));
    return addOrUpdate(db, table, rows);
  });
  return [...(await Promise.all(tables)).flat(), ...unlinkAcrossSubjects()];
}
