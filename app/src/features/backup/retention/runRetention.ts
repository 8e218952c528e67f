import { getRetentionCutoff, isRetentionPaused } from '@form-kiosk/domain';
import type { RetentionPolicy, Timestamp } from '@form-kiosk/domain';
import {
  listExpiredResponseIds,
  listRetentionPolicies,
  recordRetentionRun,
  saveRetentionPolicy,
} from '../../../database/retentionPolicies';
import type { AtomicTaskControl } from '../../../queries/useCancellableTask';
import type { Clock } from '../../../services/Clock';
import { deleteResponses } from '../../../storage/deleteResponses';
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

/** `policy.lastRunAt` is the time of the count that the admin confirmed, so no more are deleted. */
export async function confirmRetentionPolicy(
  storage: Storage,
  policy: RetentionPolicy,
  control?: AtomicTaskControl,
): Promise<void> {
  await deleteExpiredResponses(storage, policy, policy.lastRunAt, control);
  await saveRetentionPolicy(storage.database, policy);
}

async function deleteExpiredResponses(
  storage: Storage,
  { formId, retentionDays }: RetentionPolicy,
  now: Timestamp,
  control?: AtomicTaskControl,
): Promise<number> {
  const cutoff = getRetentionCutoff(retentionDays, now);
  const responseIds = await listExpiredResponseIds(storage.database, formId, cutoff);
  if (responseIds.length > 0) {
    await deleteResponses(storage, responseIds, control);
  }
  return responseIds.length;
}
