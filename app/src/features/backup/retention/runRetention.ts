import { getRetentionCutoff, isRetentionPaused } from '@form-kiosk/domain';
import type { RetentionPolicy, Timestamp } from '@form-kiosk/domain';
import type { Queryable } from '../../../database/createDatabase';
import {
  listExpiredResponseIds,
  listRetentionPolicies,
  recordRetentionRun,
  saveRetentionPolicy,
} from '../../../database/retentionPolicies';
import type { AtomicTaskControl, TaskControl } from '../../../queries/useCancellableTask';
import type { Clock } from '../../../services/Clock';
import { deleteResponseRows, deleteResponses } from '../../../storage/deleteResponses';
import { runDeletion } from '../../../storage/runDeletion';
import type { Storage } from '../../../storage/Storage';

interface RetentionResult {
  deletedCount: number;
  pausedPolicyCount: number;
}

/** Applies every policy that is not paused. */
export async function runRetention(services: Storage & { clock: Clock }): Promise<RetentionResult> {
  const now = services.clock.getTime();
  const result = { deletedCount: 0, pausedPolicyCount: 0 };
  for (const policy of await listRetentionPolicies(services.database)) {
    if (isRetentionPaused(policy, now)) {
      result.pausedPolicyCount += 1;
    } else {
      result.deletedCount += await deleteExpiredResponses(services, policy, now);
      // An earlier `now` is recorded too, so that correcting a clock that was set back pauses.
      await recordRetentionRun(services.database, policy.formId, now);
    }
  }
  return result;
}

/**
 * Stores `policy` and applies it, in one transaction. `policy.lastRunAt` is the time of the count
 * that the admin confirmed, so no more are deleted.
 */
export async function confirmRetentionPolicy(
  storage: Storage,
  policy: RetentionPolicy,
  control?: AtomicTaskControl,
): Promise<void> {
  const cutoff = getRetentionCutoff(policy.retentionDays, policy.lastRunAt);
  const responseIds = await listExpiredResponseIds(storage.database, policy.formId, cutoff);
  if (responseIds.length === 0) {
    // `runDeletion` would delete shared files, which an Android app may still be reading.
    control?.signal.throwIfAborted();
    control?.disableCancellation();
    await saveRetentionPolicy(storage.database, policy);
    return;
  }

  async function applyPolicy(transaction: Queryable, rowsControl: TaskControl): Promise<string[]> {
    await saveRetentionPolicy(transaction, policy);
    return deleteResponseRows(transaction, responseIds, rowsControl);
  }

  await runDeletion(storage, applyPolicy, control);
}

async function deleteExpiredResponses(
  storage: Storage,
  { formId, retentionDays }: RetentionPolicy,
  now: Timestamp,
): Promise<number> {
  const cutoff = getRetentionCutoff(retentionDays, now);
  const responseIds = await listExpiredResponseIds(storage.database, formId, cutoff);
  if (responseIds.length > 0) {
    await deleteResponses(storage, responseIds);
  }
  return responseIds.length;
}
