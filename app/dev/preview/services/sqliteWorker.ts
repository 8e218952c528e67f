import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { SqlConnection } from '../../../src/services/SqlConnection';
import { createWasmSqlConnection } from '../../fakes/createWasmSqlConnection';

expose(async function openConnection(storageName: string): Promise<SqlConnection> {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: storageName });
  const database = new pool.OpfsSAHPoolDb('/form-kiosk.sqlite');
  // This file system has no shared memory, so the write-ahead log needs an exclusive lock.
  database.exec('pragma locking_mode = EXCLUSIVE');
  return proxy(createWasmSqlConnection(database));
});
