import type { ResponseFilter } from '../responses';
import { addLocalDays, MILLISECONDS_PER_DAY, type LocalDate } from '../time';
import { sumStatusCounts, type DailyCount, type StatusCounts } from './counts';

const MIN_DAY_COUNT = 7;
/** The timeline extends to today unless that would append more empty days than this. */
const MAX_TRAILING_DAY_COUNT = 14;

export type TimelineUnit = 'day' | 'week' | 'month' | 'year';

/** The first unit that can span the range is used. None yields more than 38 periods. */
const UNIT_LIMITS: { unit: TimelineUnit; maxDayCount: number }[] = [
  { unit: 'day', maxDayCount: 31 },
  { unit: 'week', maxDayCount: 26 * 7 },
  { unit: 'month', maxDayCount: 3 * 366 },
];

/** Both dates are inclusive. */
interface DateInterval {
  startDate: LocalDate;
  endDate: LocalDate;
}

type TimelinePeriod = DateInterval & StatusCounts;

export interface Timeline {
  unit: TimelineUnit;
  /** Consecutive calendar periods. The first and the last are clipped to the range. */
  periods: TimelinePeriod[];
}

/** `dailyCounts` is in chronological order and within `filter`. Weeks start on Monday. */
export function buildTimeline(
  dailyCounts: DailyCount[],
  filter: Pick<ResponseFilter, 'startDate' | 'endDate'>,
  today: LocalDate,
): Timeline {
  const endDate = filter.endDate ?? getDefaultEndDate(dailyCounts, today);
  const startDate =
    filter.startDate ??
    getEarlierDate(dailyCounts[0]?.localDate ?? endDate, addLocalDays(endDate, 1 - MIN_DAY_COUNT));
  const dayCount = subtractDates(endDate, startDate) + 1;
  const unit = UNIT_LIMITS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.unit ?? 'year';

  const periods = splitInterval({ startDate, endDate }, unit).map((period) => {
    const days = dailyCounts.filter(
      ({ localDate }) => localDate >= period.startDate && localDate <= period.endDate,
    );
    return { ...period, ...sumStatusCounts(days) };
  });
  return { unit, periods };
}

function getDefaultEndDate(dailyCounts: DailyCount[], today: LocalDate): LocalDate {
  const lastDate = dailyCounts.at(-1)?.localDate ?? today;
  const trailingDayCount = subtractDates(today, lastDate);
  return trailingDayCount >= 0 && trailingDayCount <= MAX_TRAILING_DAY_COUNT ? today : lastDate;
}

function splitInterval(interval: DateInterval, unit: TimelineUnit): DateInterval[] {
  const periods: DateInterval[] = [];
  let startDate = interval.startDate;
  while (subtractDates(interval.endDate, startDate) >= 0) {
    const endDate = getEarlierDate(getPeriodEndDate(startDate, unit), interval.endDate);
    periods.push({ startDate, endDate });
    startDate = addLocalDays(endDate, 1);
  }
  return periods;
}

function getPeriodEndDate(localDate: LocalDate, unit: TimelineUnit): LocalDate {
  const date = new Date(localDate);
  switch (unit) {
    case 'day':
      return localDate;
    case 'week':
      return addLocalDays(localDate, (7 - date.getUTCDay()) % 7);
    case 'month':
      // Day 0 of the next month is the last day of this one.
      date.setUTCMonth(date.getUTCMonth() + 1, 0);
      return date.toISOString().slice(0, 10);
    case 'year':
      return `${date.getUTCFullYear()}-12-31`;
  }
}

function subtractDates(laterDate: LocalDate, earlierDate: LocalDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MILLISECONDS_PER_DAY;
}

function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}
