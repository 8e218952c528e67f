import closeWithGrace from 'close-with-grace';
import { minutesToMilliseconds } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import { CLOUD_DRAFT_TIMEOUT_MILLISECONDS } from '@form-kiosk/domain';
import type { Config } from './config';
import { deleteExpiredRows } from './database/deleteExpiredRows';
import type { Database } from './database/openDatabase';
import { serializeError } from './http/serializeError';

const CLEANUP_INTERVAL_MILLISECONDS = minutesToMilliseconds(10);
/** Drafting is the slowest request that shutdown waits for. */
const SHUTDOWN_TIMEOUT_MILLISECONDS = CLOUD_DRAFT_TIMEOUT_MILLISECONDS + 5_000;

/** Listens until a termination signal, then drains open requests. Resolves to the base URL. */
export function startServer(
  server: FastifyInstance,
  { config, database }: { config: Config; database: Database },
): Promise<string> {
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      server.log.error({ error: serializeError(error) }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MILLISECONDS);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MILLISECONDS }, async ({ err: error }) => {
    if (error) {
      server.log.error({ error: serializeError(error) }, 'Stopping after an uncaught error');
    }
    server.log.info('Shutting down');
    clearInterval(cleanupTimer);
    // `close` would otherwise wait for the keep-alive timeout of each connection that is now busy.
    server.server.keepAliveTimeout = 1;
    await server.close();
    await database.$client.end();
  });

  return server.listen({ host: config.HOST, port: config.PORT });
}

export function exitWithStartupError(error: unknown): never {
  const reason = error instanceof Error ? error.message : String(error);
  console.error(`The API server did not start. ${reason}`);
  process.exit(1);
}
