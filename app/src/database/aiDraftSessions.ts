import { generatedFormSchema, type GeneratedForm, type Timestamp } from '@form-kiosk/domain';
import { desc, lte } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { aiDraftSessions } from './schema';

export type EngineName = (typeof aiDraftSessions.$inferSelect)['engine'];

export interface AiDraftSession {
  id: string;
  prompt: string;
  engine: EngineName;
  form: GeneratedForm;
  createdAt: Timestamp;
}

export async function insertAiDraftSession(
  database: Queryable,
  { form, ...session }: AiDraftSession,
): Promise<void> {
  await database.insert(aiDraftSessions).values({ ...session, resultJson: JSON.stringify(form) });
}

/** Returns the newest sessions first. */
export async function listAiDraftSessions(
  database: Queryable,
  limit: number,
): Promise<AiDraftSession[]> {
  const rows = await database
    .select()
    .from(aiDraftSessions)
    .orderBy(desc(aiDraftSessions.createdAt))
    .limit(limit);
  return rows.map(({ resultJson, ...session }) => ({
    ...session,
    form: generatedFormSchema.parse(JSON.parse(resultJson)),
  }));
}

/** Deletes every session if `createdUntil` is absent. Returns the number of deleted rows. */
export async function deleteAiDraftSessions(
  database: Queryable,
  createdUntil?: Timestamp,
): Promise<number> {
  const rows = await database
    .delete(aiDraftSessions)
    .where(createdUntil === undefined ? undefined : lte(aiDraftSessions.createdAt, createdUntil))
    .returning({ id: aiDraftSessions.id });
  return rows.length;
}
