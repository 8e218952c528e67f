import { hash, randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/openDatabase';
import { checkouts, users } from '../database/schema';

export const CHECKOUT_LIFETIME_MINUTES = 30;
const CHECKOUT_ID_BYTE_COUNT = 24;

/** Resolves to a new checkout id, which replaces the user's previous one. */
export async function createCheckout(database: Database, userId: string): Promise<string> {
  const checkoutId = randomBytes(CHECKOUT_ID_BYTE_COUNT).toString('base64url');
  const row = {
    idHash: hash('sha256', checkoutId),
    userId,
    expiresAt: addMinutes(new Date(), CHECKOUT_LIFETIME_MINUTES),
  };
  await database
    .insert(checkouts)
    .values(row)
    .onConflictDoUpdate({ target: checkouts.userId, set: row });
  return checkoutId;
}

/** Resolves to `undefined` if `checkoutId` is unknown or expired. */
export async function findCheckoutUser(
  database: Database,
  checkoutId: string,
): Promise<{ id: string; email: string } | undefined> {
  const [user] = await database
    .select({ id: users.id, email: users.email })
    .from(checkouts)
    .innerJoin(users, eq(users.id, checkouts.userId))
    .where(
      and(eq(checkouts.idHash, hash('sha256', checkoutId)), gt(checkouts.expiresAt, new Date())),
    );
  return user;
}
