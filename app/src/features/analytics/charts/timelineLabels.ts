import type { LocalDate, Timeline, TimelineUnit } from '@form-kiosk/domain';
import { formatDate } from '../../../ui';

interface UnitFormat {
  busiestPattern: string;
  axisPattern: string;
  /** The width that an axis label needs, with the gap to the next one. */
  axisLabelWidth: number;
}

const UNIT_FORMATS: Record<TimelineUnit, UnitFormat> = {
  day: { busiestPattern: "'on' EEEE d MMMM", axisPattern: 'd MMM', axisLabelWidth: 60 },
  week: { busiestPattern: "'in the week of' d MMMM", axisPattern: 'd MMM', axisLabelWidth: 60 },
  month: { busiestPattern: "'in' MMMM yyyy", axisPattern: 'MMM ’yy', axisLabelWidth: 68 },
  year: { busiestPattern: "'in' yyyy", axisPattern: 'yyyy', axisLabelWidth: 48 },
};

/** At this column width every day is labelled, most with only the day of the month. */
const MIN_DAY_COLUMN_WIDTH = 36;
/** A label centred on a column within this width would touch the edge of the screen. */
const UNLABELLED_END_WIDTH = 16;

export function formatBusiestPeriod(startDate: LocalDate, unit: TimelineUnit): string {
  return `Busiest ${formatDate(startDate, UNIT_FORMATS[unit].busiestPattern)}`;
}

/** Returns a label for as many evenly spaced periods as fit `plotWidth`, counted from the end. */
export function listAxisLabels(
  { unit, periods }: Timeline,
  plotWidth: number,
  today: LocalDate,
): (string | undefined)[] {
  const { axisPattern, axisLabelWidth } = UNIT_FORMATS[unit];
  const columnWidth = plotWidth / periods.length;
  const isEveryDayLabelled = unit === 'day' && columnWidth >= MIN_DAY_COLUMN_WIDTH;
  const stride = isEveryDayLabelled ? 1 : Math.ceil(axisLabelWidth / columnWidth);
  const lastLabelIndex = periods.length - 1 - Math.floor(UNLABELLED_END_WIDTH / columnWidth);

  return periods.map(({ startDate }, index) => {
    if (plotWidth === 0 || (lastLabelIndex - index) % stride !== 0) {
      return undefined;
    }
    if (unit === 'day' && startDate === today) {
      return 'Today';
    }
    const isMonthImplied = isEveryDayLabelled && index > 0 && !startDate.endsWith('-01');
    return formatDate(startDate, isMonthImplied ? 'd' : axisPattern);
  });
}
