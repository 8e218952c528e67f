import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/createDatabase';
import { logError } from '../logError';
import { deleteAttachments } from './attachments';
import type { Storage } from './Storage';
import { clearTemporaryDirectory } from './temporaryFiles';

/** Bounds the time and the memory that a rebuild adds to a deletion. */
const MAX_REBUILD_BYTE_COUNT = 32_000_000;

/** `secure_delete` zeroes deleted rows, but the write-ahead log keeps their earlier pages. */
export async function truncateWriteAheadLog(database: Queryable): Promise<void> {
  await database.run(sql`pragma wal_checkpoint(TRUNCATE)`);
}

/**
 * Removes what a committed deletion leaves in files. A failure is only logged, because the rows
 * are already deleted and the next launch or deletion repeats each step.
 */
export async function purgeDeletedData(
  { database, files }: Storage,
  attachmentPaths: string[],
): Promise<void> {
  const logFailure = (error: unknown): void => logError('Purging deleted data failed', error);
  await rebuildSmallDatabase(database).catch(logFailure);
  await truncateWriteAheadLog(database).catch(logFailure);
  await deleteAttachments(files, attachmentPaths).catch(logFailure);
  await clearTemporaryDirectory(files).catch(logFailure);
}

/** `secure_delete` misses the stale copies of rows that SQLite leaves when it rebalances pages. */
async function rebuildSmallDatabase(database: Queryable): Promise<void> {
  const [row] = await database.values<[number]>(sql`
    select (page_count - freelist_count) * page_size
    from pragma_page_count, pragma_freelist_count, pragma_page_size`);
  if (row === undefined || row[0] > MAX_REBUILD_BYTE_COUNT) {
    return;
  }
  await database.run(sql`vacuum`);
}
