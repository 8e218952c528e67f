import {
  getLocalDate,
  listCounterKeys,
  type FormResponse,
  type Question,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { formVersions, questionCounts, responseCounts } from './schema';

type CounterTable = typeof responseCounts | typeof questionCounts;

/** Selects the counters of the responses that `filter` selects. */
export function buildCounterCondition(
  table: CounterTable,
  filter: ResponseFilter,
): SQL | undefined {
  const { formId, versionId, startDate, endDate } = filter;
  const versionCondition = and(
    eq(formVersions.formId, formId),
    versionId === undefined ? undefined : eq(formVersions.id, versionId),
  );
  return and(
    sql`${table.versionId} in (select ${formVersions.id} from ${formVersions} where ${versionCondition})`,
    startDate === undefined ? undefined : gte(table.localDate, startDate),
    endDate === undefined ? undefined : lte(table.localDate, endDate),
  );
}

/** Adds `delta` to every counter to which `response` contributes. */
export async function adjustCounters(
  transaction: Queryable,
  response: FormResponse,
  questions: Question[],
  delta: 1 | -1,
): Promise<void> {
  const { versionId, status } = response;
  const localDate = getLocalDate(response.submittedAt, response.utcOffsetMinutes);
  await transaction.run(sql`
    insert into ${responseCounts} (version_id, local_date, status, count)
    values (${versionId}, ${localDate}, ${status}, ${delta})
    on conflict do update set count = count + excluded.count`);

  // One JSON parameter keeps any number of selected options within SQLite's parameter limit.
  const keysJson = JSON.stringify(listCounterKeys(questions, response));
  await transaction.run(sql`
    insert into ${questionCounts} (version_id, local_date, question_id, metric, count)
    select ${versionId}, ${localDate}, value ->> 'questionId', value ->> 'metric', ${delta}
    from json_each(${keysJson}) where true
    on conflict do update set count = count + excluded.count`);
}

export async function deleteZeroCounters(transaction: Queryable, versionId: string): Promise<void> {
  for (const table of [responseCounts, questionCounts]) {
    await transaction.delete(table).where(and(eq(table.versionId, versionId), eq(table.count, 0)));
  }
}
