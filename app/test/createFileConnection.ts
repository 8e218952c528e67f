import { createTestConnection } from './createTestServices';

/** A connection to a database file with a write-ahead log. The file starts as `initialBytes`. */
export function createFileConnection(initialBytes) {
  const { capi, oo1, wasm } = globalThis.sqlite;
  const path = `/${crypto.randomUUID()}.db`;
  if (initialBytes !== undefined) {
    const pointer = wasm.alloc(initialBytes.length);
    wasm.heap8u().set(initialBytes, pointer);
    capi.sqlite3_js_posix_create_file(path, pointer, initialBytes.length);
  }
  const sqliteDatabase = new oo1.DB(path);
  // The WebAssembly build lacks shared memory, so it has a write-ahead log only in this mode.
  sqliteDatabase.exec('pragma locking_mode = exclusive');
  return createTestConnection(sqliteDatabase);
}
