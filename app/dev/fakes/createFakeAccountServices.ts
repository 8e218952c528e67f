import type { RequestFailure } from '../../src/services/account';
import type { Clock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { FakeAuthProvider } from './FakeAuthProvider';
import { FakeBillingProvider, type FakeSubscription } from './FakeBillingProvider';

export function createFakeAccountServices(options: {
  clock: Clock;
  subscription?: FakeSubscription;
  /** Makes every request fail. */
  failureCode?: RequestFailure['code'];
}): Pick<Services, 'authProvider' | 'billingProvider'> {
  const { clock, subscription, failureCode } = options;
  const authProvider = new FakeAuthProvider({ isSignedIn: subscription !== 'free' });
  const billingProvider = new FakeBillingProvider(clock, subscription);
  authProvider.failure = failureCode && { status: 'failed', code: failureCode };
  billingProvider.failure = authProvider.failure;
  return { authProvider, billingProvider };
}
