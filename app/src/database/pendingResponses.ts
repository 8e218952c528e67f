import type { PendingResponse, ResponseSource } from '@form-kiosk/domain';
import { desc, eq } from 'drizzle-orm';
import type { Database, Queryable } from './createDatabase';
import { pendingResponses, responses } from './schema';

/** Does nothing once the response is stored, so that a late autosave cannot recreate the row. */
export function savePendingResponse(
  database: Database,
  pendingResponse: PendingResponse,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedCount = await transaction.$count(responses, eq(responses.id, pendingResponse.id));
    if (storedCount === 0) {
      await transaction
        .insert(pendingResponses)
        .values(pendingResponse)
        .onConflictDoUpdate({ target: pendingResponses.id, set: pendingResponse });
    }
  });
}

/** Returns the most recently active one first. */
export async function listPendingResponses(
  database: Queryable,
  source: ResponseSource,
): Promise<PendingResponse[]> {
  return database
    .select()
    .from(pendingResponses)
    .where(eq(pendingResponses.source, source))
    .orderBy(desc(pendingResponses.lastActivityAt));
}

export async function deletePendingResponse(database: Queryable, id: string): Promise<void> {
  await database.delete(pendingResponses).where(eq(pendingResponses.id, id));
}
