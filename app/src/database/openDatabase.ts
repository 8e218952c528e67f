import { sql } from 'drizzle-orm';
import type { SqlConnection } from '../services/SqlConnection';
import { createDatabase, type Database } from './createDatabase';
import migrationStatements from './migrations/statements.json';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // Verified on SQLite 3.55. Version 3.53 leaves copies of rows in the pages that it rebalances.
  'secure_delete = ON',
  // On Android, SQLite has no writable directory for the temporary files of a large statement.
  'temp_store = MEMORY',
];

export class NewerDatabaseError extends Error {}

/** Applies pending `migrations`. `user_version` is the number of applied migrations. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: string[][] = migrationStatements,
): Promise<Database> {
  const database = createDatabase(connection);
  const [versionRow] = await database.values<[number]>(sql`pragma user_version`);
  const storedVersion = versionRow?.[0] ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Database is newer than the app: storedVersion=${storedVersion}, supportedVersion=${migrations.length}`,
    );
  }
  if (storedVersion === 0) {
    // Shrinks the file after a deletion. It must precede `journal_mode`, which writes the header.
    await database.run(sql`pragma auto_vacuum = FULL`);
  }
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.run(sql.raw(`pragma ${pragma}`));
  }

  // With foreign keys on, a migration that rebuilds a table would delete its child rows.
  await database.run(sql`pragma foreign_keys = OFF`);
  for (const [index, statements] of migrations.entries()) {
    if (index >= storedVersion) {
      await applyMigration(database, statements, index + 1);
    }
  }
  await database.run(sql`pragma foreign_keys = ON`);
  return database;
}

function applyMigration(database: Database, statements: string[], version: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const statement of [...statements, `pragma user_version = ${version}`]) {
      await transaction.run(sql.raw(statement));
    }
  });
}
