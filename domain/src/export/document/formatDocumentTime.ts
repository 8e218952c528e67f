import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { FormResponse } from '../../responses';
import { formatUtcOffset, getLocalDateTime, type LocalDate } from '../../time';

/** Returns `9 March 2027`, which cannot be misread in any date order. */
export function formatLongDate(localDate: LocalDate): string {
  return format(parseISO(localDate), 'd MMMM yyyy');
}

/** Returns `9 March 2027, 10:18:05 (UTC+09:00)`. */
export function formatSubmissionTime({ submittedAt, utcOffsetMinutes }: FormResponse): string {
  const [date = '', time] = getLocalDateTime(submittedAt, utcOffsetMinutes).split('T');
  return `${formatLongDate(date)}, ${time} (UTC${formatUtcOffset(utcOffsetMinutes)})`;
}
