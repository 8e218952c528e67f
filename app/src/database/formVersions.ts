import { listPublishProblems, type FormVersion } from '@form-kiosk/domain';
import { eq, max } from 'drizzle-orm';
import type { Database, Queryable } from './createDatabase';
import { getForm, saveDraft, type DraftUpdate } from './forms';
import { getPreferences } from './preferences';
import { forms, formVersions } from './schema';

export async function getFormVersion(database: Queryable, versionId: string): Promise<FormVersion> {
  const [version] = await database
    .select()
    .from(formVersions)
    .where(eq(formVersions.id, versionId));
  if (version === undefined) {
    throw new Error(`Form version not found: versionId=${versionId}`);
  }
  return version;
}

/** Returns the oldest version first. The last one is the current version. */
export async function listFormVersions(
  database: Queryable,
  formId: string,
): Promise<FormVersion[]> {
  return database
    .select()
    .from(formVersions)
    .where(eq(formVersions.formId, formId))
    .orderBy(formVersions.number, formVersions.publishedAt, formVersions.id);
}

/** Saves the working copy and freezes it as the next version. An archived form stays archived. */
export async function publishForm(
  database: Database,
  { versionId, ...draftUpdate }: DraftUpdate & { versionId: string },
): Promise<FormVersion> {
  const { formId, definition, now } = draftUpdate;
  const problemCount = listPublishProblems(definition).length;
  if (problemCount > 0) {
    throw new Error(`Form is not publishable: formId=${formId}, problemCount=${problemCount}`);
  }

  return database.runTransaction(async (transaction) => {
    await saveDraft(transaction, draftUpdate);
    const { status } = await getForm(transaction, formId);
    const { deviceName } = await getPreferences(transaction);
    const number = (await getLatestVersionNumber(transaction, formId)) + 1;
    const version = { id: versionId, formId, number, definition, publishedAt: now, deviceName };
    await transaction.insert(formVersions).values(version);
    await transaction
      .update(forms)
      .set({ currentVersionId: versionId, status: status === 'archived' ? status : 'published' })
      .where(eq(forms.id, formId));
    return version;
  });
}

async function getLatestVersionNumber(database: Queryable, formId: string): Promise<number> {
  const [row] = await database
    .select({ number: max(formVersions.number) })
    .from(formVersions)
    .where(eq(formVersions.formId, formId));
  return row?.number ?? 0;
}
