import {
  getLocalDate,
  listCounterKeys,
  type FormResponse,
  type Question,
} from '@form-kiosk/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { questionCounts, responseCounts } from './schema';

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
