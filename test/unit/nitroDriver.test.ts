import { openDatabase } from '../../src/services/database/database';
import { nitroDriver } from '../../src/services/phone/nitroDriver';
import { addSubject, memoryDriver } from '../standins/memoryDatabase';

/** Real SQLite behind nitro-sqlite's calls, which read a list of lists as one run for each. */
async function nitroConnection(): Promise<any> {
  const sqlite = await memoryDriver();
  return {
    executeAsync: async (sql: string, params: any[]) => ({
      rows: { _array: await sqlite.query(sql, params) },
    }),
    executeBatchAsync: (commands: { query: string; params?: any[] }[]) =>
      sqlite.batch(
        commands.flatMap(({ query, params }) =>
          (params?.every(Array.isArray) ? params : [params]).map(run => ({
            sql: query,
            params: run,
          })),
        ),
      ),
  };
}

it('migrates, writes and reads through the phone’s driver', async () => {
  const driver = await nitroDriver(await nitroConnection());
  await addSubject(await openDatabase(driver), 'P-007');
  expect(await driver.query('SELECT code FROM subjects WHERE code = ?', ['P-007'])).toEqual([
    { code: 'P-007' },
  ]);
});

it('runs a statement whose list of parameters is empty', async () => {
  const driver = await nitroDriver(await nitroConnection());
  await driver.batch([
    { sql: 'CREATE TABLE notes (text)' },
    { sql: `INSERT INTO notes VALUES ('kept')`, params: [] },
  ]);
  expect(await driver.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
