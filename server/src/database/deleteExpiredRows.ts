import { lte } from 'drizzle-orm';
import type { Database } from './openDatabase';
import { checkouts, rateLimits, sessions, signInCodes } from './schema';

export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = new Date();
  for (const table of [signInCodes, sessions, checkouts]) {
    await database.delete(table).where(lte(table.expiresAt, now));
  }
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
