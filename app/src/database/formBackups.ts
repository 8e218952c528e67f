import type { Timestamp } from '@form-kiosk/domain';
import { and, count, eq, gt, gte, min, sql } from 'drizzle-orm';
import type { Database, Queryable } from './createDatabase';
import { updatePreferences } from './preferences';
import { formBackups, forms, responses } from './schema';

/** The responses that are newer than the last backup of their form. */
export interface BackupBacklog {
  responseCount: number;
  oldestSubmittedAt: Timestamp | null;
}

export async function saveFormBackupTime(
  database: Queryable,
  formId: string,
  backedUpAt: Timestamp,
): Promise<void> {
  await database
    .insert(formBackups)
    .values({ formId, backedUpAt })
    .onConflictDoUpdate({ target: formBackups.formId, set: { backedUpAt } });
}

/** Records a backup that this device made. */
export function recordBackup(
  database: Database,
  formIds: string[],
  backedUpAt: Timestamp,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const formId of formIds) {
      await saveFormBackupTime(transaction, formId, backedUpAt);
    }
    await updatePreferences(transaction, { lastBackupAt: backedUpAt });
  });
}

export async function getBackupBacklog(database: Queryable): Promise<BackupBacklog> {
  const backedUpAt = sql`coalesce(${formBackups.backedUpAt}, 0)`;
  const [backlog] = await database
    .select({ responseCount: count(), oldestSubmittedAt: min(responses.submittedAt) })
    .from(forms)
    .leftJoin(formBackups, eq(formBackups.formId, forms.id))
    // A cross join fixes the loop order, so that `localDate` seeks past each form's older responses.
    .crossJoin(responses)
    .where(
      and(
        eq(responses.formId, forms.id),
        gte(responses.localDate, sql`date(${backedUpAt} / 1000, 'unixepoch', '-1 day')`),
        gt(responses.submittedAt, backedUpAt),
      ),
    );
  return backlog ?? { responseCount: 0, oldestSubmittedAt: null };
}
