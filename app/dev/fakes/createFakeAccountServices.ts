import type { Clock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { FakeAuthProvider } from './FakeAuthProvider';
import { FakeBillingProvider, type FakeSubscription } from './FakeBillingProvider';

export function createFakeAccountServices(options: {
  clock: Clock;
  subscription?: FakeSubscription;
}): Pick<Services, 'authProvider' | 'billingProvider'> {
  const { clock, subscription } = options;
  return {
    authProvider: new FakeAuthProvider({ isSignedIn: subscription !== 'free' }),
    billingProvider: new FakeBillingProvider(clock, subscription),
  };
}
