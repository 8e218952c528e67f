import { getLocalDate, type LocalDate, type Timestamp } from '@form-kiosk/domain';

export interface Clock {
  getTime(): Timestamp;
  /** Milliseconds from an arbitrary origin. Changing the device's date does not affect it. */
  getMonotonicTime(): number;
  /** The current offset, positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  // Subtraction, unlike negation, does not produce -0 in UTC.
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
};

export function getCurrentDate(clock: Clock): LocalDate {
  return getLocalDate(clock.getTime(), clock.getUtcOffsetMinutes());
}
