import {
  ANSWERED_METRIC,
  DROP_OFF_METRIC,
  getLocalDate,
  listCounterKeys,
  type FormResponse,
  type Question,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { and, eq, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { answers, formVersions, questionCounts, responseCounts, responses } from './schema';

type CounterTable = typeof responseCounts | typeof questionCounts;

/**
 * The metrics of a row of `answers` as a JSON array: `listCounterKeys` in SQL. It does not know the
 * question's type, so a number or a signature also yields a category key, which has no counter.
 */
export const ANSWER_METRICS_JSON = sql`json_insert(
  case json_type(${answers.value})
    when 'object' then ${answers.value} -> 'optionIds'
    when 'true' then '["yes"]'
    when 'false' then '["no"]'
    when 'integer' then json_array(${answers.value})
    else '[]'
  end, '$[#]', ${ANSWERED_METRIC})`;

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

/** Adds 1 to every counter to which `response` contributes. */
export async function incrementCounters(
  transaction: Queryable,
  response: FormResponse,
  questions: Question[],
): Promise<void> {
  const { versionId, status } = response;
  const localDate = getLocalDate(response.submittedAt, response.utcOffsetMinutes);
  await transaction.run(sql`
    insert into ${responseCounts} (version_id, local_date, status, count)
    values (${versionId}, ${localDate}, ${status}, 1)
    on conflict do update set count = count + 1`);

  // One JSON parameter keeps any number of selected options within SQLite's parameter limit.
  const keysJson = JSON.stringify(listCounterKeys(questions, response));
  await transaction.run(sql`
    insert into ${questionCounts} (version_id, local_date, question_id, metric, count)
    select ${versionId}, ${localDate}, value ->> 'questionId', value ->> 'metric', 1
    from json_each(${keysJson}) where true
    on conflict do update set count = count + 1`);
}

/** Subtracts the stored responses among `responseIds` (one page), without loading their answers. */
export async function decrementCounters(
  transaction: Queryable,
  responseIds: string[],
): Promise<void> {
  const selection = sql`with selected as (
    select id, version_id, local_date, status, drop_off_question_id
    from ${responses} where ${inArray(responses.id, responseIds)})`;

  await transaction.run(sql`
    ${selection}
    update ${responseCounts} as counter set count = counter.count - delta.count
    from (select version_id, local_date, status, count(*) as count from selected group by 1, 2, 3) as delta
    where (counter.version_id, counter.local_date, counter.status)
      = (delta.version_id, delta.local_date, delta.status)`);
  await transaction.run(sql`
    ${selection}, counter_keys as (
      select version_id, local_date, question_id, metrics.atom as metric
      from selected join ${answers} on response_id = selected.id, json_each(${ANSWER_METRICS_JSON}) as metrics
      union all
      select version_id, local_date, drop_off_question_id, ${DROP_OFF_METRIC} from selected)
    update ${questionCounts} as counter set count = counter.count - delta.count
    from (select *, count(*) as count from counter_keys group by question_id, metric, local_date, version_id) as delta
    where (counter.version_id, counter.question_id, counter.metric, counter.local_date)
      = (delta.version_id, delta.question_id, delta.metric, delta.local_date)`);
}

export async function deleteZeroCounters(transaction: Queryable, versionId: string): Promise<void> {
  for (const table of [responseCounts, questionCounts]) {
    await transaction.delete(table).where(and(eq(table.versionId, versionId), eq(table.count, 0)));
  }
}
