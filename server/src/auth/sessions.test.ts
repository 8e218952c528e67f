import { randomUUID } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures';
import { checkouts, payments, sessions, subscriptions, users } from '../database/schema';
import { createSessionLoader } from './createSessionLoader';

test.for([
  ['missing', () => undefined],
  ['malformed', () => 'not-a-token'],
  ['unsigned', (claims) => new UnsecuredJWT(claims).encode()],
  [
    'signed with another key',
    (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
  ],
])('a token that is %s gives 401', async ([, buildToken], { api }) => {
  const { token } = await api.signIn();

  const response = await api.getEntitlement(await buildToken(decodeJwt(token)));

  expect(response).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
});

test.for([
  ['2029-02-27T00:00:00Z', 200],
  ['2029-03-02T00:00:00Z', 401],
])('a token from March 2027 used at %s gives %d', async ([time, status], { api }) => {
  const { token } = await api.signIn();
  vi.setSystemTime(time);

  expect(await api.getEntitlement(token)).toMatchObject({ status });
});

test('signing out revokes the token on every instance', async ({ api, startInstance }) => {
  const otherApi = await startInstance();
  const { token } = await api.signIn();
  await otherApi.getEntitlement(token);

  await api.sendRequest('DELETE', '/sessions/current', { token });

  expect(await otherApi.getEntitlement(token)).toMatchObject({ status: 401 });
});

test('signing out leaves other devices signed in', async ({ api }) => {
  const phoneSession = await api.signIn();
  const tabletSession = await api.signIn();

  await api.sendRequest('DELETE', '/sessions/current', { token: phoneSession.token });

  expect(await api.getEntitlement(tabletSession.token)).toMatchObject({ status: 200 });
});

test('deleting the account revokes the tokens of other devices', async ({ api }) => {
  const phoneSession = await api.signIn();
  const tabletSession = await api.signIn();

  await api.sendRequest('DELETE', '/account', { token: phoneSession.token });

  expect(await api.getEntitlement(tabletSession.token)).toMatchObject({ status: 401 });
});

test('deleting the account removes all of its rows', async ({ api, database }) => {
  const { token } = await api.createActiveSubscription();

  await api.sendRequest('DELETE', '/account', { token });

  const tables = [users, sessions, checkouts, subscriptions, payments];
  expect(await Promise.all(tables.map((table) => database.$count(table)))).toEqual([0, 0, 0, 0, 0]);
});

test('a batch of lookups returns each session in the order requested', async ({
  api,
  database,
}) => {
  const [first, second] = [await api.signIn('a@example.com'), await api.signIn('b@example.com')];
  const sessionIds = [decodeJwt(second.token).jti, randomUUID(), decodeJwt(first.token).jti];

  const loadedSessions = await createSessionLoader(database).loadMany(sessionIds);

  expect(loadedSessions.map((session) => session?.userId)).toEqual([
    second.userId,
    undefined,
    first.userId,
  ]);
});
