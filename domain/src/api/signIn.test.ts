import { expect, test } from 'vitest';
import { accountEmailSchema } from './signIn';

test.each([" O'Neil@Example.com ", 'o’neil@example.com', "\u200Fo'neil＠example.com"])(
  'accountEmailSchema normalizes %j',
  (text) => {
    expect(accountEmailSchema.parse(text)).toBe("o'neil@example.com");
  },
);

test('accountEmailSchema explains an invalid address', () => {
  const { error } = accountEmailSchema.safeParse('abc');

  expect(error.issues[0].message).toBe('Enter an email address like name@example.com.');
});
