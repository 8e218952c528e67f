import { expect, test } from 'vitest';
import { matchesPattern } from '../text';
import { PATTERN_PRESETS } from './patternPresets';

test.each(PATTERN_PRESETS)('$name accepts its example', ({ pattern, example }) => {
  expect(matchesPattern(pattern, example)).toBe(true);
});

test.each([
  ['Digits only', '12a', false],
  ['Letters only', '山田 अनुष्का', true],
  ['Letters only', 'R2', false],
  ['Letters and digits', 'AB-12', false],
  ['US ZIP code', '02138-1234', true],
  ['US ZIP code', '2138', false],
  ['UK postcode', 'm11ae', true],
  ['UK postcode', 'SW1A', false],
  ['Canadian postal code', 'K1A', false],
  ['Web address', 'https://www.example.co.uk/a?b', true],
  ['Web address', 'example', false],
  ['24-hour time', '9:05', true],
  ['24-hour time', '24:00', false],
])('the result of %s for %j is %s', (presetName, text, expected) => {
  const { pattern } = PATTERN_PRESETS.find(({ name }) => name === presetName);

  expect(matchesPattern(pattern, text)).toBe(expected);
});
