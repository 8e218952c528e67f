import { randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, gt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { SubscriptionStatus } from '@form-kiosk/domain';
import type { Database } from '../database/openDatabase';
import { subscriptions, users } from '../database/schema';
import { getSubscriptionStatus } from './subscriptionState';

const PAGE_SIZE = 200;

export interface Subscription {
  subscriptionId: string;
  userId: string;
  email: string;
  status: SubscriptionStatus;
  currentPeriodEnd: Date | null;
  requestedAt: Date;
}

interface SubscriptionFilter {
  subscriptionId?: string;
  email?: string;
  status?: SubscriptionStatus;
  /** The last `subscriptionId` of the previous page. */
  after?: string;
}

/** Returns one page, ordered by `subscriptionId`. */
export async function listSubscriptions(
  database: Database,
  { subscriptionId, email, status, after }: SubscriptionFilter,
): Promise<Subscription[]> {
  const now = new Date();
  const rows = await database
    .select({ ...getTableColumns(subscriptions), email: users.email })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(
      and(
        subscriptionId ? eq(subscriptions.subscriptionId, subscriptionId) : undefined,
        email ? eq(users.email, email) : undefined,
        status ? buildStatusCondition(status, now) : undefined,
        after ? gt(subscriptions.subscriptionId, after) : undefined,
      ),
    )
    .orderBy(subscriptions.subscriptionId)
    .limit(PAGE_SIZE);
  return rows.map((row) => ({ ...row, status: getSubscriptionStatus(row, now) }));
}

/** Marks the user's subscription as pending. One that is still paid for is left unchanged. */
export async function requestSubscription(database: Database, userId: string): Promise<void> {
  const now = new Date();
  const request = { status: 'pending', requestedAt: now } as const;
  await database
    .insert(subscriptions)
    .values({ subscriptionId: generateSubscriptionId(), userId, ...request })
    .onConflictDoUpdate({
      target: subscriptions.userId,
      set: request,
      setWhere: or(ne(subscriptions.status, 'active'), lte(subscriptions.currentPeriodEnd, now)),
    });
}

/** Withdraws a pending request, or ends a paid period immediately. */
export async function cancelSubscription(
  database: Database,
  subscriptionId: string,
): Promise<void> {
  const { currentPeriodEnd } = subscriptions;
  const now = new Date();
  await database
    .update(subscriptions)
    .set({
      status: 'cancelled',
      currentPeriodEnd: sql`case when ${currentPeriodEnd} > ${now} then ${now} else ${currentPeriodEnd} end`,
    })
    .where(eq(subscriptions.subscriptionId, subscriptionId));
}

function buildStatusCondition(status: SubscriptionStatus, now: Date): SQL | undefined {
  switch (status) {
    case 'active':
      return and(eq(subscriptions.status, 'active'), gt(subscriptions.currentPeriodEnd, now));
    case 'lapsed':
      return and(eq(subscriptions.status, 'active'), lte(subscriptions.currentPeriodEnd, now));
    case 'pending':
    case 'cancelled':
      return eq(subscriptions.status, status);
  }
}

/** For example `FK-1A2B-3C4D-5E6F`. */
function generateSubscriptionId(): string {
  const groups = Array.from({ length: 3 }, () => randomBytes(2).toString('hex').toUpperCase());
  return ['FK', ...groups].join('-');
}
