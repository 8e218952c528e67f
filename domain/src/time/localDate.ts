import { z } from 'zod';

export const MILLISECONDS_PER_DAY = 86_400_000;

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  const utcMidnight = Date.parse(localDate) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(utcMidnight).toISOString().slice(0, 10);
}
