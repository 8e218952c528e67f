import { expect } from 'vitest';
import { createTestClient } from '../test/createTestClient';
import { test as baseTest } from '../test/fixtures';
import { startServerProcess } from '../test/startServerProcess';

const test = baseTest
  .extend('serverProcess', { scope: 'file' }, async ({ databaseUrl }, { onCleanup }) => {
    const serverProcess = await startServerProcess(['--import=tsx', 'main.ts'], {
      cwd: import.meta.dirname,
      env: { PORT: '0', DATABASE_URL: databaseUrl },
    });
    onCleanup(serverProcess.stopProcess);
    return serverProcess;
  })
  .extend('api', ({ serverProcess }) => createTestClient(serverProcess.url));

test('the development server prints sign-in codes', async ({ api, serverProcess }) => {
  await api.requestCode('owner@example.com');

  await expect.poll(serverProcess.getOutput).toMatch(/Sign-in code for owner@example.com: \d{6}/);
});

test.for([
  ['http://localhost:5173', 'http://localhost:5173'],
  ['https://example.com', undefined],
])('the development server answers origin %s with %s', async ([origin, expected], { api }) => {
  const { headers } = await api.sendRequest('GET', '/plan', { headers: { origin } });

  expect(headers['access-control-allow-origin']).toBe(expected);
});
