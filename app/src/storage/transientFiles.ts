import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/createDatabase';
import { logError } from '../logError';
import type { Storage } from './Storage';
import { clearTemporaryDirectory } from './temporaryFiles';

/** `secure_delete` zeroes a deleted row, but its earlier pages remain until this checkpoint. */
export async function truncateWriteAheadLog(database: Queryable): Promise<void> {
  await database.run(sql`pragma wal_checkpoint(TRUNCATE)`);
}

/** Empties the files that can hold a copy of deleted text. A failed step skips no other. */
export async function clearTransientFiles({ database, files }: Storage): Promise<void> {
  await clearTemporaryDirectory(files).catch(logFailure);
  await files.deleteLibraryFiles().catch(logFailure);
  await truncateWriteAheadLog(database).catch(logFailure);
}

function logFailure(error: unknown): void {
  logError('Clearing transient files failed', error);
}
