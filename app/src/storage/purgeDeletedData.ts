import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/createDatabase';
import { logError } from '../logError';
import { deleteAttachments } from './attachments';
import type { Storage } from './Storage';
import { clearTemporaryDirectory } from './temporaryFiles';

/** `secure_delete` zeroes a deleted row, but its earlier pages remain until this checkpoint. */
export async function truncateWriteAheadLog(database: Queryable): Promise<void> {
  await database.run(sql`pragma wal_checkpoint(TRUNCATE)`);
}

/**
 * Removes what a committed deletion leaves in files. A failure is only logged, because the rows
 * are already deleted and the next launch repeats each step.
 */
export async function purgeDeletedData(storage: Storage, attachmentPaths: string[]): Promise<void> {
  await deleteAttachments(storage.files, attachmentPaths).catch(logFailure);
  await clearTransientFiles(storage);
}

/** Empties the temporary directory first, which frees space for the checkpoint. */
export async function clearTransientFiles({ database, files }: Storage): Promise<void> {
  await clearTemporaryDirectory(files).catch(logFailure);
  await truncateWriteAheadLog(database).catch(logFailure);
}

function logFailure(error: unknown): void {
  logError('Purging deleted data failed', error);
}
