import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { EMAIL } from '../../test/createTestClient';
import { countStatuses, test } from '../../test/fixtures';
import { sessions, signInCodes } from '../database/schema';
import { createSignInCodeStore } from './SignInCodeStore';

test('a code is mailed to the normalized address only', async ({ api, inbox }) => {
  await api.requestCode(" O'Neil+Expo@Example.co.uk ");

  expect(inbox.messages).toMatchObject([{ recipients: ["o'neil+expo@example.co.uk"] }]);
});

test('the mailed code gives a token that the API accepts', async ({ api }) => {
  const { token } = await api.signIn();

  expect(await api.getEntitlement(token)).toMatchObject({ status: 200 });
});

test('addresses that differ in case and spaces share one account', async ({ api }) => {
  const firstSession = await api.signIn('owner@example.com');
  const secondSession = await api.signIn('  Owner@Example.COM ');

  expect(secondSession.userId).toBe(firstSession.userId);
});

test.for([
  'owner',
  'a@b..com',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('the invalid address %j is rejected', async (email, { api }) => {
  expect(await api.requestCode(email)).toMatchObject({
    status: 400,
    body: { error: 'invalid_request' },
  });
});

test('neither the code nor the address is stored', async ({ api, database }) => {
  const code = await api.receiveCode();

  const [row] = await database.select().from(signInCodes);

  expect(JSON.stringify(row)).not.toMatch(new RegExp(`${code}|${EMAIL}`));
});

test('a stored code cannot be verified without AUTH_SECRET', async ({ api, startInstance }) => {
  const otherApi = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

  const response = await otherApi.submitCode(await api.receiveCode());

  expect(response.body.error).toBe('invalid_code');
});

test.for([
  ['2027-03-01T00:09:59.999Z', 201],
  ['2027-03-01T00:10:00.000Z', 400],
])('a code sent at midnight and used at %s gives %d', async ([time, status], { api }) => {
  const code = await api.receiveCode();
  vi.setSystemTime(time);

  expect(await api.submitCode(code)).toMatchObject({ status });
});

test('a code works only once', async ({ api }) => {
  const code = await api.receiveCode();
  await api.submitCode(code);

  expect(await api.submitCode(code)).toMatchObject({ body: { error: 'invalid_code' } });
});

test('a code does not work for another address', async ({ api }) => {
  const code = await api.receiveCode();

  expect(await api.submitCode(code, 'other@example.com')).toMatchObject({ status: 400 });
});

test('a new code replaces the previous one', async ({ api }) => {
  const previousCode = await api.receiveCode();
  await api.receiveCode();

  expect(await api.submitCode(previousCode)).toMatchObject({ status: 400 });
});

test('responses are the same for a known and an unknown address', async ({ api }) => {
  await api.signIn('known@example.com');
  async function listResponses(email) {
    const responses = [await api.submitCode('000000', email), await api.requestCode(email)];
    return responses.map(({ status, body }) => ({ status, body }));
  }

  expect(await listResponses('known@example.com')).toEqual(await listResponses('new@example.com'));
});

test('50 concurrent uses of a code on two instances give one session', async ({
  startInstance,
  database,
}) => {
  const instances = [await startInstance(), await startInstance()];
  const code = await instances[0].receiveCode();

  const statusCounts = await countStatuses(50, (index) => instances[index % 2].submitCode(code));

  expect(statusCounts[201]).toBe(1);
  expect(await database.$count(sessions)).toBe(1);
});

test('consumeCode succeeds once in 50 concurrent calls without a rate limit', async ({
  database,
}) => {
  const store = createSignInCodeStore(database, (text) => text);
  const code = await store.issueCode(EMAIL);

  const results = await Promise.all(range(50).map(() => store.consumeCode(EMAIL, code)));

  expect(results.filter(Boolean)).toHaveLength(1);
});

test('an unreachable SMTP server gives 503', async ({ api, inbox }) => {
  await inbox.close();

  expect(await api.requestCode()).toMatchObject({
    status: 503,
    body: { error: 'mail_unavailable' },
  });
});
