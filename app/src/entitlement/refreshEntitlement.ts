import { getProState, type ProState, type Timestamp } from '@form-kiosk/domain';
import { deleteEntitlement, getEntitlement, updateEntitlement } from '../database/entitlement';
import type { BillingStatus, RequestResult } from '../services/account';
import type { AppServices } from '../services/AppServices';

/** Replaces the cached entitlement with the server's answer. A failed request keeps the cache. */
export async function refreshEntitlement(services: AppServices): Promise<RequestResult<ProState>> {
  const { authProvider, billingProvider, clock, database } = services;
  const account = await authProvider.findAccount();
  if (account === undefined) {
    // Completes a sign-out that was interrupted after the session was removed.
    await deleteEntitlement(database);
    return { status: 'failed', code: 'unauthorized' };
  }
  const request = { userId: account.userId, sentAt: clock.getTime() };
  const result = await billingProvider.fetchEntitlement();
  if (!(await isSuperseded(services, request))) {
    await storeResult(services, request, result);
  }
  if (result.status === 'failed') {
    return result;
  }
  return {
    status: 'succeeded',
    value: getProState(await getEntitlement(database), clock.getTime()),
  };
}

interface EntitlementRequest {
  userId: string;
  sentAt: Timestamp;
}

/** True if the user signed out, or a later request was answered, while `request` was in flight. */
async function isSuperseded(
  { authProvider, clock, database }: AppServices,
  { userId, sentAt }: EntitlementRequest,
): Promise<boolean> {
  const { checkedAt } = await getEntitlement(database);
  // A `checkedAt` in the future comes from a clock change, not from a later request.
  const hasLaterAnswer = sentAt < checkedAt && checkedAt <= clock.getTime();
  const account = await authProvider.findAccount();
  return hasLaterAnswer || account?.userId !== userId;
}

async function storeResult(
  { database }: AppServices,
  { userId, sentAt }: EntitlementRequest,
  result: RequestResult<BillingStatus>,
): Promise<void> {
  if (result.status === 'succeeded') {
    await updateEntitlement(database, {
      ...result.value,
      userId,
      checkedAt: sentAt,
      latestObservedTime: sentAt,
      isSessionExpired: false,
    });
  } else if (result.code === 'unauthorized') {
    await updateEntitlement(database, { isSessionExpired: true });
  }
}
