import { eq } from 'drizzle-orm';
import { listAttachmentPaths } from '../database/attachmentPaths';
import { forms, unsavedEdits } from '../database/schema';
import { purgeDeletedData } from './purgeDeletedData';
import type { Storage } from './Storage';

/** Deletes the form with its versions, settings, responses, pending responses and files. */
export async function deleteForm(storage: Storage, formId: string): Promise<void> {
  const attachmentPaths = await storage.database.runTransaction(async (transaction) => {
    const paths = await listAttachmentPaths(transaction, formId);
    await transaction.delete(unsavedEdits).where(eq(unsavedEdits.formId, formId));
    await transaction.delete(forms).where(eq(forms.id, formId));
    return paths;
  });
  await purgeDeletedData(storage, attachmentPaths);
}
