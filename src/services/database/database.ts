import { createSignal, type Unsubscribe } from '../../utils/signal';
import { MIGRATIONS } from './migrations';
import type { SqlDriver, SqlValue, Statement } from './sqlDriver';

export interface Database {
  select<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** One transaction, after which the screens read again. */
  write(statements: Statement[]): Promise<void>;
  /** The same, for what no list shows. */
  writeQuietly(statements: Statement[]): Promise<void>;
  /** A write that deletes, after which the files hold nothing of what it deleted. */
  erase(statements: Statement[]): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
}

async function migrate(driver: SqlDriver): Promise<void> {
  const [row] = await driver.query('PRAGMA user_version');
  const found = Number(row.user_version);
  if (found > MIGRATIONS.length) {
    throw new Error('It was saved by a newer version of Mimetry. Update the app to open it.');
  }
  for (let version = found; version < MIGRATIONS.length; version++) {
    const steps = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
    await driver.batch(steps.map(sql => ({ sql })));
  }
}

/** The write-ahead log keeps old pages. If a full disk stops this, the next launch does it. */
async function emptyLog(driver: SqlDriver): Promise<void> {
  await driver.query('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.query('PRAGMA secure_delete = ON');
  await migrate(driver);
  // Only now, so that a migration can rebuild a table without setting off its cascades.
  await driver.query('PRAGMA foreign_keys = ON');
  await emptyLog(driver);
  const changed = createSignal();

  async function write(statements: Statement[]): Promise<void> {
    await driver.batch(statements);
    changed.emit();
  }

  return {
    select: <Row>(sql: string, params?: SqlValue[]) => driver.query(sql, params) as Promise<Row[]>,
    write,
    writeQuietly: statements => driver.batch(statements),
    async erase(statements) {
      await write(statements);
      await emptyLog(driver);
    },
    onChange: changed.subscribe,
  };
}
