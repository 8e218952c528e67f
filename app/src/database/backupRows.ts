import { getLocalDate } from '@form-kiosk/domain';
import type { BackupForm, FormMerge, FormResponse, FormWithVersions } from '@form-kiosk/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import type { Queryable } from './createDatabase';
import { findForm, getForm } from './forms';
import { listFormVersions } from './formVersions';
import { getKioskSettings } from './kioskSettings';
import { listResponsesByIds } from './responses';
import { forms, formVersions, responses } from './schema';

export async function getBackupForm(
  database: Queryable,
  formId: string,
): Promise<Omit<BackupForm, 'responsePageCount'>> {
  const { id, status, createdAt, updatedAt, draft } = await getForm(database, formId);
  return {
    id,
    isArchived: status === 'archived',
    createdAt,
    updatedAt,
    draft,
    versions: await listFormVersions(database, formId),
    kioskSettings: await getKioskSettings(database, formId),
  };
}

/** Returns the oldest responses first. `previous` is the last response of the previous page. */
export async function listResponsesAfter(
  database: Queryable,
  formId: string,
  limit: number,
  previous?: FormResponse,
): Promise<FormResponse[]> {
  const { id, localDate, submittedAt } = responses;
  const cursorCondition =
    previous &&
    sql`(${localDate}, ${submittedAt}, ${id})
      > (${getLocalDate(previous.submittedAt, previous.utcOffsetMinutes)}, ${previous.submittedAt}, ${previous.id})`;
  const rows = await database
    .select({ id })
    .from(responses)
    .where(and(eq(responses.formId, formId), cursorCondition))
    .orderBy(localDate, submittedAt, id)
    .limit(limit);
  const responseIds = rows.map((row) => row.id);
  return listResponsesByIds(database, responseIds);
}

export async function findFormWithVersions(
  database: Queryable,
  formId: string,
): Promise<FormWithVersions | undefined> {
  const form = await findForm(database, formId);
  return form && { form, versions: await listFormVersions(database, formId) };
}

export async function hasFormVersion(database: Queryable, versionId: string): Promise<boolean> {
  return (await database.$count(formVersions, eq(formVersions.id, versionId))) > 0;
}

/** Returns the responses of `page` whose ids are not stored. */
export async function listNewResponses(
  database: Queryable,
  page: FormResponse[],
): Promise<FormResponse[]> {
  const responseIds = page.map(({ id }) => id);
  const storedRows = await database
    .select({ id: responses.id })
    .from(responses)
    .where(inArray(responses.id, responseIds));
  return differenceBy(page, storedRows, ({ id }) => id);
}

export async function saveFormMerge(
  transaction: Queryable,
  { form, newVersions }: FormMerge,
): Promise<void> {
  await transaction.insert(forms).values(form).onConflictDoUpdate({ target: forms.id, set: form });
  for (const version of newVersions) {
    await transaction.insert(formVersions).values(version);
  }
}
