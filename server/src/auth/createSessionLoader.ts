import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { SubscriptionState } from '../billing/subscriptionState';
import type { Database } from '../database/openDatabase';
import { sessions, subscriptions } from '../database/schema';

export interface Session {
  id: string;
  userId: string;
  /** Joined to the session, so that an entitlement check needs no second query. */
  subscription: SubscriptionState | null;
}

/**
 * Combines the lookups of one event loop iteration into one query. Nothing is cached, so a
 * revocation or a payment applies to the next request on every instance.
 */
export function createSessionLoader(database: Database): DataLoader<string, Session | undefined> {
  const { status, currentPeriodEnd } = subscriptions;
  const query = database
    .select({
      id: sessions.id,
      userId: sessions.userId,
      subscription: { status, currentPeriodEnd },
    })
    .from(sessions)
    .leftJoin(subscriptions, eq(subscriptions.userId, sessions.userId))
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('list_sessions');

  return new DataLoader(
    async (sessionIds) => {
      const sessionsById = keyBy(await query.execute({ sessionIds }), ({ id }) => id);
      return sessionIds.map((sessionId) => sessionsById[sessionId]);
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
}
