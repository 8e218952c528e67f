import { expect, test } from 'vitest';
import { parseRetentionDays } from './retention';

test.each([
  ['1', 1],
  [' 45 ', 45],
  ['٣٠', 30],
  ['3650', 3650],
])('parseRetentionDays reads "%s" as %i', (text, expectedDays) => {
  expect(parseRetentionDays(text)).toBe(expectedDays);
});

test.each(['', '0', '-5', '1.000', '1e2', '3651'])('parseRetentionDays refuses "%s"', (text) => {
  expect(parseRetentionDays(text)).toBeUndefined();
});
