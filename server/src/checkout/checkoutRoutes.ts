import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { checkoutResponseSchema, type Plan } from '@form-kiosk/domain';
import type { SessionStore } from '../auth/SessionStore';
import { listSubscriptions, requestSubscription } from '../billing/subscriptionQueries';
import type { Database } from '../database/openDatabase';
import { ASSETS_DIRECTORY } from '../directories';
import { createCheckout, findCheckoutUser } from './checkoutQueries';
import { renderCheckoutPage, renderExpiredLinkPage } from './renderCheckoutPage';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';
const pageRouteOptions = { schema: { params: z.object({ checkoutId: z.string() }) } };

interface CheckoutRoutesOptions {
  database: Database;
  sessionStore: SessionStore;
  plan: Plan;
  paymentInstructions: string;
}

export const checkoutRoutes: FastifyPluginAsyncZod<CheckoutRoutesOptions> = async (
  server,
  { database, sessionStore, plan, paymentInstructions },
) => {
  await server.register(formBody);
  await server.register(staticFiles, { root: ASSETS_DIRECTORY, prefix: '/assets', maxAge: '1h' });

  server.post(
    '/checkouts',
    { schema: { response: { 201: checkoutResponseSchema } } },
    async (request, reply) => {
      const { userId } = await sessionStore.authenticateRequest(request);
      const checkoutId = await createCheckout(database, userId);
      return reply.status(201).send({ checkoutPath: `/checkouts/${checkoutId}` });
    },
  );

  server.get('/checkouts/:checkoutId', pageRouteOptions, async ({ params }, reply) => {
    const user = await findCheckoutUser(database, params.checkoutId);
    if (user === undefined) {
      return reply.status(410).type(HTML_CONTENT_TYPE).send(renderExpiredLinkPage());
    }
    const { email } = user;
    const [subscription] = await listSubscriptions(database, { email });
    const page = renderCheckoutPage({ email, subscription, plan, paymentInstructions });
    return reply.type(HTML_CONTENT_TYPE).send(page);
  });

  server.post('/checkouts/:checkoutId', pageRouteOptions, async ({ params }, reply) => {
    const user = await findCheckoutUser(database, params.checkoutId);
    if (user !== undefined) {
      await requestSubscription(database, user.id);
    }
    // Relative, like the page's asset URLs, so that the server also works under a path prefix.
    return reply.redirect(`./${encodeURIComponent(params.checkoutId)}`, 303);
  });
};
