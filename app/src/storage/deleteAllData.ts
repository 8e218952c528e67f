import { listAttachmentPaths } from '../database/attachmentPaths';
import type { Queryable } from '../database/createDatabase';
import { deleteAllRows } from '../database/deleteAllRows';
import type { AtomicTaskControl, TaskControl } from '../queries/useCancellableTask';
import { deleteOrphanedAttachments } from './attachments';
import { runDeletion } from './runDeletion';
import { startFormCascade } from './startFormCascade';
import type { Storage } from './Storage';

/** Deletes every form, response, AI prompt, attachment and export. Settings and sign-in remain. */
export async function deleteAllData(storage: Storage, control?: AtomicTaskControl): Promise<void> {
  await runDeletion(storage, deleteRows, control);
  await deleteOrphanedAttachments(storage);
}

async function deleteRows(transaction: Queryable, control: TaskControl): Promise<string[]> {
  const attachmentPaths = await listAttachmentPaths(transaction);
  await startFormCascade(transaction, control);
  await deleteAllRows(transaction);
  return attachmentPaths;
}
