import { noop } from 'es-toolkit';
import type { Queryable } from '../database/createDatabase';
import { logError } from '../logError';
import { createProgressCounter, createStepControl } from '../queries/taskProgress';
import type { AtomicTaskControl, TaskControl } from '../queries/useCancellableTask';
import { resolveDataPath } from './attachments';
import type { Storage } from './Storage';
import { clearTransientFiles } from './transientFiles';

/** The share of the progress that precedes the commit. */
const ROWS_FRACTION = 0.8;

/** Returns the attachment paths of the deleted rows. */
type DeleteRows = (transaction: Queryable, control: TaskControl) => Promise<string[]>;

/**
 * Runs `deleteRows` in one transaction, so a failure or a cancellation deletes nothing. After the
 * commit it removes the data from every file. A failure there is only logged, because the rows are
 * already deleted and the next launch repeats each step.
 */
export async function runDeletion(
  storage: Storage,
  deleteRows: DeleteRows,
  control: AtomicTaskControl = createUnattendedControl(),
): Promise<void> {
  const attachmentPaths = await storage.database.runTransaction(async (transaction) => {
    const paths = await deleteRows(transaction, createStepControl(control, 0, ROWS_FRACTION));
    control.signal.throwIfAborted();
    control.disableCancellation();
    return paths;
  });
  await clearTransientFiles(storage);
  await deleteAttachmentFiles(
    storage,
    attachmentPaths,
    createStepControl(control, ROWS_FRACTION, 1),
  );
}

async function deleteAttachmentFiles(
  { files }: Storage,
  attachmentPaths: string[],
  control: TaskControl,
): Promise<void> {
  const addProgress = createProgressCounter(control, attachmentPaths.length);
  for (const attachmentPath of attachmentPaths) {
    await files
      .deletePath(resolveDataPath(files, attachmentPath))
      .catch((error: unknown) => logError('Deleting an attachment failed', error));
    addProgress(1);
  }
}

function createUnattendedControl(): AtomicTaskControl {
  return { signal: new AbortController().signal, onProgress: noop, disableCancellation: noop };
}
