import { eq } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { kioskPins } from './schema';

export type KioskPin = typeof kioskPins.$inferSelect;

export async function findKioskPin(
  database: Queryable,
  formId: string,
): Promise<KioskPin | undefined> {
  const [kioskPin] = await database.select().from(kioskPins).where(eq(kioskPins.formId, formId));
  return kioskPin;
}

export async function hasKioskPin(database: Queryable, formId: string): Promise<boolean> {
  return (await findKioskPin(database, formId)) !== undefined;
}

export async function saveKioskPin(database: Queryable, kioskPin: KioskPin): Promise<void> {
  await database
    .insert(kioskPins)
    .values(kioskPin)
    .onConflictDoUpdate({ target: kioskPins.formId, set: kioskPin });
}

export async function saveFailedAttemptCount(
  database: Queryable,
  formId: string,
  failedAttemptCount: number,
): Promise<void> {
  await database.update(kioskPins).set({ failedAttemptCount }).where(eq(kioskPins.formId, formId));
}

export async function deleteKioskPin(database: Queryable, formId: string): Promise<void> {
  await database.delete(kioskPins).where(eq(kioskPins.formId, formId));
}
