import bearerAuth from '@fastify/bearer-auth';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  accountEmailSchema,
  type ApiErrorBody,
  subscriptionStatusSchema,
} from '@form-kiosk/domain';
import type { Database } from '../database/openDatabase';
import { ApiError } from '../http/ApiError';
import { recordPayment } from './recordPayment';
import { cancelSubscription, listSubscriptions, type Subscription } from './subscriptionQueries';

const MAX_MONTH_COUNT = 36;

/** Staff copy these ids from bank statements, so case and surrounding spaces are ignored. */
const referenceSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^\P{Cc}{1,200}$/u, 'Expected 1 to 200 printable characters');

const subscriptionParamsSchema = z.object({ subscriptionId: referenceSchema });

// Strict objects reject a misspelt key, which would otherwise fall back to its default.
const subscriptionFilterSchema = z.strictObject({
  status: subscriptionStatusSchema.optional(),
  email: accountEmailSchema.optional(),
  after: referenceSchema.optional(),
});

const paymentSchema = z.strictObject({
  paymentId: referenceSchema,
  monthCount: z.int().min(1).max(MAX_MONTH_COUNT).default(1),
});

interface AdminRoutesOptions {
  database: Database;
  adminToken: string;
}

export const adminRoutes: FastifyPluginAsyncZod<AdminRoutesOptions> = async (
  server,
  { database, adminToken },
) => {
  await server.register(bearerAuth, {
    keys: [adminToken],
    errorResponse: ({ message }): ApiErrorBody => ({ error: 'unauthorized', message }),
    verifyErrorLogLevel: 'warn',
  });

  server.get(
    '/admin/subscriptions',
    { schema: { querystring: subscriptionFilterSchema } },
    async (request) => ({ subscriptions: await listSubscriptions(database, request.query) }),
  );

  server.post(
    '/admin/subscriptions/:subscriptionId/payments',
    { schema: { params: subscriptionParamsSchema, body: paymentSchema } },
    async ({ params: { subscriptionId }, body }, reply) => {
      const outcome = await recordPayment(database, { subscriptionId, ...body });
      if (outcome === 'conflict') {
        throw new ApiError(
          'payment_conflict',
          `Already recorded with another subscriptionId or monthCount: paymentId=${body.paymentId}`,
        );
      }
      const subscription = await getSubscription(database, subscriptionId);
      return reply.status(outcome === 'recorded' ? 201 : 200).send(subscription);
    },
  );

  server.post(
    '/admin/subscriptions/:subscriptionId/cancel',
    { schema: { params: subscriptionParamsSchema } },
    async ({ params: { subscriptionId } }) => {
      await cancelSubscription(database, subscriptionId);
      return getSubscription(database, subscriptionId);
    },
  );
};

async function getSubscription(database: Database, subscriptionId: string): Promise<Subscription> {
  const [subscription] = await listSubscriptions(database, { subscriptionId });
  if (subscription === undefined) {
    throw new ApiError('not_found', `Subscription not found: subscriptionId=${subscriptionId}`);
  }
  return subscription;
}
