import { noop } from 'es-toolkit';
import type { Database, Queryable } from '../database/createDatabase';
import { logError } from '../logError';
import { createProgressCounter, createStepControl } from '../queries/taskProgress';
import type { AtomicTaskControl, TaskControl } from '../queries/useCancellableTask';
import { deleteAttachments } from './attachments';
import type { Storage } from './Storage';
import { clearTransientFiles, truncateWriteAheadLog } from './transientFiles';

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
  const attachmentPaths = await commitDeletion(storage.database, deleteRows, control);
  await clearTransientFiles(storage);
  const filesControl = createStepControl(control, ROWS_FRACTION, 1);
  const addProgress = createProgressCounter(filesControl, attachmentPaths.length);
  await deleteAttachments(storage.files, attachmentPaths, addProgress);
}

async function commitDeletion(
  database: Database,
  deleteRows: DeleteRows,
  control: AtomicTaskControl,
): Promise<string[]> {
  try {
    return await database.runTransaction(async (transaction) => {
      const paths = await deleteRows(transaction, createStepControl(control, 0, ROWS_FRACTION));
      control.signal.throwIfAborted();
      control.disableCancellation();
      return paths;
    });
  } catch (error) {
    // A rollback does not shrink the log, which may have grown to fill the device.
    await truncateWriteAheadLog(database).catch((checkpointError: unknown) =>
      logError('Checkpoint after rollback failed', checkpointError),
    );
    throw error;
  }
}

function createUnattendedControl(): AtomicTaskControl {
  return { signal: new AbortController().signal, onProgress: noop, disableCancellation: noop };
}
