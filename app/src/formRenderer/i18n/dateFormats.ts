import { normalizeDigits, type LocalDate } from '@form-kiosk/domain';
import { sortBy } from 'es-toolkit';

export type DatePart = 'day' | 'month' | 'year';

const EXAMPLE_PARTS: { part: DatePart; digits: string }[] = [
  { part: 'year', digits: '1990' },
  { part: 'month', digits: '03' },
  { part: 'day', digits: '27' },
];

/** Dates are always Gregorian, in the digits of the keypad, and never pass through a time zone. */
function formatDate(date: LocalDate, locale: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(locale, {
    ...options,
    year: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  });
}

export function formatLongDate(date: LocalDate, locale: string): string {
  return formatDate(date, locale, { day: 'numeric', month: 'long' });
}

function sortExampleParts(locale: string): typeof EXAMPLE_PARTS {
  const text = formatDate('1990-03-27', locale, { day: '2-digit', month: '2-digit' });
  return sortBy(EXAMPLE_PARTS, [({ digits }) => normalizeDigits(text).indexOf(digits)]);
}

/** Returns the parts of a date in the order in which `locale` writes them. */
export function listDateParts(locale: string): DatePart[] {
  return sortExampleParts(locale).map(({ part }) => part);
}

/** A no-break space would join the parts into one left-to-right number in Arabic text. */
export function formatExampleDate(locale: string): string {
  return sortExampleParts(locale)
    .map(({ digits }) => digits)
    .join(' ');
}
