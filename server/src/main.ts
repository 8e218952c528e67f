import { createSmtpMailer } from './auth/createSmtpMailer';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { openDatabase } from './database/openDatabase';
import { createModelDraftEngine } from './drafts/createModelDraftEngine';
import { exitWithStartupError, startServer } from './startServer';

try {
  const config = parseConfig(process.env);
  const database = await openDatabase(config.DATABASE_URL);
  const server = await buildServer({
    config,
    database,
    mailer: createSmtpMailer(config),
    draftEngine: createModelDraftEngine(config),
  });
  await startServer(server, { config, database });
} catch (error) {
  exitWithStartupError(error);
}
