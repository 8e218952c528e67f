import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from './createDatabase';
import { preferences } from './schema';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** Recorded with each version and response. It is assigned at the first launch. */
  deviceName: z.string().default(''),
  /** While it is set, the app shows only the kiosk. */
  activeKioskFormId: z.string().nullable().default(null),
  isCloudAiEnabled: z.boolean().default(false),
  hasAndroidModelConsent: z.boolean().default(false),
  lastBackupAt: z.number().nullable().default(null),
  backupReminderDismissedAt: z.number().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export async function getPreferences(database: Queryable): Promise<Preferences> {
  const rows = await database.select().from(preferences);
  const entries = rows.map(({ key, valueJson }): [string, unknown] => [key, JSON.parse(valueJson)]);
  return preferencesSchema.parse(Object.fromEntries(entries));
}

export async function updatePreferences(
  database: Queryable,
  changes: Partial<Preferences>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    valueJson: JSON.stringify(value),
  }));
  await database
    .insert(preferences)
    .values(rows)
    .onConflictDoUpdate({ target: preferences.key, set: { valueJson: sql`excluded.value_json` } });
}
