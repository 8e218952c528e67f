import { type FormResponse, type LocalDate, type ResponseQuery } from '@form-kiosk/domain';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { buildQueryCondition, buildSelectionCondition } from './buildQueryCondition';
import { buildCounterCondition } from './counters';
import type { Queryable } from './createDatabase';
import { listResponsesByIds } from './responses';
import { questionCounts, responseCounts, responses } from './schema';

const PAGE_SIZE = 40;
export const NEWEST_FIRST = [responses.localDate, responses.submittedAt, responses.id].map(desc);

/** The sort key of the last response of the previous page. */
export type ResponseCursor = Pick<FormResponse, 'id' | 'submittedAt'> & { localDate: LocalDate };

export interface ResponsePage {
  responses: FormResponse[];
  /** Absent on the last page. */
  nextCursor?: ResponseCursor;
}

interface DateCount {
  localDate: LocalDate;
  count: number;
}

/** Returns one page of the responses that match `query`, newest first. */
export async function getResponsePage(
  database: Queryable,
  query: ResponseQuery,
  cursor?: ResponseCursor,
): Promise<ResponsePage> {
  const { id, localDate, submittedAt } = responses;
  const rows = await database
    .select({ id, localDate, submittedAt })
    .from(responses)
    .where(cursor ? buildNextPageCondition(query, cursor) : buildQueryCondition(query))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
  const responseIds = rows.map((row) => row.id);
  return {
    responses: await listResponsesByIds(database, responseIds),
    nextCursor: rows[PAGE_SIZE - 1],
  };
}

export async function listMatchingResponseIds(
  database: Queryable,
  query: ResponseQuery,
): Promise<string[]> {
  const rows = await database
    .select({ id: responses.id })
    .from(responses)
    .where(buildQueryCondition(query))
    .orderBy(...NEWEST_FIRST);
  return rows.map((row) => row.id);
}

/** Counts the matches on each day that has any. It reads counters whenever they can answer. */
export function countResponsesByDate(
  database: Queryable,
  query: ResponseQuery,
): Promise<DateCount[]> {
  const { status, searchText, counter } = query;
  if (searchText || (status && counter)) {
    return database
      .select({ localDate: responses.localDate, count: count() })
      .from(responses)
      .where(buildQueryCondition(query))
      .groupBy(responses.localDate);
  }
  const table = counter ? questionCounts : responseCounts;
  return database
    .select({ localDate: table.localDate, count: sql<number>`sum(${table.count})` })
    .from(table)
    .where(
      and(
        buildCounterCondition(table, query),
        status && eq(responseCounts.status, status),
        counter && buildSelectionCondition(counter),
      ),
    )
    .groupBy(table.localDate);
}

export function buildNextPageCondition(
  query: ResponseQuery,
  cursor: ResponseCursor,
): SQL | undefined {
  return and(
    // With the original `endDate`, SQLite could seek to it and scan every earlier page again.
    buildQueryCondition({ ...query, endDate: undefined }),
    sql`(${responses.localDate}, ${responses.submittedAt}, ${responses.id})
      < (${cursor.localDate}, ${cursor.submittedAt}, ${cursor.id})`,
  );
}
