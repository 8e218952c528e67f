import { expect, test } from 'vitest';
import { parseNumber } from './parseNumber';

test.each([
  ['42', 'en-US', 42],
  [' -18 ', 'en-US', -18],
  ['−18', 'en-US', -18],
  ['+7', 'en-US', 7],
  ['-0', 'en-US', 0],
  ['007', 'en-US', 7],
  ['.5', 'en-US', 0.5],
  ['37,5', 'de-DE', 37.5],
  ['37.5', 'de-DE', 37.5],
  ['37,5', 'en-US', 37.5],
  ['0,125', 'en-US', 0.125],
  ['1.234', 'en-US', 1.234],
  ['1,234', 'de-DE', 1.234],
  ['1,234.5', 'de-DE', 1234.5],
  ['1.234,5', 'en-US', 1234.5],
  ['1,234,567', 'en-US', 1_234_567],
  ['12,34,567', 'en-IN', 1_234_567],
  ['1\u202F234,5', 'fr-FR', 1234.5],
  ['1’234.50', 'de-CH', 1234.5],
  ['3。5', 'zh', 3.5],
  ['٤٢', 'ar', 42],
  ['٣٫١٤١', 'de-DE', 3.141],
  ['४२', 'hi', 42],
  ['－４２．５', 'ja', -42.5],
])('parseNumber reads %j in %s as %d', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  '.',
  '0.0.2',
  '12abc',
  '1e3',
  '0x10',
  'Infinity',
  '1 2',
  '10²',
  '1,23,4',
  '--1',
])('parseNumber rejects %j', (text) => {
  expect(parseNumber(text, 'en-US')).toBeUndefined();
});

test.each([
  ['1,234', 'en-US'],
  ['1.234', 'de-DE'],
])('parseNumber rejects the ambiguous %j in %s', (text, locale) => {
  expect(parseNumber(text, locale)).toBeUndefined();
});

test('parseNumber rejects a number that a double would round', () => {
  expect(parseNumber('12345678901234567890', 'en-US')).toBeUndefined();
});
