import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/services/SqlConnection';

/** Real SQLite, compiled to WebAssembly, for the preview and the tests. */
export function createWasmSqlConnection(database: Database): SqlConnection {
  return {
    async executeStatement(statement, parameters) {
      // On a device, op-sqlite ignores everything after the first statement.
      if (/;\s*\S/.test(statement)) {
        throw new Error(`Expected one SQL statement: statement=${statement}`);
      }
      return database.selectArrays(statement, parameters.length > 0 ? parameters : undefined);
    },
  };
}
