import type { Database } from './database';
import type { SqlRow, SqlValue, Statement } from './sqlDriver';

/** A table whose columns are a model's fields. */
export interface Table<Model> {
  /** Inserts the row, or updates the one with its id. */
  save(model: Model): Statement;
  update(id: string, changes: Partial<Model>): Statement;
  remove(id: string): Statement;
  get(db: Database, id: string): Promise<Model | null>;
  /** `clause` is what follows WHERE, with `?` for every value. */
  where(db: Database, clause: string, params?: SqlValue[]): Promise<Model[]>;
  fromRow(row: SqlRow): Model;
}

/** `id IN ${ID_LIST}` takes any number of ids as one parameter, made by `JSON.stringify`. */
export const ID_LIST = '(SELECT value FROM json_each(?))';

export function defineTable<Model extends { id: string }>(
  name: string,
  jsonColumns: readonly (keyof Model & string)[] = [],
): Table<Model> {
  function toRow(model: Partial<Model>): [columns: string[], values: SqlValue[]] {
    const entries = Object.entries(model).filter(([, value]) => value !== undefined);
    const isJson = (column: string): boolean => jsonColumns.some(json => json === column);
    return [
      entries.map(([column]) => column),
      entries.map(([column, value]) =>
        value !== null && isJson(column) ? JSON.stringify(value) : value,
      ),
    ];
  }

  function fromRow(row: SqlRow): Model {
    const model: Record<string, unknown> = { ...row };
    for (const column of jsonColumns) {
      model[column] = JSON.parse(String(row[column]));
    }
    return model as Model;
  }

  async function where(db: Database, clause: string, params?: SqlValue[]): Promise<Model[]> {
    return (await db.select<SqlRow>(`SELECT * FROM ${name} WHERE ${clause}`, params)).map(fromRow);
  }

  return {
    save(model) {
      const [columns, params] = toRow(model);
      // Not INSERT OR REPLACE, whose delete would cascade to the row's children.
      const sql = `INSERT INTO ${name} (${columns}) VALUES (${columns.map(() => '?')})
        ON CONFLICT (id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`)}`;
      return { sql, params };
    },
    update(id, changes) {
      const [columns, values] = toRow(changes);
      const sql = `UPDATE ${name} SET ${columns.map(column => `${column} = ?`)} WHERE id = ?`;
      return { sql, params: [...values, id] };
    },
    remove: id => ({ sql: `DELETE FROM ${name} WHERE id = ?`, params: [id] }),
    get: async (db, id) => (await where(db, 'id = ?', [id]))[0] ?? null,
    where,
    fromRow,
  };
}
