import { randomUUID, type webcrypto } from 'node:crypto';
import { addYears } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/openDatabase';
import { sessions } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { createSessionLoader, type Session } from './createSessionLoader';
import { signSessionToken, verifySessionToken } from './sessionToken';

/** A tablet may run unattended for many months. Revocation does not depend on expiry. */
const SESSION_LIFETIME_YEARS = 2;

export interface SessionStore {
  /** Resolves to the signed token. */
  createSession(userId: string): Promise<string>;
  /** Throws a 401 `ApiError` unless the request has a valid token that has not been revoked. */
  authenticateRequest(request: FastifyRequest): Promise<Session>;
  revokeSession(sessionId: string): Promise<void>;
}

export function createSessionStore(
  database: Database,
  signingKey: webcrypto.CryptoKey,
): SessionStore {
  const sessionLoader = createSessionLoader(database);

  return {
    async createSession(userId) {
      const id = randomUUID();
      const expiresAt = addYears(new Date(), SESSION_LIFETIME_YEARS);
      await database.insert(sessions).values({ id, userId, expiresAt });
      return signSessionToken({ id, expiresAt }, signingKey);
    },

    async authenticateRequest(request) {
      const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
      const sessionId = await verifySessionToken(token, signingKey);
      if (sessionId === undefined) {
        throw new ApiError('unauthorized', 'The bearer token is missing, invalid or expired');
      }
      const session = await sessionLoader.load(sessionId);
      if (session === undefined) {
        throw new ApiError('unauthorized', 'The session has been revoked');
      }
      return session;
    },

    async revokeSession(sessionId) {
      await database.delete(sessions).where(eq(sessions.id, sessionId));
    },
  };
}
