import { deleteAllRows } from '../database/deleteAllRows';
import { deleteOrphanedAttachments } from './attachments';
import { purgeDeletedData } from './purgeDeletedData';
import type { Storage } from './Storage';

/** Deletes every form, response, AI prompt, attachment and export. Settings and sign-in remain. */
export async function deleteAllData(storage: Storage): Promise<void> {
  await deleteAllRows(storage.database);
  await purgeDeletedData(storage, []);
  await deleteOrphanedAttachments(storage);
}
