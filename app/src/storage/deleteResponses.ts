import { and, inArray, isNotNull } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { decrementCounters, deleteEmptyCounters } from '../database/counters';
import type { Queryable } from '../database/createDatabase';
import { answers, responses } from '../database/schema';
import { purgeDeletedData } from './purgeDeletedData';
import type { Storage } from './Storage';

const PAGE_SIZE = 500;

/** Deletes the responses and updates the counters in one transaction, then deletes their files. */
export async function deleteResponses(storage: Storage, responseIds: string[]): Promise<void> {
  const attachmentPathsByPage: string[][] = [];
  await storage.database.runTransaction(async (transaction) => {
    const versionIds = new Set<string>();
    for (const pageIds of chunk(responseIds, PAGE_SIZE)) {
      attachmentPathsByPage.push(await listAnswerAttachmentPaths(transaction, pageIds));
      await decrementCounters(transaction, pageIds);
      const deletedRows = await transaction
        .delete(responses)
        .where(inArray(responses.id, pageIds))
        .returning({ versionId: responses.versionId });
      deletedRows.forEach((row) => versionIds.add(row.versionId));
    }
    for (const versionId of versionIds) {
      await deleteEmptyCounters(transaction, versionId);
    }
  });
  await purgeDeletedData(storage, attachmentPathsByPage.flat());
}

async function listAnswerAttachmentPaths(
  transaction: Queryable,
  responseIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ attachmentPath: answers.attachmentPath })
    .from(answers)
    .where(and(inArray(answers.responseId, responseIds), isNotNull(answers.attachmentPath)));
  return rows.flatMap((row) => row.attachmentPath ?? []);
}
