import { expect, test } from 'vitest';
import { parseEmail } from './parseEmail';

test('parseEmail trims a valid address', () => {
  expect(parseEmail("o'neil+expo@example.co.uk ")).toBe("o'neil+expo@example.co.uk");
});

test.each([
  ['o’neil@example.com', "o'neil@example.com"],
  ['ａｄａ＠example.com', 'ada@example.com'],
  ['ada@example。com', 'ada@example.com'],
  ['\u200Fada@example.com', 'ada@example.com'],
  ['ada@example.com\u200B', 'ada@example.com'],
])('parseEmail undoes the keyboard substitution in %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  'abc',
  'a@b',
  'a@b..com',
  'a@b.',
  'a b@c.com',
  'a@@b.com',
  '@b.com',
  `${'a'.repeat(250)}@b.com`,
])('parseEmail rejects %j', (text) => {
  expect(parseEmail(text)).toBeUndefined();
});
