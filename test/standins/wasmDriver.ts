import type { Database as Connection, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlRow, SqlValue, Statement } from '../../src/services/database/sqlDriver';

function rowsOf(statement: PreparedStatement, params: SqlValue[] = []): SqlRow[] {
  if (params.length > 0) {
    statement.bind(params);
  }
  const rows: SqlRow[] = [];
  const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
  while (statement.step()) {
    const row: SqlRow = {};
    names.forEach((name, at) => {
      const value = statement.get(at);
      row[name] = (value instanceof Uint8Array ? value.buffer : value) as SqlValue;
    });
    rows.push(row);
  }
  statement.reset();
  return rows;
}

/** SQLite's WebAssembly build, in memory for tests and on OPFS in the browser. */
export function wasmDriver(connection: Connection): SqlDriver {
  function run(statements: Statement[]): SqlRow[] {
    const prepared: Record<string, PreparedStatement> = {};
    try {
      return statements.flatMap(({ sql, params }) =>
        rowsOf((prepared[sql] ??= connection.prepare(sql)), params),
      );
    } finally {
      Object.values(prepared).forEach(statement => statement.finalize());
    }
  }

  return {
    query: async (sql, params) => run([{ sql, params }]),
    async batch(statements) {
      try {
        run([{ sql: 'BEGIN' }, ...statements, { sql: 'COMMIT' }]);
      } catch (cause) {
        try {
          run([{ sql: 'ROLLBACK' }]);
        } catch {
          // A full disk has rolled it back already.
        }
        throw cause;
      }
    },
  };
}

/** Gives real full-disk errors once this many more kilobytes are used. */
export async function limitStorage(driver: SqlDriver, spareKb = 0): Promise<void> {
  const [{ page_count, page_size }] = await driver.query(
    'SELECT * FROM pragma_page_count, pragma_page_size',
  );
  const sparePages = Math.floor((1024 * spareKb) / Number(page_size));
  await driver.query(`PRAGMA max_page_count = ${Number(page_count) + sparePages}`);
}

export const freeStorage = (driver: SqlDriver): Promise<void> => limitStorage(driver, 2 ** 30);
