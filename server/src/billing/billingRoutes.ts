import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { type Plan, planSchema, subscriptionResponseSchema } from '@form-kiosk/domain';
import type { SessionStore } from '../auth/SessionStore';
import { getEntitlement, getSubscriptionStatus } from './subscriptionState';

interface BillingRoutesOptions {
  sessionStore: SessionStore;
  plan: Plan;
}

export const billingRoutes: FastifyPluginAsyncZod<BillingRoutesOptions> = async (
  server,
  { sessionStore, plan },
) => {
  server.get('/plan', { schema: { response: { 200: planSchema } } }, () => plan);

  server.get(
    '/entitlement',

    async (request) => {
      const { subscription } = await sessionStore.authenticateRequest(request);
      return getEntitlement(subscription, new Date());
    },
  );

  server.get(
    '/subscription',
    { schema: { response: { 200: subscriptionResponseSchema } } },
    async (request) => {
      const { subscription } = await sessionStore.authenticateRequest(request);
      return { status: subscription && getSubscriptionStatus(subscription, new Date()) };
    },
  );
};
