import { escapeIdentifier, type QueryResult } from 'pg';
import { connectClient } from '../src/database/connectClient';

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const statement = 'select 1 from pg_database where datname = $1';
  const { rowCount } = await executeMaintenanceStatement(databaseUrl, statement, [name]);
  if (rowCount === 0) {
    await executeMaintenanceStatement(databaseUrl, `create database ${escapeIdentifier(name)}`);
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Executes `statement` in the `postgres` database of the cluster at `databaseUrl`. */
export async function executeMaintenanceStatement(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}
