import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { logError } from '../logError';
import type { SqlConnection, SqlValue } from '../services/SqlConnection';

/** The database or an open transaction. */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

export interface Database extends Queryable {
  /** `callback` must query through `transaction`. Awaiting the database inside it deadlocks. */
  runTransaction<TResult>(callback: (transaction: Queryable) => Promise<TResult>): Promise<TResult>;
}

/** Statements and whole transactions share one mutex, so none joins another's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const transaction = createQueryable(connection);
  const database = createQueryable({
    executeStatement: (statement, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(statement, parameters)),
  });
  const runTransaction: Database['runTransaction'] = (callback) =>
    mutex.runExclusive(() => runAtomically(connection, () => callback(transaction)));

  return Object.assign(database, { runTransaction });
}

function createQueryable(connection: SqlConnection): Queryable {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      if (method === 'get') {
        throw new Error(
          'Query method get() is unsupported: await the query and take the first row',
        );
      }
      return { rows: await connection.executeStatement(statement, parameters) };
    },
    // drizzle ignores `casing` unless the options are the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

async function runAtomically<TResult>(
  connection: SqlConnection,
  callback: () => Promise<TResult>,
): Promise<TResult> {
  await connection.executeStatement('begin immediate', []);
  try {
    const result = await callback();
    await connection.executeStatement('commit', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already. The first error is the relevant one.
    await connection
      .executeStatement('rollback', [])
      .catch((rollbackError: unknown) => logError('Rollback failed', rollbackError));
    throw error;
  }
}
