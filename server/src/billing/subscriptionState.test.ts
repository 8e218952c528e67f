import { expect, test } from 'vitest';
import { extendPeriod } from './subscriptionState';

test.each([
  ['a first payment starts now', null, '2027-03-10', '2027-04-10'],
  ['an early renewal adds to the period', new Date('2027-04-01'), '2027-03-20', '2027-05-01'],
  ['a late renewal starts now', new Date('2027-01-01'), '2027-03-20', '2027-04-20'],
  ['a shorter month ends on its last day', null, '2027-01-31', '2027-02-28'],
])('extendPeriod: %s', (_name, currentPeriodEnd, today, expectedDate) => {
  const periodEnd = extendPeriod(currentPeriodEnd, 1, new Date(today));

  expect(periodEnd.toISOString()).toBe(`${expectedDate}T00:00:00.000Z`);
});
