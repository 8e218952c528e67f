import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures';

test('creating a checkout requires sign-in', async ({ api }) => {
  expect(await api.sendRequest('POST', '/checkouts')).toMatchObject({ status: 401 });
});

test('the checkout id is not a session token', async ({ api }) => {
  const { checkoutPath } = await api.startCheckout();

  const response = await api.getEntitlement(checkoutPath.replace('/checkouts/', ''));

  expect(response.status).toBe(401);
});

test('the page shows the configured price', async ({ startInstance }) => {
  const api = await startInstance({ PLAN_MONTHLY_PRICE: '14.5', PLAN_CURRENCY: 'GBP' });
  const { checkoutPath } = await api.startCheckout();

  expect((await api.sendRequest('GET', checkoutPath)).body).toContain('£14.50');
});

test('the page shows the payment instructions as text', async ({ startInstance }) => {
  const api = await startInstance({ PAYMENT_INSTRUCTIONS: 'Ask A & B <billing@example.com>' });
  const { checkoutPath } = await api.startCheckout();

  const { body } = await api.sendRequest('GET', checkoutPath);

  expect(body).toContain('Ask A &amp; B &lt;billing@example.com&gt;');
});

test('opening the page records no subscription', async ({ api }) => {
  const { checkoutPath } = await api.startCheckout();

  await api.sendRequest('GET', checkoutPath);

  expect(await api.listSubscriptions()).toEqual([]);
});

test('the pending page shows the payment reference', async ({ api }) => {
  const { checkoutPath, subscriptionId } = await api.createPendingSubscription();

  const { body } = await api.sendRequest('GET', checkoutPath);

  expect(body).toContain('Waiting for your payment');
  expect(body).toContain(subscriptionId);
});

test('the active page shows the end of the period', async ({ api }) => {
  const { checkoutPath } = await api.createActiveSubscription();

  expect((await api.sendRequest('GET', checkoutPath)).body).toMatch(/Pro is active.*1 April 2027/s);
});

test('confirming again leaves an active subscription active', async ({ api }) => {
  const { checkoutPath } = await api.createActiveSubscription();

  await api.sendRequest('POST', checkoutPath);

  expect(await api.listSubscriptions()).toMatchObject([{ status: 'active' }]);
});

test('a lapsed subscription becomes pending under the same reference', async ({ api }) => {
  const { subscriptionId } = await api.createActiveSubscription();
  vi.setSystemTime('2027-05-01T00:00:00Z');

  await api.createPendingSubscription();

  expect(await api.listSubscriptions()).toMatchObject([{ subscriptionId, status: 'pending' }]);
});

test('the link expires after 30 minutes', async ({ api }) => {
  const { checkoutPath } = await api.startCheckout();
  vi.setSystemTime('2027-03-01T00:30:00Z');

  expect(await api.sendRequest('GET', checkoutPath)).toMatchObject({
    status: 410,
    body: expect.stringContaining('This link has expired'),
  });
});

test('confirming an expired link records no subscription', async ({ api }) => {
  const { checkoutPath } = await api.startCheckout();
  vi.setSystemTime('2027-03-01T00:30:00Z');

  await api.sendRequest('POST', checkoutPath);

  expect(await api.listSubscriptions()).toEqual([]);
});

test('the page is sent with headers that keep its address private', async ({ api }) => {
  const { checkoutPath } = await api.startCheckout();

  const { headers } = await api.sendRequest('GET', checkoutPath);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(/default-src 'none'.*frame-ancestors 'none'/),
  });
});
