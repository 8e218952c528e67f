import { formatLongDate, listDateParts } from './dateFormats';

test.each([
  ['en-US', ['month', 'day', 'year']],
  ['en-GB', ['day', 'month', 'year']],
  ['de', ['day', 'month', 'year']],
  ['ar-SA', ['day', 'month', 'year']],
  ['th', ['day', 'month', 'year']],
  ['zh', ['year', 'month', 'day']],
])('listDateParts follows the order of %s', (locale, expectedParts) => {
  expect(listDateParts(locale)).toEqual(expectedParts);
});

test('formatLongDate names the month in the language', () => {
  expect(formatLongDate('1990-03-01', 'de')).toBe('1. März 1990');
});
