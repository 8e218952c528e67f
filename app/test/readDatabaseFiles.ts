/** Returns the bytes of the database file and of its write-ahead log, read through SQLite's VFS. */
export function readDatabaseFiles({ sqliteDatabase }) {
  const { capi } = globalThis.sqlite;
  return {
    database: readOpenFile(sqliteDatabase, capi.SQLITE_FCNTL_FILE_POINTER),
    writeAheadLog: readOpenFile(sqliteDatabase, capi.SQLITE_FCNTL_JOURNAL_POINTER),
  };
}

export function hasTextInDatabaseFiles({ connection }, text) {
  return Object.values(readDatabaseFiles(connection)).some((bytes) => bytes.includes(text));
}

function readOpenFile(sqliteDatabase, fileControlCode) {
  const { capi, wasm } = globalThis.sqlite;
  return wasm.scopedAllocCall(() => {
    const resultPointer = wasm.scopedAlloc(8);
    capi.sqlite3_file_control(sqliteDatabase, 'main', fileControlCode, resultPointer);
    const filePointer = wasm.peekPtr(resultPointer);
    const methods = new capi.sqlite3_io_methods(new capi.sqlite3_file(filePointer).$pMethods);

    wasm.functionEntry(methods.$xFileSize)(filePointer, resultPointer);
    const byteCount = Number(wasm.peek64(resultPointer));
    const bufferPointer = wasm.scopedAlloc(Math.max(byteCount, 1));
    wasm.functionEntry(methods.$xRead)(filePointer, bufferPointer, byteCount, 0n);
    return Buffer.from(wasm.heap8u().slice(bufferPointer, bufferPointer + byteCount));
  });
}
