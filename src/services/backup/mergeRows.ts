import { inPages } from '../database/batches';
import type { Database } from '../database/database';
import { unlinkAcrossSubjects } from '../database/recordingEdits';
import { readSettings } from '../database/settings';
import type { SqlRow, Statement } from '../database/sqlDriver';
import type { SubjectMatch } from './matchSubjects';
import { SUBJECT_COLUMNS, SUBJECT_TABLES, type BackupRows } from './tables';

/** A phone compiles each statement anew, which takes far longer than writing a row. */
const ROWS_A_STATEMENT = 100;

interface OwnCheck {
  installId?: string;
  sidesChecked?: object | null;
}

/** A row made on this device takes the side check that the device has had since. */
function withOwnCheck(row: SqlRow, { installId, sidesChecked }: OwnCheck): SqlRow {
  const checked = JSON.stringify(sidesChecked);
  return sidesChecked && row.installId === installId && row.sidesChecked !== checked
    ? { ...row, sidesChecked: checked, sidesCheckedAt: Date.now() }
    : row;
}

/** Column names come from the database, never from the file. */
async function addOrUpdate(db: Database, table: string, rows: SqlRow[]): Promise<Statement[]> {
  const described = await db.select<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    table,
  ]);
  const columns = described.map(({ name }) => name);
  const merged = columns.map(column => {
    // A side check and an edit may be made on different devices, and both must hold.
    const time = column.startsWith('sidesChecked') ? 'sidesCheckedAt' : 'updatedAt';
    return `${column} = iif(excluded.${time} > ifnull(${time}, 0), excluded.${column}, ${column})`;
  });
  const blanks = `(${columns.map(() => '?')})`;
  return inPages(rows, ROWS_A_STATEMENT).map(page => ({
    sql: `INSERT INTO ${table} (${columns}) VALUES ${page.map(() => blanks)}
      ON CONFLICT (id) DO UPDATE SET ${merged}`,
    params: page.flatMap(row => columns.map(column => row[column] ?? null)),
  }));
}

/** Adds the rows that are missing, and updates those of which the backup has a newer version. */
export async function mergeRows(
  db: Database,
  backup: BackupRows,
  { changed, mergedIds }: SubjectMatch,
): Promise<Statement[]> {
  const own: OwnCheck = (await readSettings(db)).preferences ?? {};
  const incoming: BackupRows = { ...backup, subjects: changed.map(subject => ({ ...subject })) };
  const tables = SUBJECT_TABLES.map(table => {
    const owner = SUBJECT_COLUMNS[table];
    const rows = (incoming[table] ?? []).map(row => ({
      ...withOwnCheck(row, own),
      [owner]: mergedIds.get(String(row[owner])) ?? row[owner],
    }));
    return addOrUpdate(db, table, rows);
  });
  return [...(await Promise.all(tables)).flat(), ...unlinkAcrossSubjects()];
}
