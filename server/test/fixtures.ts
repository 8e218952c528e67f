import { countBy, range } from 'es-toolkit';
import { test as baseTest, vi } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/developmentEnvironment';
import { createSmtpMailer } from '../src/auth/createSmtpMailer';
import { buildServer } from '../src/buildServer';
import { parseConfig } from '../src/config';
import { openDatabase } from '../src/database/openDatabase';
import { createModelDraftEngine } from '../src/drafts/createModelDraftEngine';
import { createTestClient } from './createTestClient';
import { startModelServer } from './startModelServer';
import { startSmtpInbox } from './startSmtpInbox';
import { createTestDatabase, dropTestDatabase } from './testDatabase';

const START_TIME = '2027-03-01T00:00:00Z';

/** Each test starts with empty tables, and with `Date` frozen at `START_TIME`. */
export const test = baseTest
  .extend('databaseUrl', { scope: 'file' }, () => createTestDatabase())
  .extend('database', { scope: 'file' }, async ({ databaseUrl }, { onCleanup }) => {
    const database = await openDatabase(databaseUrl);
    onCleanup(async () => {
      await database.$client.end();
      await dropTestDatabase(databaseUrl);
    });
    return database;
  })
  .extend('initialState', { auto: true }, async ({ database, onTestFinished }) => {
    await database.execute('delete from users; delete from sign_in_codes; delete from rate_limits');
    vi.setSystemTime(START_TIME);
    onTestFinished(() => vi.useRealTimers());
  })
  .extend('inbox', async ({ onTestFinished }) => {
    const inbox = await startSmtpInbox();
    onTestFinished(inbox.close);
    return inbox;
  })
  .extend('modelServer', async ({ onTestFinished }) => {
    const modelServer = await startModelServer();
    onTestFinished(modelServer.close);
    return modelServer;
  })
  .extend('environment', ({ databaseUrl, inbox, modelServer }) => ({
    ...DEVELOPMENT_ENVIRONMENT,
    PORT: '0',
    LOG_LEVEL: 'info',
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MODEL_BASE_URL: modelServer.baseUrl,
    MODEL_NAME: 'test-model',
  }))
  .extend('logLines', () => [])
  .extend('startInstance', ({ environment, inbox, logLines, onTestFinished }) => {
    return async (overrides = {}) => {
      const config = parseConfig({ ...environment, ...overrides });
      const database = await openDatabase(config.DATABASE_URL);
      const server = await buildServer({
        config,
        database,
        mailer: createSmtpMailer(config),
        draftEngine: createModelDraftEngine(config),
        logStream: { write: (line) => logLines.push(line) },
      });
      onTestFinished(async () => {
        server.server.closeAllConnections();
        await server.close();
        await database.$client.end();
      });
      return createTestClient(await server.listen({ host: config.HOST, port: 0 }), inbox);
    };
  })
  .extend('api', ({ startInstance }) => startInstance());

/** Sends `requestCount` requests at once, and counts the responses by status code. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(range(requestCount).map((index) => sendRequest(index)));
  return countBy(responses, ({ status }) => status);
}
