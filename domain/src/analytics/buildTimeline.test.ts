import { expect, test } from 'vitest';
import { buildTimeline } from './buildTimeline';

const TODAY = '2027-03-09';

function buildDailyCounts(...localDates) {
  return localDates.map((localDate) => ({ localDate, completeCount: 1, partialCount: 0 }));
}

test('one response today yields a week of days', () => {
  const { periods } = buildTimeline(buildDailyCounts(TODAY), {}, TODAY);

  expect(periods.map(({ completeCount }) => completeCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test.each([
  ['2027-02-07', 'day', 31],
  ['2027-02-06', 'week', 6],
  ['2024-03-09', 'month', 37],
  ['2020-03-09', 'year', 8],
])('responses since %s are grouped by %s', (firstDate, expectedUnit, expectedPeriodCount) => {
  const { unit, periods } = buildTimeline(buildDailyCounts(firstDate, TODAY), {}, TODAY);

  expect([unit, periods.length]).toEqual([expectedUnit, expectedPeriodCount]);
});

test('weeks run from Monday to Sunday, and the first is clipped to the filter', () => {
  const dailyCounts = buildDailyCounts('2027-01-03', '2027-01-04', '2027-01-10');

  const { periods } = buildTimeline(
    dailyCounts,
    { startDate: '2027-01-01', endDate: TODAY },
    TODAY,
  );

  expect(periods.slice(0, 2)).toMatchObject([
    { startDate: '2027-01-01', endDate: '2027-01-03', completeCount: 1 },
    { startDate: '2027-01-04', endDate: '2027-01-10', completeCount: 2 },
  ]);
});

test('February of a leap year ends on the 29th', () => {
  const { periods } = buildTimeline(buildDailyCounts('2024-01-31', '2024-12-01'), {}, TODAY);

  expect(periods[1]).toMatchObject({ startDate: '2024-02-01', endDate: '2024-02-29' });
});

test.each([
  ['2027-03-05', TODAY],
  ['2026-06-01', '2026-06-01'],
  ['2027-03-10', '2027-03-10'],
])('with the last response on %s, the timeline ends on %s', (lastDate, expectedEndDate) => {
  const { periods } = buildTimeline(buildDailyCounts(lastDate), {}, TODAY);

  expect(periods.at(-1).endDate).toBe(expectedEndDate);
});
