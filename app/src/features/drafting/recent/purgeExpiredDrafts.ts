import { MILLISECONDS_PER_DAY, type Timestamp } from '@form-kiosk/domain';
import { deleteAiDraftSessions } from '../../../database/aiDraftSessions';
import type { Database } from '../../../database/createDatabase';
import type { AppServices } from '../../../services/AppServices';
import { truncateWriteAheadLog } from '../../../storage/transientFiles';

export const DRAFT_RETENTION_DAYS = 7;

export function purgeExpiredDrafts({ database, clock }: AppServices): Promise<void> {
  return purgeDrafts(database, clock.getTime() - DRAFT_RETENTION_DAYS * MILLISECONDS_PER_DAY);
}

/** Leaves no readable prompt in the database files. Without `createdUntil`, purges every draft. */
export async function purgeDrafts(database: Database, createdUntil?: Timestamp): Promise<void> {
  const deletedCount = await deleteAiDraftSessions(database, createdUntil);
  if (deletedCount > 0) {
    await truncateWriteAheadLog(database);
  }
}
