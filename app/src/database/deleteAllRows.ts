import { omit } from 'es-toolkit';
import type { Queryable } from './createDatabase';
import { updatePreferences } from './preferences';
import * as schema from './schema';

/** Lists the exceptions, so that a new table is deleted by default. */
const USER_DATA_TABLES = Object.values(omit(schema, ['preferences', 'entitlements']));

export async function deleteAllRows(transaction: Queryable): Promise<void> {
  for (const table of USER_DATA_TABLES) {
    await transaction.delete(table);
  }
  await updatePreferences(transaction, { lastBackupAt: null, backupReminderDismissedAt: null });
}
