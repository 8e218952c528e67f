import { eq } from 'drizzle-orm';
import { listAttachmentPaths } from '../database/attachmentPaths';
import type { Queryable } from '../database/createDatabase';
import { forms, responses, unsavedEdits } from '../database/schema';
import type { AtomicTaskControl, TaskControl } from '../queries/useCancellableTask';
import { runDeletion } from './runDeletion';
import { startFormCascade } from './startFormCascade';
import type { Storage } from './Storage';

/** Deletes the form with its versions, settings, responses, pending responses and files. */
export function deleteForm(
  storage: Storage,
  formId: string,
  control?: AtomicTaskControl,
): Promise<void> {
  return runDeletion(
    storage,
    (transaction, rowsControl) => deleteRows(transaction, formId, rowsControl),
    control,
  );
}

async function deleteRows(
  transaction: Queryable,
  formId: string,
  control: TaskControl,
): Promise<string[]> {
  const attachmentPaths = await listAttachmentPaths(transaction, formId);
  await startFormCascade(transaction, control, eq(responses.formId, formId));
  await transaction.delete(unsavedEdits).where(eq(unsavedEdits.formId, formId));
  await transaction.delete(forms).where(eq(forms.id, formId));
  return attachmentPaths;
}
