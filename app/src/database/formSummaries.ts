import {
  addLocalDays,
  DEFAULT_KIOSK_SETTINGS,
  getVersionName,
  type Form,
  type KioskThemeName,
  type LocalDate,
} from '@form-kiosk/domain';
import { and, between, desc, eq, inArray, sql, sum } from 'drizzle-orm';
import { groupBy, range, sumBy } from 'es-toolkit';
import type { Queryable } from './createDatabase';
import { forms, formVersions, kioskConfigs, responseCounts } from './schema';

export const RECENT_DAY_COUNT = 14;

export interface FormSummary extends Pick<Form, 'id' | 'title' | 'status' | 'updatedAt'> {
  /** Absent if the form was never published. */
  versionName?: string;
  themeName: KioskThemeName;
  responseCount: number;
  /** Responses on each of the last `RECENT_DAY_COUNT` days. The last element is `today`. */
  recentDailyCounts: number[];
}

/** Returns the most recently edited form first. It reads counters, and no response or definition. */
export async function listFormSummaries(
  database: Queryable,
  today: LocalDate,
): Promise<FormSummary[]> {
  const firstDate = addLocalDays(today, 1 - RECENT_DAY_COUNT);
  const recentDates = range(RECENT_DAY_COUNT).map((index) => addLocalDays(firstDate, index));

  const formRows = await database
    .select({
      id: forms.id,
      title: forms.title,
      status: forms.status,
      updatedAt: forms.updatedAt,
      settings: kioskConfigs.settings,
    })
    .from(forms)
    .leftJoin(kioskConfigs, eq(kioskConfigs.formId, forms.id))
    .orderBy(desc(forms.updatedAt), desc(forms.id));
  const versionResponseCount = database
    .select({ count: sum(responseCounts.count) })
    .from(responseCounts)
    .where(eq(responseCounts.versionId, formVersions.id));
  const versionRows = await database
    .select({
      id: formVersions.id,
      formId: formVersions.formId,
      number: formVersions.number,
      deviceName: formVersions.deviceName,
      responseCount: sql<number>`coalesce(${versionResponseCount}, 0)`,
    })
    .from(formVersions)
    .orderBy(formVersions.number, formVersions.publishedAt, formVersions.id);
  const recentRows = await database
    .select()
    .from(responseCounts)
    .where(
      and(
        // The version ids let SQLite seek to the date range in the primary key.
        inArray(
          responseCounts.versionId,
          database.select({ id: formVersions.id }).from(formVersions),
        ),
        between(responseCounts.localDate, firstDate, today),
      ),
    );

  const versionsByFormId = groupBy(versionRows, (row) => row.formId);
  const recentRowsByVersionId = groupBy(recentRows, (row) => row.versionId);
  return formRows.map(({ settings, ...form }) => {
    const versions = versionsByFormId[form.id] ?? [];
    const currentVersion = versions.at(-1);
    const counters = versions.flatMap((version) => recentRowsByVersionId[version.id] ?? []);
    return {
      ...form,
      versionName: currentVersion && getVersionName(currentVersion, versions),
      themeName: (settings ?? DEFAULT_KIOSK_SETTINGS).themeName,
      responseCount: sumBy(versions, (version) => version.responseCount),
      recentDailyCounts: recentDates.map((date) =>
        sumBy(counters, (counter) => (counter.localDate === date ? counter.count : 0)),
      ),
    };
  });
}
