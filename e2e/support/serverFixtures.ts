import { resolve } from 'node:path';
import { createTestClient } from '../../server/test/createTestClient';
import { startServerProcess } from '../../server/test/startServerProcess';
import { startSmtpInbox } from '../../server/test/startSmtpInbox';
import { createTestDatabase, dropTestDatabase } from '../../server/test/testDatabase';
import { test as baseTest } from './fixtures';

/** `server` is the API server on an empty database, sending mail over SMTP to `server.inbox`. */
export const test = baseTest.extend({
  server: async ({ page }, runTest) => {
    const databaseUrl = await createTestDatabase();
    const inbox = await startSmtpInbox();
    const serverProcess = await startServerProcess(['--import=tsx', 'dev/main.ts'], {
      cwd: resolve(__dirname, '../../server'),
      env: { PORT: '0', DATABASE_URL: databaseUrl, SMTP_URL: inbox.url },
    });
    await runTest({
      inbox,
      api: createTestClient(serverProcess.url, inbox),
      url: serverProcess.url,
      queryParameters: { pro: 'server', apiPort: new URL(serverProcess.url).port },
    });
    await page.close();
    await serverProcess.stopProcess();
    await inbox.close();
    await dropTestDatabase(databaseUrl);
  },
});
