import { expect, test } from 'vitest';
import { TEST_TIME } from '../../test/builders';
import { MILLISECONDS_PER_DAY } from '../time';
import { isBackupReminderDue } from './isBackupReminderDue';

const WEEK_AGO = TEST_TIME - 7 * MILLISECONDS_PER_DAY;

test.each([
  ['every response is backed up', false, { oldestSubmittedAt: null }],
  ['the oldest response is under a week old', false, { oldestSubmittedAt: WEEK_AGO + 1 }],
  ['the oldest response is a week old', true, {}],
  ['it was dismissed under a week ago', false, { dismissedAt: WEEK_AGO + 1 }],
  ['it was dismissed a week ago', true, { dismissedAt: WEEK_AGO }],
  ['it was dismissed while the clock was years ahead', true, { dismissedAt: 2 * TEST_TIME }],
])('when %s, isBackupReminderDue returns %s', (_description, expected, overrides) => {
  const state = { oldestSubmittedAt: WEEK_AGO, dismissedAt: null, ...overrides };

  expect(isBackupReminderDue(state, TEST_TIME)).toBe(expected);
});
