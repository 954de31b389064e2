export type SqlValue = string | number | ArrayBuffer | null;
export type SqlRow = Record<string, SqlValue>;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection. Calls take effect in the order that they are made. */
export interface SqlDriver {
  /** Runs one statement outside any transaction. */
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs the statements, of which there is at least one, in one transaction. */
  batch(statements: Statement[]): Promise<void>;
}
