import { expect, test } from 'vitest';
import { getColumnName } from './getColumnName';

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [701, 'ZZ'],
  [16_383, 'XFD'],
])('column %i is named %s', (columnIndex, expected) => {
  expect(getColumnName(columnIndex)).toBe(expected);
});
