import {
  checkoutResponseSchema,
  entitlementResponseSchema,
  planSchema,
  subscriptionResponseSchema,
} from '@form-kiosk/domain';
import type { BillingProvider } from '../services/account';
import type { ApiClient } from './ApiClient';

export function createHttpBillingProvider(client: ApiClient): BillingProvider {
  return {
    fetchPlan: () =>
      client.sendRequest({ method: 'GET', path: '/plan', responseSchema: planSchema }),

    async fetchEntitlement() {
      const result = await client.sendAuthenticatedRequest({
        method: 'GET',
        path: '/entitlement',
        responseSchema: entitlementResponseSchema,
      });
      if (result.status === 'failed') {
        return result;
      }
      const { active, expiresAt } = result.value;
      return {
        status: 'succeeded',
        value: {
          active,
          expiresAt: expiresAt === null ? null : Date.parse(expiresAt),
          isPaymentPending: !active && (await hasPendingPayment(client)),
        },
      };
    },

    async openCheckout(browser) {
      const result = await client.sendAuthenticatedRequest({
        method: 'POST',
        path: '/checkouts',
        body: {},
        responseSchema: checkoutResponseSchema,
      });
      if (result.status === 'failed') {
        return result;
      }
      await browser.openUrl(client.buildUrl(result.value.checkoutPath));
      return { status: 'succeeded', value: undefined };
    },
  };
}

/** A failure counts as not pending, so that it cannot discard the entitlement already received. */
async function hasPendingPayment(client: ApiClient): Promise<boolean> {
  const result = await client.sendAuthenticatedRequest({
    method: 'GET',
    path: '/subscription',
    responseSchema: subscriptionResponseSchema,
  });
  return result.status === 'succeeded' && result.value.status === 'pending';
}
