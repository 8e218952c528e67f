import {
  ANSWERED_METRIC,
  DROP_OFF_METRIC,
  getLocalDate,
  listCounterKeys,
  type FormResponse,
  type Question,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { and, eq, gte, inArray, lte, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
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
  const { formId, versionId } = filter;
  const versionCondition = and(
    eq(formVersions.formId, formId),
    versionId === undefined ? undefined : eq(formVersions.id, versionId),
  );
  return and(
    sql`${table.versionId} in (select ${formVersions.id} from ${formVersions} where ${versionCondition})`,
    buildDateCondition(table, filter),
  );
}

export function buildDateCondition(
  table: CounterTable,
  { startDate, endDate }: ResponseFilter,
): SQL | undefined {
  return and(
    startDate === undefined ? undefined : gte(table.localDate, startDate),
    endDate === undefined ? undefined : lte(table.localDate, endDate),
  );
}

/** Adds each of `newResponses` (one page, of the version that has `questions`) to its counters. */
export async function incrementCounters(
  transaction: Queryable,
  newResponses: FormResponse[],
  questions: Question[],
): Promise<void> {
  const responseKeys: string[][] = [];
  const questionKeys: string[][] = [];
  for (const response of newResponses) {
    const { versionId, status } = response;
    const localDate = getLocalDate(response.submittedAt, response.utcOffsetMinutes);
    responseKeys.push([versionId, localDate, status]);
    for (const { questionId, metric } of listCounterKeys(questions, response)) {
      questionKeys.push([versionId, localDate, questionId, metric]);
    }
  }

  await transaction.run(sql`
    insert into ${responseCounts} (version_id, local_date, status, count)
    select key ->> 0, key ->> 1, key ->> 2, value
    from ${buildKeyCountTable(responseKeys)} where true
    on conflict do update set count = count + excluded.count`);
  await transaction.run(sql`
    insert into ${questionCounts} (version_id, local_date, question_id, metric, count)
    select key ->> 0, key ->> 1, key ->> 2, key ->> 3, value
    from ${buildKeyCountTable(questionKeys)} where true
    on conflict do update set count = count + excluded.count`);
}

/**
 * Returns a table with a row per distinct key: `key` is the key as a JSON array, and `value` is its
 * number of occurrences. One JSON parameter keeps any number of keys within SQLite's limit.
 */
function buildKeyCountTable(keys: string[][]): SQL {
  const countsByKey = countBy(keys, (key) => JSON.stringify(key));
  return sql`json_each(${JSON.stringify(countsByKey)})`;
}

/**
 * Subtracts the stored responses among `responseIds` (one page), without loading their answers.
 * The transaction must end with `deleteEmptyCounters` for each of their versions.
 */
export async function decrementCounters(
  transaction: Queryable,
  responseIds: string[],
): Promise<void> {
  const isSelected = inArray(responses.id, responseIds);
  await transaction.run(sql`
    with delta as (
      select version_id, local_date, status, count(*) as count
      from ${responses} where ${isSelected}
      group by version_id, local_date, status)
    update ${responseCounts} as counter set count = counter.count - delta.count
    from delta
    where (counter.version_id, counter.local_date, counter.status)
      = (delta.version_id, delta.local_date, delta.status)`);

  // Days without a remaining response are skipped: `deleteEmptyCounters` deletes their counters.
  await transaction.run(sql`
    with selected as materialized (
      select id, version_id, local_date, drop_off_question_id from ${responses}
      where ${isSelected} and exists (
        select 1 from ${responseCounts}
        where (version_id, local_date) = (${responses.versionId}, ${responses.localDate})
          and count > 0)),
    counter_keys as (
      select version_id, local_date, question_id, metrics.atom as metric
      from selected
        join ${answers} on response_id = selected.id
        join json_each(${ANSWER_METRICS_JSON}) as metrics
      union all
      select version_id, local_date, drop_off_question_id, ${DROP_OFF_METRIC} from selected),
    delta as (
      select *, count(*) as count from counter_keys
      group by question_id, metric, local_date, version_id)
    update ${questionCounts} as counter set count = counter.count - delta.count
    from delta
    where (counter.version_id, counter.question_id, counter.metric, counter.local_date)
      = (delta.version_id, delta.question_id, delta.metric, delta.local_date)`);
}

/** Deletes the counters of `versionId` that are 0 or whose day has no response. */
export async function deleteEmptyCounters(
  transaction: Queryable,
  versionId: string,
): Promise<void> {
  await transaction
    .delete(responseCounts)
    .where(and(eq(responseCounts.versionId, versionId), eq(responseCounts.count, 0)));

  const remainingDates = transaction
    .select({ localDate: responseCounts.localDate })
    .from(responseCounts)
    .where(eq(responseCounts.versionId, versionId));
  const isEmpty = or(
    eq(questionCounts.count, 0),
    notInArray(questionCounts.localDate, remainingDates),
  );
  await transaction
    .delete(questionCounts)
    .where(and(eq(questionCounts.versionId, versionId), isEmpty));
}
