import { expect, test } from 'vitest';
import { getProState, hasProAccess, SIGNED_OUT_ENTITLEMENT } from './entitlement';

/** Checked on 1 March, and paid until 1 April. */
function buildEntitlement(overrides = {}) {
  return {
    ...SIGNED_OUT_ENTITLEMENT,
    active: true,
    checkedAt: Date.parse('2027-03-01'),
    expiresAt: Date.parse('2027-04-01'),
    ...overrides,
  };
}

test.each([
  ['2027-03-24T23:59:59.999Z', 'active', true],
  ['2027-03-25T00:00:00.000Z', 'expiring', true],
  ['2027-03-31T23:59:59.999Z', 'expiring', true],
  ['2027-04-01T00:00:00.000Z', 'grace', true],
  ['2027-04-03T23:59:59.999Z', 'grace', true],
  ['2027-04-04T00:00:00.000Z', 'lapsed', false],
])('offline at %s, the status is %s and access is %s', (time, expectedStatus, expectedAccess) => {
  expect(getProState(buildEntitlement(), Date.parse(time)).status).toBe(expectedStatus);
  expect(hasProAccess(buildEntitlement(), Date.parse(time))).toBe(expectedAccess);
});

test('an inactive answer from the server has no grace period', () => {
  const entitlement = buildEntitlement({ active: false });

  expect(hasProAccess(entitlement, Date.parse('2027-04-01T00:00:01Z'))).toBe(false);
});

test.each([
  ['free', { active: false, expiresAt: null }],
  ['pending', { active: false, isPaymentPending: true }],
  ['active', { isSessionExpired: true }],
])('the status is %s for %j', (expectedStatus, overrides) => {
  const state = getProState(buildEntitlement(overrides), Date.parse('2027-03-02'));

  expect(state.status).toBe(expectedStatus);
});

test('a clock set to before the last check gives no access', () => {
  expect(hasProAccess(buildEntitlement(), Date.parse('2027-02-28'))).toBe(false);
});

test.each(['2027-03-15T00:00:00Z', '2027-04-03T23:59:59Z'])(
  'setting the clock back to %s does not revive lapsed access',
  (time) => {
    const entitlement = buildEntitlement({ latestObservedTime: Date.parse('2027-04-04') });

    expect(hasProAccess(entitlement, Date.parse(time))).toBe(false);
  },
);

test('a clock correction of 5 minutes keeps access', () => {
  expect(hasProAccess(buildEntitlement(), Date.parse('2027-02-28T23:55:00Z'))).toBe(true);
});

test('an active answer on a device whose clock is a year ahead is not reported as lapsed', () => {
  const now = Date.parse('2028-03-01');

  expect(getProState(buildEntitlement({ checkedAt: now }), now).status).toBe('incorrect_clock');
});
