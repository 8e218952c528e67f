import type { ResponseFilter } from '@form-kiosk/domain';
import { formatDate } from '../ui';

export type DateRange = Pick<ResponseFilter, 'startDate' | 'endDate'>;

/** Returns `9 Mar 2027`, `24 Feb – 9 Mar 2027`, `From 9 Mar 2027` or `Any date`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === undefined) {
    return endDate === undefined ? 'Any date' : `Until ${formatDate(endDate)}`;
  }
  if (endDate === undefined) {
    return `From ${formatDate(startDate)}`;
  }
  if (startDate === endDate) {
    return formatDate(endDate);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'd MMM' : undefined)} – ${formatDate(endDate)}`;
}
