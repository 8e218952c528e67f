import { expect, test } from 'vitest';
import { buildRecoveryCode, formatRecoveryCode, parsePin } from './exitPin';

test.each([
  ['0042', '0042'],
  ['12345678', '12345678'],
  [' 2468 ', '2468'],
  ['٢٤٦٨', '2468'],
])('parsePin reads %j as %j', (text, expected) => {
  expect(parsePin(text)).toBe(expected);
});

test.each(['', '123', '123456789', '12a4', '12.4', '-1234'])('parsePin rejects %j', (text) => {
  expect(parsePin(text)).toBeUndefined();
});

test('buildRecoveryCode returns the last 12 decimal digits of the bytes', () => {
  const code = buildRecoveryCode(new Uint8Array(16).fill(255));

  expect(code).toBe(String(2n ** 128n - 1n).slice(-12));
});

test('buildRecoveryCode keeps leading zeros', () => {
  expect(buildRecoveryCode(Uint8Array.of(0, 0, 7))).toBe('000000000007');
});

test('formatRecoveryCode separates groups of four digits', () => {
  expect(formatRecoveryCode('123456789012')).toBe('1234 5678 9012');
});
