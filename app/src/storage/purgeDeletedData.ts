import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/createDatabase';
import { getPreferences, resetPreference, updatePreferences } from '../database/preferences';
import { logError } from '../logError';
import { deleteAttachments } from './attachments';
import type { Storage } from './Storage';
import { clearTemporaryDirectory } from './temporaryFiles';

// `secure_delete` zeroes deleted rows, but not their earlier pages in the write-ahead log, nor the
// stale copies that SQLite leaves when it rebalances pages. Only a rebuild (VACUUM) removes those.

/** Rebuilding a larger database takes seconds, so it waits for the next launch. */
const MAX_IMMEDIATE_REBUILD_BYTE_COUNT = 32_000_000;

export async function truncateWriteAheadLog(database: Queryable): Promise<void> {
  await database.run(sql`pragma wal_checkpoint(TRUNCATE)`);
}

/**
 * Removes what a committed deletion leaves in files. A failure is only logged, because the rows
 * are already deleted and the next launch repeats each step.
 */
export async function purgeDeletedData(storage: Storage, attachmentPaths: string[]): Promise<void> {
  await deleteAttachments(storage.files, attachmentPaths).catch(logFailure);
  await rebuildOrDefer(storage.database).catch(logFailure);
  await clearTransientFiles(storage);
}

/** Runs at launch, and completes a purge that was deferred or interrupted. */
export async function completePendingPurge(storage: Storage): Promise<void> {
  await rebuildIfPending(storage.database).catch(logFailure);
  await clearTransientFiles(storage);
}

async function rebuildOrDefer(database: Queryable): Promise<void> {
  await updatePreferences(database, { isRebuildPending: true });
  const [row] = await database.values<[number]>(sql`
    select (page_count - freelist_count) * page_size
    from pragma_page_count, pragma_freelist_count, pragma_page_size`);
  if (row !== undefined && row[0] <= MAX_IMMEDIATE_REBUILD_BYTE_COUNT) {
    await database.run(sql`vacuum`);
    await resetPreference(database, 'isRebuildPending');
  }
}

async function rebuildIfPending(database: Queryable): Promise<void> {
  const { isRebuildPending } = await getPreferences(database);
  if (isRebuildPending) {
    // The flag is cleared first, so that a rebuild that exhausts memory cannot stop every launch.
    await resetPreference(database, 'isRebuildPending');
    await database.run(sql`vacuum`);
  }
}

async function clearTransientFiles({ database, files }: Storage): Promise<void> {
  await truncateWriteAheadLog(database).catch(logFailure);
  await clearTemporaryDirectory(files).catch(logFailure);
}

function logFailure(error: unknown): void {
  logError('Purging deleted data failed', error);
}
