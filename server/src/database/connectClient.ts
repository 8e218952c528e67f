import { Client } from 'pg';

export const CONNECTION_TIMEOUT_MILLISECONDS = 5_000;

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${cause.message || cause.code}). Start PostgreSQL or correct DATABASE_URL.`,
      { cause },
    );
  });
  return client;
}
