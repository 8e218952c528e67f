import { wrap } from 'comlink';
import { noop } from 'es-toolkit';
import type { SqlConnection } from '../../../src/services/SqlConnection';
import { findQueryParameter } from '../findQueryParameter';

/** Statements that match the `sqlError` parameter fail, and those that match `sqlHang` never end. */
export async function openWorkerSqlConnection(storageName: string): Promise<SqlConnection> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const connection =
    await wrap<(storageName: string) => Promise<SqlConnection>>(worker)(storageName);
  return {
    async executeStatement(statement, parameters) {
      if (matchesQueryParameter('sqlError', statement)) {
        throw new Error('Simulated SQLITE_FULL: database or disk is full');
      }
      if (matchesQueryParameter('sqlHang', statement)) {
        return new Promise(noop);
      }
      return connection.executeStatement(statement, parameters);
    },
  };
}

function matchesQueryParameter(name: string, statement: string): boolean {
  const pattern = findQueryParameter(name);
  return pattern !== undefined && new RegExp(pattern).test(statement);
}
