import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { createTestClient } from './createTestClient';
import { test as baseTest } from './fixtures';
import { startServerProcess } from './startServerProcess';
import { runDuringOutage } from './testDatabase';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');

const test = baseTest
  .extend('buildDirectory', { scope: 'file' }, async () => {
    await promisify(execFile)(process.execPath, ['--import=tsx', 'build.ts'], {
      cwd: SERVER_DIRECTORY,
    });
    return join(SERVER_DIRECTORY, 'dist');
  })
  .extend('deploymentDirectory', async ({ buildDirectory }, { onCleanup }) => {
    const directory = await mkdtemp(join(tmpdir(), 'form-kiosk-server-'));
    onCleanup(() => rm(directory, { recursive: true }));
    await cp(buildDirectory, directory, { recursive: true });
    return directory;
  })
  .extend('serverProcess', async ({ deploymentDirectory, environment }, { onCleanup }) => {
    const serverProcess = await startServerProcess(['bin/server.mjs'], {
      cwd: deploymentDirectory,
      env: environment,
    });
    onCleanup(serverProcess.stopProcess);
    return serverProcess;
  })
  .extend('api', ({ serverProcess, inbox }) => createTestClient(serverProcess.url, inbox));

test('outside the checkout, the build takes an account from sign-in to Pro', async ({ api }) => {
  const { token } = await api.createActiveSubscription();

  expect((await api.getEntitlement(token)).body.active).toBe(true);
});

test('the build serves the assets of the checkout page', async ({ api }) => {
  expect(await api.sendRequest('GET', '/assets/fonts/onest.woff2')).toMatchObject({ status: 200 });
});

test('the build has no default secrets', async ({ deploymentDirectory }) => {
  const starting = startServerProcess(['bin/server.mjs'], { cwd: deploymentDirectory, env: {} });

  await expect(starting).rejects.toThrow(
    /exitCode=1.*AUTH_SECRET: Required.*ADMIN_TOKEN: Required/s,
  );
});

test('the build recovers after a database outage', async ({ api, databaseUrl }) => {
  const { token } = await api.signIn();

  await runDuringOutage(databaseUrl, () => api.getEntitlement(token));

  expect(await api.getEntitlement(token)).toMatchObject({ status: 200 });
});

test('SIGTERM lets a request in progress finish', async ({ api, serverProcess, modelServer }) => {
  const { token } = await api.signIn();
  const body = { prompt: 'visitor sign-in', maxQuestionCount: 5 };
  const response = api.sendRequest('POST', '/drafts', { token, body });
  const [, modelResponse] = await modelServer.waitForRequest();

  const exitCode = serverProcess.stopProcess();
  await expect.poll(serverProcess.getOutput, { timeout: 10_000 }).toContain('Shutting down');
  modelResponse.end('{"choices":[{"finish_reason":"stop","message":{"content":"[]"}}]}');

  expect(await response).toMatchObject({ status: 200 });
  expect(await exitCode).toBe(0);
});
