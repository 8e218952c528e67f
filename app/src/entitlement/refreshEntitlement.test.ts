import { hasProAccess, MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { TEST_TIME } from '../../../domain/test/builders';
import { createTestServices } from '../../test/createTestServices';
import { getEntitlement, recordObservedTime } from '../database/entitlement';
import { refreshEntitlement } from './refreshEntitlement';

async function createServicesWithCachedPro() {
  const services = await createTestServices();
  await refreshEntitlement(services);
  return services;
}

async function hasCachedAccess({ database, clock }) {
  return hasProAccess(await getEntitlement(database), clock.getTime());
}

/** Runs `callback` after the server has answered the next request, but before the answer arrives. */
function runDuringNextRequest({ billingProvider }, callback) {
  const answer = billingProvider.fetchEntitlement();
  jest.spyOn(billingProvider, 'fetchEntitlement').mockImplementationOnce(async () => {
    await callback();
    return answer;
  });
}

test.each(['timeout', 'unreachable', 'internal_error'])(
  'a failure with %s leaves the cache unchanged',
  async (code) => {
    const services = await createServicesWithCachedPro();
    const expected = await getEntitlement(services.database);
    services.billingProvider.failure = { status: 'failed', code };

    await refreshEntitlement(services);

    expect(await getEntitlement(services.database)).toEqual(expected);
  },
);

test('a 401 keeps the entitlement and marks the session as expired', async () => {
  const services = await createServicesWithCachedPro();
  services.billingProvider.failure = { status: 'failed', code: 'unauthorized' };

  await refreshEntitlement(services);

  expect(await getEntitlement(services.database)).toMatchObject({
    active: true,
    isSessionExpired: true,
  });
});

test('a cache without a stored session is removed', async () => {
  const services = await createServicesWithCachedPro();
  await services.authProvider.signOut();

  await refreshEntitlement(services);

  expect(await hasCachedAccess(services)).toBe(false);
});

test('an inactive answer replaces an unexpired cache', async () => {
  const services = await createServicesWithCachedPro();
  services.billingProvider.subscription = 'expired';

  await refreshEntitlement(services);

  expect(await hasCachedAccess(services)).toBe(false);
});

test('an answer restores access after the clock was ahead and then corrected', async () => {
  const services = await createTestServices();
  services.clock.setTime(TEST_TIME + 365 * MILLISECONDS_PER_DAY);
  await refreshEntitlement(services);
  services.clock.setTime(TEST_TIME);

  await refreshEntitlement(services);

  expect(await hasCachedAccess(services)).toBe(true);
});

test('recordObservedTime never lowers the observed time', async () => {
  const { database } = await createServicesWithCachedPro();
  await recordObservedTime(database, TEST_TIME + MILLISECONDS_PER_DAY);

  await recordObservedTime(database, TEST_TIME);

  expect((await getEntitlement(database)).latestObservedTime).toBe(
    TEST_TIME + MILLISECONDS_PER_DAY,
  );
});

test('an answer that arrives after sign-out is discarded', async () => {
  const services = await createTestServices();
  runDuringNextRequest(services, () => services.authProvider.signOut());

  await refreshEntitlement(services);

  expect(await hasCachedAccess(services)).toBe(false);
});

test('a slow answer does not replace the answer to a later request', async () => {
  const services = await createTestServices();
  services.billingProvider.subscription = 'pending';
  runDuringNextRequest(services, () => {
    services.clock.setTime(TEST_TIME + MILLISECONDS_PER_DAY);
    services.billingProvider.subscription = 'pro';
    return refreshEntitlement(services);
  });

  await refreshEntitlement(services);

  expect(await hasCachedAccess(services)).toBe(true);
});
