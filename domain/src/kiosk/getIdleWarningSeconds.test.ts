import { expect, test } from 'vitest';
import { getIdleWarningSeconds } from './getIdleWarningSeconds';

test.each([
  [30, 10],
  [59, 19],
  [60, 20],
  [600, 20],
])('an idle timeout of %i seconds has a warning of %i seconds', (idleResetSeconds, expected) => {
  expect(getIdleWarningSeconds(idleResetSeconds)).toBe(expected);
});
