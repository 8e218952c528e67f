import {
  addLocalDays,
  getLocalDate,
  getLocalDateTime,
  type FormResponse,
  type LocalDate,
} from '@form-kiosk/domain';
import { formatCount, formatDate } from '../../ui';

/** Returns the time on the capturing device's clock, as `9:47`. */
export function formatSubmissionTime({ submittedAt, utcOffsetMinutes }: FormResponse): string {
  return getLocalDateTime(submittedAt, utcOffsetMinutes).slice(11, 16).replace(/^0/, '');
}

/** Returns `Tue 9 Mar 2027, 10:18`. */
export function formatSubmissionDateTime(response: FormResponse): string {
  const localDate = getLocalDate(response.submittedAt, response.utcOffsetMinutes);
  return `${formatDate(localDate, 'EEE d MMM yyyy')}, ${formatSubmissionTime(response)}`;
}

/** Returns `52 s`, `4 min`, `3 h` or `2 days`. */
export function formatResponseDuration({ startedAt, submittedAt }: FormResponse): string {
  const seconds = Math.max(1, Math.round((submittedAt - startedAt) / 1000));
  const minutes = Math.round(seconds / 60);
  const hours = Math.round(minutes / 60);
  if (seconds < 120) {
    return `${seconds} s`;
  }
  if (minutes < 120) {
    return `${minutes} min`;
  }
  return hours < 48 ? `${hours} h` : formatCount(Math.round(hours / 24), 'day');
}

/** Returns `Today`, `Yesterday`, `Friday 5 March` or `Friday 6 March 2026`. */
export function formatDayTitle(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) {
    return 'Today';
  }
  if (localDate === addLocalDays(today, -1)) {
    return 'Yesterday';
  }
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(localDate, isCurrentYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
