import { expect, vi } from 'vitest';
import { countStatuses, test } from '../../test/fixtures';

test.for([
  ['GET', '/admin/subscriptions'],
  ['POST', '/admin/subscriptions/FK-1/payments'],
  ['POST', '/admin/subscriptions/FK-1/cancel'],
])('%s %s rejects a session token', async ([method, path], { api }) => {
  const { token } = await api.signIn();

  const response = await api.sendRequest(method, path, { token });

  expect(response).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
});

test.for(['pending', 'active'])(
  'status=%s lists only those subscriptions',
  async (status, { api }) => {
    await api.createActiveSubscription('active@example.com');
    await api.createPendingSubscription('pending@example.com');

    const subscriptions = await api.listSubscriptions({ status });

    expect(subscriptions).toMatchObject([{ email: `${status}@example.com`, status }]);
  },
);

test('a subscription is listed as lapsed after its period ends', async ({ api }) => {
  await api.createActiveSubscription();
  vi.setSystemTime('2027-04-01T00:00:00Z');

  expect(await api.listSubscriptions({ status: 'lapsed' })).toMatchObject([{ status: 'lapsed' }]);
});

test('the after parameter continues the list', async ({ api }) => {
  await api.createPendingSubscription('a@example.com');
  await api.createPendingSubscription('b@example.com');
  const [first, second] = await api.listSubscriptions();

  expect(await api.listSubscriptions({ after: first.subscriptionId })).toEqual([second]);
});

test('a payment activates the subscription for monthCount months', async ({ api }) => {
  const { subscriptionId } = await api.createPendingSubscription();

  const { body } = await api.recordPayment(subscriptionId, { paymentId: 'A', monthCount: 12 });

  expect(body).toMatchObject({ status: 'active', currentPeriodEnd: '2028-03-01T00:00:00.000Z' });
});

test('one payment recorded 10 times at once extends the period once', async ({ api }) => {
  const { subscriptionId, token } = await api.createPendingSubscription();

  const statusCounts = await countStatuses(10, () => api.recordPayment(subscriptionId));

  expect(statusCounts).toEqual({ 201: 1, 200: 9 });
  expect((await api.getEntitlement(token)).body.expiresAt).toBe('2027-04-01T00:00:00Z');
});

test('6 different payments recorded at once extend the period by 6 months', async ({ api }) => {
  const { subscriptionId, token } = await api.createPendingSubscription();

  await countStatuses(6, (index) => api.recordPayment(subscriptionId, { paymentId: `P${index}` }));

  expect((await api.getEntitlement(token)).body.expiresAt).toBe('2027-09-01T00:00:00Z');
});

test('ids that differ in case and spaces name the same payment', async ({ api }) => {
  const { subscriptionId } = await api.createPendingSubscription();
  await api.recordPayment(subscriptionId, { paymentId: 'BANK-7' });

  const response = await api.recordPayment(subscriptionId.toLowerCase(), { paymentId: ' bank-7 ' });

  expect(response).toMatchObject({
    status: 200,
    body: { currentPeriodEnd: '2027-04-01T00:00:00.000Z' },
  });
});

test('reusing a paymentId for another subscription gives 409', async ({ api }) => {
  const first = await api.createPendingSubscription('a@example.com');
  const second = await api.createPendingSubscription('b@example.com');
  await api.recordPayment(first.subscriptionId, { paymentId: 'A' });

  const response = await api.recordPayment(second.subscriptionId, { paymentId: 'A' });

  expect(response).toMatchObject({ status: 409, body: { error: 'payment_conflict' } });
});

test.for([
  {},
  { paymentId: ' ' },
  { paymentId: 'A\0' },
  { paymentId: 'A', monthCount: 0 },
  { paymentId: 'A', months: 12 },
])('the payment %j gives 400', async (payment, { api }) => {
  expect(await api.recordPayment('FK-1', payment)).toMatchObject({ status: 400 });
});

test('a payment for an unknown subscription gives 404', async ({ api }) => {
  expect(await api.recordPayment('FK-1')).toMatchObject({ status: 404 });
});

test('cancelling ends the entitlement immediately', async ({ api }) => {
  const { subscriptionId, token } = await api.createActiveSubscription();
  vi.setSystemTime('2027-03-10T00:00:00Z');

  await api.cancelSubscription(subscriptionId);

  const { body } = await api.getEntitlement(token);
  expect(body).toEqual({ active: false, expiresAt: '2027-03-10T00:00:00Z' });
});

test('cancelling a pending subscription leaves it without a period', async ({ api }) => {
  const { subscriptionId } = await api.createPendingSubscription();

  const { body } = await api.cancelSubscription(subscriptionId);

  expect(body).toMatchObject({ status: 'cancelled', currentPeriodEnd: null });
});

test('repeating an old payment does not reactivate a cancelled subscription', async ({ api }) => {
  const { subscriptionId } = await api.createPendingSubscription();
  await api.recordPayment(subscriptionId, { paymentId: 'A' });
  await api.cancelSubscription(subscriptionId);

  const { body } = await api.recordPayment(subscriptionId, { paymentId: 'A' });

  expect(body.status).toBe('cancelled');
});
