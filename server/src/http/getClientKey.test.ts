import { expect, test } from 'vitest';
import { getClientKey } from './getClientKey';

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s are one client', (firstAddress, secondAddress) => {
  expect(getClientKey(firstAddress)).toBe(getClientKey(secondAddress));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['192.0.2.1', '192.0.2.2'],
  ['192.0.2.1', 'unknown'],
])('%s and %s are different clients', (firstAddress, secondAddress) => {
  expect(getClientKey(firstAddress)).not.toBe(getClientKey(secondAddress));
});
