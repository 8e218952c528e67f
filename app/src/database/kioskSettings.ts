import { DEFAULT_KIOSK_SETTINGS, type KioskSettings } from '@form-kiosk/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { kioskConfigs } from './schema';

/** Returns the defaults for a form without stored settings. */
export async function getKioskSettings(
  database: Queryable,
  formId: string,
): Promise<KioskSettings> {
  const [row] = await database.select().from(kioskConfigs).where(eq(kioskConfigs.formId, formId));
  return row?.settings ?? DEFAULT_KIOSK_SETTINGS;
}

export async function saveKioskSettings(
  database: Queryable,
  formId: string,
  settings: KioskSettings,
): Promise<void> {
  await database
    .insert(kioskConfigs)
    .values({ formId, settings })
    .onConflictDoUpdate({ target: kioskConfigs.formId, set: { settings } });
}
