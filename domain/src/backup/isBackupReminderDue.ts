import { MILLISECONDS_PER_DAY, type Timestamp } from '../time';

const REMINDER_INTERVAL_MILLISECONDS = 7 * MILLISECONDS_PER_DAY;

interface ReminderState {
  /** Of the responses that are in no backup. It is null if there are none. */
  oldestSubmittedAt: Timestamp | null;
  dismissedAt: Timestamp | null;
}

export function isBackupReminderDue(state: ReminderState, now: Timestamp): boolean {
  const { oldestSubmittedAt, dismissedAt } = state;
  if (oldestSubmittedAt === null || now - oldestSubmittedAt < REMINDER_INTERVAL_MILLISECONDS) {
    return false;
  }
  // `dismissedAt` is in the future if the clock was wrong at the time.
  return dismissedAt === null || Math.abs(now - dismissedAt) >= REMINDER_INTERVAL_MILLISECONDS;
}
