import { SIGNED_OUT_ENTITLEMENT, type Entitlement, type Timestamp } from '@form-kiosk/domain';
import { lt } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { entitlements } from './schema';

const ROW_ID = 1;

export async function getEntitlement(database: Queryable): Promise<Entitlement> {
  const [row] = await database.select().from(entitlements);
  return row ?? SIGNED_OUT_ENTITLEMENT;
}

export async function updateEntitlement(
  database: Queryable,
  changes: Partial<Entitlement>,
): Promise<void> {
  await database
    .insert(entitlements)
    .values({ id: ROW_ID, ...SIGNED_OUT_ENTITLEMENT, ...changes })
    .onConflictDoUpdate({ target: entitlements.id, set: changes });
}

export async function recordObservedTime(database: Queryable, now: Timestamp): Promise<void> {
  await database
    .update(entitlements)
    .set({ latestObservedTime: now })
    .where(lt(entitlements.latestObservedTime, now));
}

export async function deleteEntitlement(database: Queryable): Promise<void> {
  await database.delete(entitlements);
}
