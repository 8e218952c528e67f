import {
  buildSearchText,
  getLocalDate,
  type FormResponse,
  type Question,
} from '@form-kiosk/domain';
import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { incrementCounters } from './counters';
import type { Database, Queryable } from './createDatabase';
import { getFormVersion } from './formVersions';
import { answers, pendingResponses, responses } from './schema';

/**
 * Stores `response`, updates the counters and deletes its pending row, in one transaction.
 * It is idempotent on `response.id`. Attachment files must already exist.
 */
export async function saveResponse(database: Database, response: FormResponse): Promise<void> {
  await saveResponses(database, [response]);
}

/** `saveResponse` for a batch, in one transaction. Returns the number of new responses. */
export function saveResponses(database: Database, batch: FormResponse[]): Promise<number> {
  const responsesByVersionId = groupBy(batch, (response) => response.versionId);
  return database.runTransaction(async (transaction) => {
    let insertedCount = 0;
    for (const [versionId, versionResponses] of Object.entries(responsesByVersionId)) {
      const { definition } = await getFormVersion(transaction, versionId);
      for (const response of versionResponses) {
        const isInserted = await insertResponse(transaction, response, definition.questions);
        insertedCount += Number(isInserted);
      }
    }
    return insertedCount;
  });
}

async function insertResponse(
  transaction: Queryable,
  response: FormResponse,
  questions: Question[],
): Promise<boolean> {
  await transaction.delete(pendingResponses).where(eq(pendingResponses.id, response.id));
  const insertedRows = await transaction
    .insert(responses)
    .values({
      ...response,
      localDate: getLocalDate(response.submittedAt, response.utcOffsetMinutes),
      searchText: buildSearchText(questions, response.answers),
    })
    .onConflictDoNothing()
    .returning({ id: responses.id });
  if (insertedRows.length === 0) {
    return false;
  }
  if (response.answers.length > 0) {
    const answerRows = response.answers.map((answer) => ({ ...answer, responseId: response.id }));
    await transaction.insert(answers).values(answerRows);
  }
  await incrementCounters(transaction, response, questions);
  return true;
}
