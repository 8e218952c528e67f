import {
  getDisplayTitle,
  type Form,
  type FormDefinition,
  type Timestamp,
} from '@form-kiosk/domain';
import { eq } from 'drizzle-orm';
import type { Database, Queryable } from './createDatabase';
import { forms } from './schema';

export interface DraftUpdate {
  formId: string;
  definition: FormDefinition;
  now: Timestamp;
}

export async function findForm(database: Queryable, formId: string): Promise<Form | undefined> {
  const [form] = await database.select().from(forms).where(eq(forms.id, formId));
  return form;
}

export async function getForm(database: Queryable, formId: string): Promise<Form> {
  const form = await findForm(database, formId);
  if (form === undefined) {
    throw new Error(`Form not found: formId=${formId}`);
  }
  return form;
}

/** Stores the working copy, and creates the form if it is absent. */
export async function saveDraft(
  database: Queryable,
  { formId, definition, now }: DraftUpdate,
): Promise<void> {
  const changes = { title: getDisplayTitle(definition), draft: definition, updatedAt: now };
  await database
    .insert(forms)
    .values({ id: formId, status: 'draft', createdAt: now, ...changes })
    .onConflictDoUpdate({ target: forms.id, set: changes });
}

export async function archiveForm(database: Queryable, formId: string): Promise<void> {
  await database.update(forms).set({ status: 'archived' }).where(eq(forms.id, formId));
}

export function unarchiveForm(database: Database, formId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { currentVersionId } = await getForm(transaction, formId);
    const status = currentVersionId === null ? 'draft' : 'published';
    await transaction.update(forms).set({ status }).where(eq(forms.id, formId));
  });
}
