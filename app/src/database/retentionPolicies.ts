import {
  getLocalDate,
  MILLISECONDS_PER_DAY,
  type RetentionPolicy,
  type Timestamp,
} from '@form-kiosk/domain';
import { and, eq, lt, lte, type SQL } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { responses, retentionPolicies } from './schema';

export async function listRetentionPolicies(database: Queryable): Promise<RetentionPolicy[]> {
  return database.select().from(retentionPolicies);
}

export async function findRetentionPolicy(
  database: Queryable,
  formId: string,
): Promise<RetentionPolicy | undefined> {
  const [policy] = await database
    .select()
    .from(retentionPolicies)
    .where(eq(retentionPolicies.formId, formId));
  return policy;
}

export async function saveRetentionPolicy(
  database: Queryable,
  policy: RetentionPolicy,
): Promise<void> {
  await database
    .insert(retentionPolicies)
    .values(policy)
    .onConflictDoUpdate({ target: retentionPolicies.formId, set: policy });
}

/** Does not recreate a policy that the admin deleted during the run. */
export async function recordRetentionRun(
  database: Queryable,
  formId: string,
  lastRunAt: Timestamp,
): Promise<void> {
  await database
    .update(retentionPolicies)
    .set({ lastRunAt })
    .where(eq(retentionPolicies.formId, formId));
}

export async function deleteRetentionPolicy(database: Queryable, formId: string): Promise<void> {
  await database.delete(retentionPolicies).where(eq(retentionPolicies.formId, formId));
}

export async function countExpiredResponses(
  database: Queryable,
  formId: string,
  cutoff: Timestamp,
): Promise<number> {
  return database.$count(responses, buildExpiryCondition(formId, cutoff));
}

export async function listExpiredResponseIds(
  database: Queryable,
  formId: string,
  cutoff: Timestamp,
): Promise<string[]> {
  const rows = await database
    .select({ id: responses.id })
    .from(responses)
    .where(buildExpiryCondition(formId, cutoff));
  return rows.map((row) => row.id);
}

function buildExpiryCondition(formId: string, cutoff: Timestamp): SQL | undefined {
  return and(
    eq(responses.formId, formId),
    // Bounds the index scan. No UTC offset moves a date by more than one day.
    lte(responses.localDate, getLocalDate(cutoff + MILLISECONDS_PER_DAY, 0)),
    lt(responses.submittedAt, cutoff),
  );
}
