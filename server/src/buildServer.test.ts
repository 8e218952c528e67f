import { expect } from 'vitest';
import { test } from '../test/fixtures';
import { runDuringOutage } from '../test/testDatabase';

test('GET /health gives 503 while the database is down', async ({ api, databaseUrl }) => {
  const response = await runDuringOutage(databaseUrl, () => api.sendRequest('GET', '/health'));

  expect(response).toMatchObject({ status: 503, body: { error: 'database_unavailable' } });
});

test('a valid token gives 500, not 401, while the database is down', async ({
  api,
  databaseUrl,
}) => {
  const { token } = await api.signIn();

  const response = await runDuringOutage(databaseUrl, () => api.getEntitlement(token));

  expect(response).toMatchObject({ status: 500, body: { message: 'Unexpected server error' } });
});

test('a failed query is logged without its parameters', async ({ api, databaseUrl, logLines }) => {
  await runDuringOutage(databaseUrl, () => api.listSubscriptions({ email: 'hidden@example.com' }));

  expect(logLines.join()).toContain('Unexpected server error');
  expect(logLines.join()).not.toContain('hidden');
});

test.for([
  ['malformed JSON', 400, '{"email":'],
  ['a body over 32 KiB', 413, { email: 'x'.repeat(32 * 1024) }],
])('%s gives %d', async ([, status, body], { api }) => {
  const response = await api.sendRequest('POST', '/sign-in-codes', { body });

  expect(response).toMatchObject({ status, body: { error: 'invalid_request' } });
});

test('an unknown route gives 404', async ({ api }) => {
  expect(await api.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { error: 'not_found' },
  });
});

test('API responses carry security headers', async ({ api }) => {
  const { headers } = await api.sendRequest('GET', '/plan');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('cross-origin requests are not allowed', async ({ api }) => {
  const response = await api.sendRequest('GET', '/plan', {
    headers: { origin: 'http://localhost:5173' },
  });

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
