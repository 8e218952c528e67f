import { expect, test } from 'vitest';
import { formatMonthlyPrice } from './billing';

test.each([
  [19, 'USD', 'en-US', '$19'],
  [19.5, 'USD', 'en-US', '$19.50'],
  [14.99, 'EUR', 'de-DE', '14,99\u00A0€'],
  [2800, 'JPY', 'en-US', '¥2,800'],
])('formatMonthlyPrice formats %d %s in %s as %s', (monthlyPrice, currency, locale, expected) => {
  expect(formatMonthlyPrice({ monthlyPrice, currency }, locale)).toBe(expected);
});
