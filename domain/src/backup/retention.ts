import { normalizeDigits } from '../text';
import { MILLISECONDS_PER_DAY, type Timestamp } from '../time';

export const RETENTION_DAYS = { min: 1, max: 3_650 } as const;
export const MAX_RETENTION_GAP_DAYS = 7;

export interface RetentionPolicy {
  formId: string;
  retentionDays: number;
  lastRunAt: Timestamp;
}

/** Responses submitted before the returned time have expired. */
export function getRetentionCutoff(retentionDays: number, now: Timestamp): Timestamp {
  return now - retentionDays * MILLISECONDS_PER_DAY;
}

/** A long gap may be a wrong clock, so the policy deletes nothing until the admin confirms. */
export function isRetentionPaused({ lastRunAt }: RetentionPolicy, now: Timestamp): boolean {
  return now - lastRunAt > MAX_RETENTION_GAP_DAYS * MILLISECONDS_PER_DAY;
}

export function parseRetentionDays(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  const days = Number(digits);
  const isValid = /^\d+$/.test(digits) && days >= RETENTION_DAYS.min && days <= RETENTION_DAYS.max;
  return isValid ? days : undefined;
}
