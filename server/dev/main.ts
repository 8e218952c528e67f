import cors from '@fastify/cors';
import { createSmtpMailer } from '../src/auth/createSmtpMailer';
import { buildServer } from '../src/buildServer';
import { parseConfig } from '../src/config';
import { openDatabase } from '../src/database/openDatabase';
import { createModelDraftEngine } from '../src/drafts/createModelDraftEngine';
import { exitWithStartupError, startServer } from '../src/startServer';
import { consoleMailer } from './consoleMailer';
import { createDatabaseIfAbsent } from './databaseAdministration';
import { DEVELOPMENT_ENVIRONMENT } from './developmentEnvironment';
import { fakeDraftEngine } from './fakeDraftEngine';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

try {
  const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, ...process.env });
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const database = await openDatabase(config.DATABASE_URL);
  const server = await buildServer({
    config,
    database,
    mailer: process.env.SMTP_URL ? createSmtpMailer(config) : consoleMailer,
    draftEngine: config.MODEL_BASE_URL ? createModelDraftEngine(config) : fakeDraftEngine,
  });
  // Only the browser preview needs CORS. The native app sends no Origin header.
  await server.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, methods: 'GET,POST,DELETE' });
  const serverUrl = await startServer(server, { config, database });
  console.log(`API server listening at ${serverUrl}`);
} catch (error) {
  exitWithStartupError(error);
}
