import type { NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow } from '../database/sqlDriver';

type Connection = Pick<NitroSQLiteConnection, 'executeAsync' | 'executeBatchAsync'>;

/**
 * Uses only the calls that nitro-sqlite queues in order. Its synchronous ones throw while those
 * run, and its `transaction` reports a full disk as "cannot rollback".
 */
export async function nitroDriver(connection: Connection): Promise<SqlDriver> {
  await connection.executeAsync('PRAGMA journal_mode = WAL');
  // nitro-sqlite's default could lose the last writes when the battery dies.
  await connection.executeAsync('PRAGMA synchronous = FULL');
  // Android has no temporary folder that SQLite can find, and nothing should spill there anyway.
  await connection.executeAsync('PRAGMA temp_store = MEMORY');
  return {
    async query(sql, params) {
      return (await connection.executeAsync<SqlRow>(sql, params)).rows._array;
    },
    async batch(statements) {
      // It takes an empty list of parameters to mean "run this no times".
      await connection.executeBatchAsync(
        statements.map(({ sql, params }) => ({
          query: sql,
          params: params?.length ? params : undefined,
        })),
      );
    },
  };
}
