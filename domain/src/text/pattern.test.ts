import { expect, test } from 'vitest';
import { isValidPattern, matchesPattern } from './pattern';

test.each([
  ['12', true],
  ['ab', true],
  ['123', false],
  ['xab', false],
])('matchesPattern compares the whole of %j', (text, expected) => {
  expect(matchesPattern('\\d{2}|ab', text)).toBe(expected);
});

test('matchesPattern terminates on a pattern that backtracks exponentially', () => {
  expect(matchesPattern('(a+)+', `${'a'.repeat(5_000)}!`)).toBe(false);
});

test.each(['[a-z', '(a', '*a', '(a)\\1'])('isValidPattern rejects %j', (pattern) => {
  expect(isValidPattern(pattern)).toBe(false);
});
