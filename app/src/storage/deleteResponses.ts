import { and, inArray, isNotNull } from 'drizzle-orm';
import { decrementCounters, deleteEmptyCounters } from '../database/counters';
import type { Queryable } from '../database/createDatabase';
import { answers, responses } from '../database/schema';
import { forEachPage } from '../queries/taskProgress';
import type { AtomicTaskControl, TaskControl } from '../queries/useCancellableTask';
import { runDeletion } from './runDeletion';
import type { Storage } from './Storage';

/** Deletes the responses with their files, and updates the counters. */
export function deleteResponses(
  storage: Storage,
  responseIds: string[],
  control?: AtomicTaskControl,
): Promise<void> {
  return runDeletion(
    storage,
    (transaction, rowsControl) => deleteResponseRows(transaction, responseIds, rowsControl),
    control,
  );
}

/** Runs inside `runDeletion`. Returns the attachment paths of the deleted answers. */
export async function deleteResponseRows(
  transaction: Queryable,
  responseIds: string[],
  control: TaskControl,
): Promise<string[]> {
  const attachmentPathsByPage: string[][] = [];
  const versionIds = new Set<string>();
  await forEachPage(responseIds, control, async (pageIds) => {
    attachmentPathsByPage.push(await listAnswerAttachmentPaths(transaction, pageIds));
    await decrementCounters(transaction, pageIds);
    const deletedRows = await transaction
      .delete(responses)
      .where(inArray(responses.id, pageIds))
      .returning({ versionId: responses.versionId });
    deletedRows.forEach((row) => versionIds.add(row.versionId));
  });
  for (const versionId of versionIds) {
    await deleteEmptyCounters(transaction, versionId);
  }
  return attachmentPathsByPage.flat();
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
