import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildPassphrase, findPassphraseProblem, listPassphraseCandidates } from './passphrase';

test('the 256 byte values select 32 characters equally often', () => {
  const characters = [...buildPassphrase(Uint8Array.from(range(256))).replaceAll('-', '')];

  expect(Object.values(countBy(characters, String))).toEqual(Array(32).fill(8));
});

test.each([
  ['short', 'at least 12'],
  ['word '.repeat(20), 'at most 99'],
  ['abababababab', 'easy to guess'],
  ['123456789012', 'easy to guess'],
  ['grüne Wiese im Mai', 'A to Z'],
])('the passphrase "%s" is refused with "%s"', (passphrase, expectedText) => {
  expect(findPassphraseProblem(passphrase)).toContain(expectedText);
});

test('several words are an acceptable passphrase', () => {
  expect(findPassphraseProblem('heron quilt orbit maple tin')).toBeUndefined();
});

test.each(['K7MQ2XWD9HFEA3TZPC6N', ' k7mq 2xwd 9hfe a3tz pc6n', 'k7mq–2xwd–9hfe–a3tz–pc6n'])(
  '"%s" is tried as the generated passphrase',
  (text) => {
    expect(listPassphraseCandidates(text)).toContain('k7mq-2xwd-9hfe-a3tz-pc6n');
  },
);
