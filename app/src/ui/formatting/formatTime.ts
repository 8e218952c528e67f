import { addLocalDays, getLocalDate, type Timestamp } from '@form-kiosk/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCurrentDate, type Clock } from '../../services/Clock';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Formats a `LocalDate` with a date-fns `pattern`. The default gives `9 Mar 2027`. */
export function formatDate(localDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(localDate), pattern);
}

/** Returns `just now`, `12 min ago`, `3 h ago`, `yesterday`, `4 Mar` or `4 Mar 2026`. */
export function formatRelativeTime(timestamp: Timestamp, clock: Clock): string {
  const today = getCurrentDate(clock);
  const date = getLocalDate(timestamp, clock.getUtcOffsetMinutes());
  if (date === today) {
    return formatElapsedMinutes(
      Math.floor((clock.getTime() - timestamp) / MILLISECONDS_PER_MINUTE),
    );
  }
  if (date === addLocalDays(today, -1)) {
    return 'yesterday';
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatDate(date, 'd MMM') : formatDate(date);
}

function formatElapsedMinutes(minutes: number): string {
  if (minutes < 1) {
    return 'just now';
  }
  return minutes < 60 ? `${minutes} min ago` : `${Math.floor(minutes / 60)} h ago`;
}
