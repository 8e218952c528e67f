import { randomUUID, type webcrypto } from 'node:crypto';
import { addYears } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { SubscriptionState } from '../billing/subscriptionState';
import type { Database } from '../database/openDatabase';
import { sessions, subscriptions } from '../database/schema';
import { ApiError } from '../http/ApiError';

/** A tablet may run unattended for many months. Revocation does not depend on expiry. */
const SESSION_LIFETIME_YEARS = 2;
const TOKEN_ALGORITHM = 'HS256';

interface Session {
  id: string;
  userId: string;
  /** Joined to the session, so that an entitlement check is a single query. */
  subscription: SubscriptionState | null;
}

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
  const sessionQuery = database
    .select({
      id: sessions.id,
      userId: sessions.userId,
      subscription: {
        status: subscriptions.status,
        currentPeriodEnd: subscriptions.currentPeriodEnd,
      },
    })
    .from(sessions)
    .leftJoin(subscriptions, eq(subscriptions.userId, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session');

  return {
    async createSession(userId) {
      const id = randomUUID();
      const expiresAt = addYears(new Date(), SESSION_LIFETIME_YEARS);
      await database.insert(sessions).values({ id, userId, expiresAt });
      return new SignJWT()
        .setProtectedHeader({ alg: TOKEN_ALGORITHM })
        .setJti(id)
        .setExpirationTime(expiresAt)
        .sign(signingKey);
    },

    async authenticateRequest(request) {
      const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
      const sessionId = await verifyToken(token, signingKey);
      const [session] = await sessionQuery.execute({ sessionId });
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

/** Resolves to the token's session id. */
async function verifyToken(
  token: string,
  signingKey: webcrypto.CryptoKey,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, signingKey, { algorithms: [TOKEN_ALGORITHM] });
    return payload.jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError('unauthorized', 'The bearer token is missing, invalid or expired');
    }
    throw error;
  }
}
