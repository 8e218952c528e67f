import { createApiServices } from '../../../src/api/createApiServices';
import { systemClock } from '../../../src/services/Clock';
import type { Services } from '../../../src/services/Services';
import type { SecureStorage } from '../../../src/services/system';
import { createFakeAccountServices } from '../../fakes/createFakeAccountServices';
import { FAKE_SUBSCRIPTIONS } from '../../fakes/FakeBillingProvider';
import { findQueryParameter } from '../findQueryParameter';

const DEFAULT_API_PORT = 8787;
const FAILURE_CODES = ['unreachable', 'unauthorized', 'rate_limited'] as const;

/**
 * `pro=server` selects the development server on `apiPort`, for cloud drafting too. Any other value
 * of `pro` names a fake subscription, whose requests fail with `apiError`.
 */
export function createPreviewAccountServices(
  secureStorage: SecureStorage,
): Pick<Services, 'authProvider' | 'billingProvider'> {
  if (findQueryParameter('pro') === 'server') {
    const port = Number(findQueryParameter('apiPort') ?? DEFAULT_API_PORT);
    return createApiServices({ serverUrl: `http://127.0.0.1:${port}`, secureStorage });
  }
  return createFakeAccountServices({
    clock: systemClock,
    subscription: FAKE_SUBSCRIPTIONS.find((name) => name === findQueryParameter('pro')),
    failureCode: FAILURE_CODES.find((code) => code === findQueryParameter('apiError')),
  });
}
