import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  sessionRequestSchema,
  sessionResponseSchema,
  signInCodeRequestSchema,
} from '@form-kiosk/domain';
import type { Database } from '../database/openDatabase';
import { ApiError } from '../http/ApiError';
import { getClientKey } from '../http/getClientKey';
import type { RateLimiters } from '../http/RateLimiter';
import type { Mailer } from './Mailer';
import type { SessionStore } from './SessionStore';
import type { SignInCodeStore } from './SignInCodeStore';
import { deleteUser, upsertUser } from './userQueries';

interface AuthRoutesOptions {
  database: Database;
  mailer: Mailer;
  sessionStore: SessionStore;
  signInCodeStore: SignInCodeStore;
  rateLimiters: RateLimiters;
}

/** No route reads `users` before a code is verified, so none reveals whether an account exists. */
export const authRoutes: FastifyPluginAsyncZod<AuthRoutesOptions> = async (server, options) => {
  const { database, mailer, sessionStore, signInCodeStore, rateLimiters } = options;

  server.post(
    '/sign-in-codes',
    { schema: { body: signInCodeRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      await rateLimiters.codeSendsPerClient.consumeQuota(getClientKey(request.ip));
      await rateLimiters.codeSendsPerEmail.consumeQuota(email);
      const code = await signInCodeStore.issueCode(email);
      try {
        await mailer.sendSignInCode(email, code);
      } catch (cause) {
        await rateLimiters.codeSendsPerEmail.refundQuota(email);
        throw new ApiError('mail_unavailable', 'Sending the sign-in email failed', { cause });
      }
      return reply.status(204).send();
    },
  );

  server.post(
    '/sessions',
    { schema: { body: sessionRequestSchema, response: { 201: sessionResponseSchema } } },
    async (request, reply) => {
      const { email, code } = request.body;
      // Attempts are counted before the check, so that concurrent guesses cannot exceed a limit.
      await rateLimiters.codeAttemptsPerClient.consumeQuota(getClientKey(request.ip));
      await rateLimiters.codeAttemptsPerEmail.consumeQuota(email);
      await rateLimiters.dailyCodeAttemptsPerEmail.consumeQuota(email);
      if (!(await signInCodeStore.consumeCode(email, code))) {
        throw new ApiError('invalid_code', 'The code is incorrect, expired or already used');
      }
      // A success costs the address no quota, so that one owner can set up many devices in a row.
      await rateLimiters.codeSendsPerEmail.refundQuota(email);
      await rateLimiters.codeAttemptsPerEmail.refundQuota(email);
      await rateLimiters.dailyCodeAttemptsPerEmail.refundQuota(email);

      const userId = await upsertUser(database, email);
      const token = await sessionStore.createSession(userId);
      return reply.status(201).send({ token, userId, email });
    },
  );

  server.delete('/sessions/current', async (request, reply) => {
    const session = await sessionStore.authenticateRequest(request);
    await sessionStore.revokeSession(session.id);
    return reply.status(204).send();
  });

  server.delete('/account', async (request, reply) => {
    const { userId } = await sessionStore.authenticateRequest(request);
    await deleteUser(database, userId);
    return reply.status(204).send();
  });
};
