import { utc } from '@date-fns/utc';
import { addMonths, max, startOfSecond } from 'date-fns';
import type { EntitlementResponse, SubscriptionStatus } from '@form-kiosk/domain';
import type { subscriptions } from '../database/schema';

export type SubscriptionState = Pick<
  typeof subscriptions.$inferSelect,
  'status' | 'currentPeriodEnd'
>;

/** `lapsed` is derived rather than stored, so that no job has to run when a period ends. */
export function getSubscriptionStatus(
  { status, currentPeriodEnd }: SubscriptionState,
  now: Date,
): SubscriptionStatus {
  const isPaid = currentPeriodEnd !== null && now < currentPeriodEnd;
  return status === 'active' && !isPaid ? 'lapsed' : status;
}

export function getEntitlement(
  subscription: SubscriptionState | null,
  now: Date,
): EntitlementResponse {
  if (subscription === null || subscription.currentPeriodEnd === null) {
    return { active: false, expiresAt: null };
  }
  return {
    active: getSubscriptionStatus(subscription, now) === 'active',
    expiresAt: subscription.currentPeriodEnd.toISOString().replace(/\.\d+Z$/, 'Z'),
  };
}

/** An early renewal adds to the remaining time. A late one starts at `now`. */
export function extendPeriod(currentPeriodEnd: Date | null, monthCount: number, now: Date): Date {
  const periodStart = startOfSecond(max([currentPeriodEnd ?? now, now]));
  return addMonths(periodStart, monthCount, { in: utc });
}
