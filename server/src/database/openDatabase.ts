import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../directories';
import { connectClient, CONNECTION_TIMEOUT_MILLISECONDS } from './connectClient';

const QUERY_TIMEOUT_MILLISECONDS = 8_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };

/** Applies pending migrations and returns a connection pool. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  await applyMigrations(databaseUrl);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
    query_timeout: QUERY_TIMEOUT_MILLISECONDS,
  });
  // Without listeners, a lost connection ends the process. The affected queries reject by
  // themselves, and the pool reconnects on the next query.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Use this instead of `database.transaction`, which leaks its connection if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback);
  } finally {
    client.release();
  }
}

async function applyMigrations(databaseUrl: string): Promise<void> {
  const connection = drizzle(await connectClient(databaseUrl));
  try {
    // Serializes instances that start together. Closing the connection releases the lock.
    await connection.execute(sql`select pg_advisory_lock(hashtext('form_kiosk_migrations'))`);
    await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await connection.$client.end();
  }
}
