import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfAbsent,
  executeMaintenanceStatement,
  getDatabaseName,
  replaceDatabaseName,
} from '../dev/databaseAdministration';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/developmentEnvironment';

/** Creates an empty database with a unique name, and resolves to its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEVELOPMENT_ENVIRONMENT.DATABASE_URL,
    `form_kiosk_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database ${getDatabaseName(databaseUrl)} with (force)`;
  await executeMaintenanceStatement(databaseUrl, statement);
}

/** Drops every connection and refuses new ones, as a restart does, while `callback` runs. */
export async function runDuringOutage<Result>(
  databaseUrl: string,
  callback: () => Promise<Result>,
): Promise<Result> {
  const name = getDatabaseName(databaseUrl);
  await executeMaintenanceStatement(databaseUrl, `alter database ${name} allow_connections false`);
  await executeMaintenanceStatement(
    databaseUrl,
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
    [name],
  );
  try {
    return await callback();
  } finally {
    await executeMaintenanceStatement(databaseUrl, `alter database ${name} allow_connections true`);
  }
}
