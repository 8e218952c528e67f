import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { countStatuses, test } from '../../test/fixtures';

const submitIncorrectCodes = (api, count) => countStatuses(count, () => api.submitCode('000000'));

const requestCodeAsClient = (api, index, clientAddress) =>
  api.requestCode(`owner${index}@example.com`, { 'x-forwarded-for': clientAddress });

test('two instances together send an address 5 codes an hour', async ({ startInstance }) => {
  const instances = [await startInstance(), await startInstance()];

  const statusCounts = await countStatuses(20, (index) => instances[index % 2].requestCode());

  expect(statusCounts).toEqual({ 204: 5, 429: 15 });
});

test('two instances together check 5 of 50 concurrent guesses', async ({ startInstance }) => {
  const instances = [await startInstance(), await startInstance()];

  const statusCounts = await countStatuses(50, (index) =>
    instances[index % 2].submitCode('000000'),
  );

  expect(statusCounts).toEqual({ 400: 5, 429: 45 });
});

test('a new code does not reset the failure count', async ({ api }) => {
  await submitIncorrectCodes(api, 5);

  expect(await api.submitCode(await api.receiveCode())).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
    body: { error: 'rate_limited', retryAfterSeconds: 900 },
  });
});

test('sign-in works again 15 minutes after 5 failures', async ({ api }) => {
  await submitIncorrectCodes(api, 5);
  vi.setSystemTime('2027-03-01T00:15:00Z');

  expect(await api.submitCode(await api.receiveCode())).toMatchObject({ status: 201 });
});

test('20 failures block an address for the rest of the day', async ({ api }) => {
  for (const hour of range(1, 5)) {
    await submitIncorrectCodes(api, 5);
    vi.setSystemTime(`2027-03-01T0${hour}:00:00Z`);
  }

  const response = await api.submitCode(await api.receiveCode());

  expect(response.body.retryAfterSeconds).toBe(20 * 3600);
});

test('one address can sign in on 8 devices in a row', async ({ api }) => {
  const statuses = [];
  while (statuses.length < 8) {
    statuses.push((await api.submitCode(await api.receiveCode())).status);
  }

  expect(statuses).toEqual(Array(8).fill(201));
});

test('a client can make 60 attempts an hour across addresses', async ({ api }) => {
  const statusCounts = await countStatuses(61, (index) =>
    api.submitCode('000000', `owner${index}@example.com`),
  );

  expect(statusCounts).toEqual({ 400: 60, 429: 1 });
});

test('X-Forwarded-For from an untrusted peer does not raise the send limit', async ({ api }) => {
  const statusCounts = await countStatuses(31, (index) =>
    requestCodeAsClient(api, index, `192.0.2.${index}`),
  );

  expect(statusCounts).toEqual({ 204: 30, 429: 1 });
});

test('clients behind a trusted proxy have separate send limits', async ({ startInstance }) => {
  const api = await startInstance({ TRUSTED_PROXIES: '127.0.0.1' });

  const statusCounts = await countStatuses(31, (index) =>
    requestCodeAsClient(api, index, `192.0.2.${index}`),
  );

  expect(statusCounts).toEqual({ 204: 31 });
});
