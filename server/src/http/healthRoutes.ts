import { sql } from 'drizzle-orm';
import type { FastifyPluginAsync } from 'fastify';
import type { Database } from '../database/openDatabase';
import { ApiError } from './ApiError';

export const healthRoutes: FastifyPluginAsync<{ database: Database }> = async (
  server,
  { database },
) => {
  server.get('/health', async () => {
    try {
      await database.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError('database_unavailable', 'The database is unreachable', { cause });
    }
    return { status: 'ok' };
  });
};
