import type { SqlDriver } from '../../src/services/database/sqlDriver';

/** Dies in the middle of a transaction, after so many written statements, and stays dead. */
export function dyingDriver(driver: SqlDriver, statementsLeft: number) {
  const dying = {
    dead: false,
    query: (sql, params) =>
      dying.dead ? Promise.reject(new Error('Killed')) : driver.query(sql, params),
    batch(statements) {
      const reached = statements.slice(0, statementsLeft);
      statementsLeft -= reached.length;
      dying.dead ||= reached.length < statements.length;
      return driver.batch(dying.dead ? [...reached, { sql: 'SELECT killed' }] : reached);
    },
  };
  return dying;
}
