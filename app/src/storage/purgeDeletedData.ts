import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/createDatabase';
import { logError } from '../logError';
import { deleteAttachments } from './attachments';
import type { Storage } from './Storage';
import { clearTemporaryDirectory } from './temporaryFiles';

/** `secure_delete` zeroes deleted rows, but the write-ahead log keeps their earlier pages. */
export async function truncateWriteAheadLog(database: Queryable): Promise<void> {
  await database.run(sql`pragma wal_checkpoint(TRUNCATE)`);
}

/**
 * Removes what a committed deletion leaves in files. A failure is only logged, because the rows
 * are already deleted and the next launch repeats each step.
 */
export async function purgeDeletedData(
  { database, files }: Storage,
  attachmentPaths: string[],
): Promise<void> {
  const logFailure = (error: unknown): void => logError('Purging deleted data failed', error);
  await truncateWriteAheadLog(database).catch(logFailure);
  await deleteAttachments(files, attachmentPaths).catch(logFailure);
  await clearTemporaryDirectory(files).catch(logFailure);
}
