import { expect, test } from 'vitest';
import { formatIsoDateTime } from './zonedTime';

test.each([
  [540, '2027-03-11T00:30:00+09:00'],
  [0, '2027-03-10T15:30:00+00:00'],
  [-210, '2027-03-10T12:00:00-03:30'],
])('formatIsoDateTime at an offset of %d minutes returns %s', (utcOffsetMinutes, expected) => {
  expect(formatIsoDateTime(Date.parse('2027-03-10T15:30:00Z'), utcOffsetMinutes)).toBe(expected);
});
