import {
  buildSearchText,
  getLocalDate,
  type FormResponse,
  type Question,
} from '@form-kiosk/domain';
import { inArray, sql } from 'drizzle-orm';
import { chunk, groupBy, uniqBy } from 'es-toolkit';
import { incrementCounters } from './counters';
import type { Database, Queryable } from './createDatabase';
import { getFormVersion } from './formVersions';
import { answers, pendingResponses, responses } from './schema';

const PAGE_SIZE = 250;

/**
 * Stores `response`, updates the counters and deletes its pending row, in one transaction.
 * It is idempotent on `response.id`. Attachment files must already exist.
 */
export async function saveResponse(database: Database, response: FormResponse): Promise<void> {
  await saveResponses(database, [response]);
}

/** `saveResponse` for a batch, in one transaction. Returns the number of new responses. */
export function saveResponses(database: Database, batch: FormResponse[]): Promise<number> {
  const uniqueResponses = uniqBy(batch, (response) => response.id);
  const responsesByVersionId = groupBy(uniqueResponses, (response) => response.versionId);
  return database.runTransaction(async (transaction) => {
    let insertedCount = 0;
    for (const [versionId, versionResponses] of Object.entries(responsesByVersionId)) {
      const { definition } = await getFormVersion(transaction, versionId);
      for (const page of chunk(versionResponses, PAGE_SIZE)) {
        const newResponses = await insertResponseRows(transaction, page, definition.questions);
        await insertAnswerRows(transaction, newResponses);
        await incrementCounters(transaction, newResponses, definition.questions);
        insertedCount += newResponses.length;
      }
    }
    return insertedCount;
  });
}

/** Deletes the pending rows of `page`, and returns the responses that were not stored before. */
async function insertResponseRows(
  transaction: Queryable,
  page: FormResponse[],
  questions: Question[],
): Promise<FormResponse[]> {
  const responseIds = page.map((response) => response.id);
  await transaction.delete(pendingResponses).where(inArray(pendingResponses.id, responseIds));

  const rows = page.map((response) => ({
    ...response,
    localDate: getLocalDate(response.submittedAt, response.utcOffsetMinutes),
    searchText: buildSearchText(questions, response.answers),
  }));
  const insertedRows = await transaction
    .insert(responses)
    .values(rows)
    .onConflictDoNothing()
    .returning({ id: responses.id });
  const insertedIds = new Set(insertedRows.map((row) => row.id));
  return page.filter((response) => insertedIds.has(response.id));
}

async function insertAnswerRows(transaction: Queryable, page: FormResponse[]): Promise<void> {
  const rows = page.flatMap((response) =>
    response.answers.map(({ questionId, value, attachmentPath }) => [
      response.id,
      questionId,
      JSON.stringify(value),
      attachmentPath,
    ]),
  );
  // One JSON parameter keeps any number of answers within SQLite's parameter limit.
  await transaction.run(sql`insert into ${answers} (response_id, question_id, value, attachment_path)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(rows)})`);
}
