import { desc, eq } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import type { DraftUpdate } from './forms';
import { unsavedEdits } from './schema';

export type UnsavedEdits = typeof unsavedEdits.$inferSelect;

/** Returns the most recent edits first. */
export async function listUnsavedEdits(database: Queryable): Promise<UnsavedEdits[]> {
  return database.select().from(unsavedEdits).orderBy(desc(unsavedEdits.updatedAt));
}

export async function findUnsavedEdits(
  database: Queryable,
  formId: string,
): Promise<UnsavedEdits | undefined> {
  const [edits] = await database.select().from(unsavedEdits).where(eq(unsavedEdits.formId, formId));
  return edits;
}

export async function storeUnsavedEdits(
  database: Queryable,
  { formId, definition, now }: DraftUpdate,
): Promise<void> {
  const changes = { definition, updatedAt: now };
  await database
    .insert(unsavedEdits)
    .values({ formId, ...changes })
    .onConflictDoUpdate({ target: unsavedEdits.formId, set: changes });
}

export async function deleteUnsavedEdits(database: Queryable, formId: string): Promise<void> {
  await database.delete(unsavedEdits).where(eq(unsavedEdits.formId, formId));
}
