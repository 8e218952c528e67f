import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures';

test('GET /plan returns the configured price without sign-in', async ({ startInstance }) => {
  const api = await startInstance({ PLAN_MONTHLY_PRICE: '14.50', PLAN_CURRENCY: 'eur' });

  const { body } = await api.sendRequest('GET', '/plan');

  expect(body).toEqual({ monthlyPrice: 14.5, currency: 'EUR' });
});

test('the entitlement of a new account is inactive', async ({ api }) => {
  const { token } = await api.signIn();

  const { body } = await api.getEntitlement(token);

  expect(body).toEqual({ active: false, expiresAt: null });
});

test('the entitlement is inactive while the payment is pending', async ({ api }) => {
  const { token } = await api.createPendingSubscription();

  const { body } = await api.getEntitlement(token);

  expect(body).toEqual({ active: false, expiresAt: null });
});

test.for([
  ['2027-03-31T23:59:59.999Z', true],
  ['2027-04-01T00:00:00.000Z', false],
])('at %s a month paid on 1 March has active=%s', async ([time, active], { api }) => {
  const { token } = await api.createActiveSubscription();
  vi.setSystemTime(time);

  const { body } = await api.getEntitlement(token);

  expect(body).toEqual({ active, expiresAt: '2027-04-01T00:00:00Z' });
});

test('GET /subscription has no status before checkout', async ({ api }) => {
  const { token } = await api.signIn();

  const { body } = await api.sendRequest('GET', '/subscription', { token });

  expect(body).toEqual({ status: null });
});

test('GET /subscription reports a pending payment', async ({ api }) => {
  const { token } = await api.createPendingSubscription();

  const { body } = await api.sendRequest('GET', '/subscription', { token });

  expect(body).toEqual({ status: 'pending' });
});
