// One open SQLite connection.

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement with bound values, and returns its rows as arrays. */
  query(sql: string, values: SqlValue[]): Promise<unknown[][]>;
  /** Runs any number of statements that take no values. */
  execute(sql: string): Promise<void>;
}
