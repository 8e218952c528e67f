/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createMemorySecureStorage } from '../../test/createMemorySecureStorage';
import { createApiServices } from './createApiServices';
import { storeSession } from './storedSession';

const ACCOUNT = { userId: 'user-1', email: 'owner@example.com' };
const SESSION = { ...ACCOUNT, token: 'session-token' };
const DRAFT_REQUEST = { prompt: 'visitor sign-in', maxQuestionCount: 40 };

const httpServer = createServer();
// Each test gets a new port, so that `fetch` never reuses a closed connection.
beforeEach(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
afterEach(async () => {
  httpServer.removeAllListeners('request');
  httpServer.close().closeAllConnections();
  await once(httpServer, 'close');
});

/** `replies` maps a path to `[statusCode, body]`. A request to any other path is never answered. */
async function setUpApi(replies, { isSignedIn = true } = {}) {
  const requests = [];
  httpServer.on('request', async (request, response) => {
    const { method, url, headers } = request;
    if (url in replies) {
      requests.push({
        method,
        url,
        authorization: headers.authorization,
        body: await text(request),
      });
      const [statusCode, body] = replies[url];
      response.writeHead(statusCode);
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  const secureStorage = createMemorySecureStorage();
  if (isSignedIn) {
    await storeSession(secureStorage, SESSION);
  }
  const serverUrl = `http://127.0.0.1:${httpServer.address().port}/`;
  return { requests, serverUrl, ...createApiServices({ serverUrl, secureStorage }) };
}

const generateDraft = (api, signal = new AbortController().signal) =>
  api.cloudDraftEngine.generateDraft(DRAFT_REQUEST, signal);

test('signIn stores the session', async () => {
  const { authProvider } = await setUpApi({ '/sessions': [201, SESSION] }, { isSignedIn: false });

  await authProvider.signIn({ email: ACCOUNT.email, code: '407218' });

  expect(await authProvider.findAccount()).toEqual(ACCOUNT);
});

test.each([
  [204, undefined, { status: 'succeeded' }],
  [200, '<html>Hotel Wi-Fi</html>', { code: 'unreachable' }],
  [502, '<html>Bad gateway</html>', { code: 'unreachable' }],
  [429, { error: 'rate_limited', message: '', retryAfterSeconds: 90 }, { retryAfterSeconds: 90 }],
])('requestSignInCode maps %d %j to %j', async (statusCode, body, expected) => {
  const { authProvider } = await setUpApi({ '/sign-in-codes': [statusCode, body] });

  expect(await authProvider.requestSignInCode(ACCOUNT.email)).toMatchObject(expected);
});

test('signOut revokes the token', async () => {
  const { authProvider, requests } = await setUpApi({ '/sessions/current': [204] });

  await authProvider.signOut();

  expect(requests).toMatchObject([{ method: 'DELETE', authorization: 'Bearer session-token' }]);
});

test('signOut removes the session although the server fails', async () => {
  const { authProvider } = await setUpApi({ '/sessions/current': [503] });

  await authProvider.signOut();

  expect(await authProvider.findAccount()).toBeUndefined();
});

test.each([
  [204, undefined],
  [503, ACCOUNT],
])('after deleteAccount gets %d, the account is %j', async (statusCode, expected) => {
  const { authProvider } = await setUpApi({ '/account': [statusCode] });

  await authProvider.deleteAccount();

  expect(await authProvider.findAccount()).toEqual(expected);
});

test('fetchEntitlement converts expiresAt to a timestamp', async () => {
  const api = await setUpApi({
    '/entitlement': [200, { active: true, expiresAt: '2025-07-01T00:00:00Z' }],
  });

  const { value } = await api.billingProvider.fetchEntitlement();

  expect(value).toEqual({ active: true, expiresAt: Date.UTC(2025, 6, 1), isPaymentPending: false });
});

test('fetchEntitlement reports a pending payment', async () => {
  const api = await setUpApi({
    '/entitlement': [200, { active: false, expiresAt: null }],
    '/subscription': [200, { status: 'pending' }],
  });

  expect((await api.billingProvider.fetchEntitlement()).value.isPaymentPending).toBe(true);
});

test.each([
  [401, '', 'unauthorized'],
  [500, { error: 'internal_error', message: '' }, 'internal_error'],
  [503, { active: false, expiresAt: null }, 'unreachable'],
  [200, { active: 'yes' }, 'unreachable'],
])('fetchEntitlement fails for %d %j with %s', async (statusCode, body, code) => {
  const api = await setUpApi({ '/entitlement': [statusCode, body] });

  expect(await api.billingProvider.fetchEntitlement()).toEqual({ status: 'failed', code });
});

test.each([
  ['fetchEntitlement', 10_000, 'timeout', (api) => api.billingProvider.fetchEntitlement()],
  ['generateDraft', 20_000, 'busy', (api) => generateDraft(api)],
])('%s fails after %d ms with %s', async (_name, timeout, code, sendRequest) => {
  jest.useFakeTimers();
  const result = sendRequest(await setUpApi({}));
  await once(httpServer, 'request');
  const startTime = jest.now();

  jest.advanceTimersToNextTimer();

  expect(await result).toEqual({ status: 'failed', code });
  expect(jest.now() - startTime).toBe(timeout);
});

test('openCheckout opens the checkout page of the configured server', async () => {
  const api = await setUpApi({ '/checkouts': [201, { checkoutPath: '/checkouts/abc' }] });
  const openedUrls = [];

  await api.billingProvider.openCheckout({ openUrl: async (url) => openedUrls.push(url) });

  expect(openedUrls).toEqual([`${api.serverUrl}checkouts/abc`]);
});

test('generateDraft sends only the request and returns the text', async () => {
  const api = await setUpApi({ '/drafts': [200, { text: '[]' }] });

  expect(await generateDraft(api)).toEqual({ status: 'generated', text: '[]' });
  expect(JSON.parse(api.requests[0].body)).toEqual(DRAFT_REQUEST);
});

test('generateDraft sends nothing while signed out', async () => {
  const api = await setUpApi({ '/drafts': [200, { text: '[]' }] }, { isSignedIn: false });

  expect(await generateDraft(api)).toEqual({ status: 'failed', code: 'unauthorized' });
  expect(api.requests).toEqual([]);
});

test.each([
  [429, 'rate_limited', 'busy'],
  [429, 'model_busy', 'busy'],
  [422, 'model_refused', 'refused'],
  [422, 'model_invalid_output', 'invalid_output'],
  [422, 'model_context_overflow', 'context_overflow'],
  [501, 'model_not_configured', 'unavailable'],
  [502, 'model_failed', 'unknown'],
])('generateDraft maps %d %s to %s', async (statusCode, error, code) => {
  const api = await setUpApi({ '/drafts': [statusCode, { error, message: '' }] });

  expect(await generateDraft(api)).toEqual({ status: 'failed', code });
});

test('aborting the signal cancels generateDraft', async () => {
  const controller = new AbortController();
  const result = generateDraft(await setUpApi({}), controller.signal);
  await once(httpServer, 'request');

  controller.abort();

  expect(await result).toEqual({ status: 'failed', code: 'cancelled' });
});
