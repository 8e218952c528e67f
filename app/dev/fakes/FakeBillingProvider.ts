import { MILLISECONDS_PER_DAY, type Plan } from '@form-kiosk/domain';
import type {
  BillingProvider,
  BillingStatus,
  RequestFailure,
  RequestResult,
} from '../../src/services/account';
import type { Clock } from '../../src/services/Clock';

export const FAKE_SUBSCRIPTIONS = ['pro', 'free', 'pending', 'grace', 'expired'] as const;
export type FakeSubscription = (typeof FAKE_SUBSCRIPTIONS)[number];

const REMAINING_DAY_COUNTS: Record<FakeSubscription, number | null> = {
  pro: 30,
  free: null,
  pending: null,
  grace: -1,
  expired: -10,
};

/** Checkout grants Pro immediately, without a browser. */
export class FakeBillingProvider implements BillingProvider {
  subscription: FakeSubscription;
  /** While set, every request fails with it. */
  failure: RequestFailure | undefined;
  private readonly clock: Clock;

  constructor(clock: Clock, subscription: FakeSubscription = 'pro') {
    this.clock = clock;
    this.subscription = subscription;
  }

  async fetchPlan(): Promise<RequestResult<Plan>> {
    return this.failure ?? { status: 'succeeded', value: { monthlyPrice: 19, currency: 'USD' } };
  }

  async fetchEntitlement(): Promise<RequestResult<BillingStatus>> {
    const dayCount = REMAINING_DAY_COUNTS[this.subscription];
    const value = {
      active: this.subscription === 'pro' || this.subscription === 'grace',
      expiresAt: dayCount === null ? null : this.clock.getTime() + dayCount * MILLISECONDS_PER_DAY,
      isPaymentPending: this.subscription === 'pending',
    };
    return this.failure ?? { status: 'succeeded', value };
  }

  async openCheckout(): Promise<RequestResult> {
    if (this.failure !== undefined) {
      return this.failure;
    }
    this.subscription = 'pro';
    return { status: 'succeeded', value: undefined };
  }
}
