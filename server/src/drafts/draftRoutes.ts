import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  CLOUD_DRAFT_TIMEOUT_MILLISECONDS,
  draftRequestSchema,
  draftResponseSchema,
} from '@form-kiosk/domain';
import type { SessionStore } from '../auth/SessionStore';
import { getUserEmail } from '../auth/userQueries';
import type { Database } from '../database/openDatabase';
import { ApiError } from '../http/ApiError';
import type { RateLimiters } from '../http/RateLimiter';
import type { DraftEngine } from './DraftEngine';

interface DraftRoutesOptions {
  database: Database;
  sessionStore: SessionStore;
  rateLimiters: RateLimiters;
  draftEngine: DraftEngine;
}

export const draftRoutes: FastifyPluginAsyncZod<DraftRoutesOptions> = async (
  server,
  { database, sessionStore, rateLimiters, draftEngine },
) => {
  server.post(
    '/drafts',
    { schema: { body: draftRequestSchema, response: { 200: draftResponseSchema } } },
    async (request, reply) => {
      const signal = createGenerationSignal(reply);
      const { userId } = await sessionStore.authenticateRequest(request);
      // Keyed by address, so that deleting and recreating the account does not reset the quota.
      await rateLimiters.draftsPerEmail.consumeQuota(await getUserEmail(database, userId));
      const result = await draftEngine.generateDraft(request.body, signal);
      if (result.status === 'failed') {
        request.log.warn({ code: result.code }, result.reason);
        throw new ApiError(result.code, result.reason);
      }
      return { text: result.text };
    },
  );
};

/** Aborts when the client disconnects or the timeout elapses, which frees the model server. */
function createGenerationSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), CLOUD_DRAFT_TIMEOUT_MILLISECONDS);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}
