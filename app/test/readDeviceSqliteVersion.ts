import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** Returns the version of the SQLite source that op-sqlite compiles into the app. */
export function readDeviceSqliteVersion() {
  const packageDirectory = dirname(require.resolve('@op-engineering/op-sqlite/package.json'));
  const header = readFileSync(`${packageDirectory}/cpp/sqlite3.h`, 'utf8');
  return /^#define SQLITE_VERSION +"(.+)"/m.exec(header)?.[1];
}
