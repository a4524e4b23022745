export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement. Each row is its column values in order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that take no parameters. */
  script(sql: string): Promise<void>;
}
