import type { LocalDate } from './localDate';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Returns the wall-clock time at `utcOffsetMinutes` as `YYYY-MM-DDTHH:mm:ss`. */
export function getLocalDateTime(timestamp: Timestamp, utcOffsetMinutes: number): string {
  const shiftedTimestamp = timestamp + utcOffsetMinutes * MILLISECONDS_PER_MINUTE;
  return new Date(shiftedTimestamp).toISOString().slice(0, 19);
}

export function getLocalDate(timestamp: Timestamp, utcOffsetMinutes: number): LocalDate {
  return getLocalDateTime(timestamp, utcOffsetMinutes).slice(0, 10);
}

/** Returns ISO 8601 with the offset, such as `2027-03-11T00:30:00+09:00`. */
export function formatIsoDateTime(timestamp: Timestamp, utcOffsetMinutes: number): string {
  return getLocalDateTime(timestamp, utcOffsetMinutes) + formatUtcOffset(utcOffsetMinutes);
}

/** Returns `+09:00` or `-03:30`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return `${sign}${hours}:${minutes}`;
}
