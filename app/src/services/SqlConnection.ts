export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes exactly one statement, and returns its rows as arrays of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
