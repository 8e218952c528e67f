import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFileName } from './buildFileName';

test.each([
  ['Café feedback', 'cafe-feedback'],
  ['Q1/Q2: "Lobby"', 'q1-q2-lobby'],
  ['../../data', 'data'],
  ['Guest’s book ❤️', 'guests-book'],
  ['来訪者 受付', '来訪者-受付'],
  ['Новый опрос', 'новый-опрос'],
  ['???', 'untitled'],
])('the title %j gives the name %j', (title, expected) => {
  expect(buildFileName(title, '2027-03-09', 'csv')).toBe(`${expected}-2027-03-09.csv`);
});

test.each(['山', '𠮷', 'ﷺ'])('a title of 120 times %s gives at most 255 bytes', (character) => {
  const name = buildFileName(character.repeat(120), '2027-03-09', 'xlsx');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test('no title puts a reserved character in the name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (title) => {
      expect(buildFileName(title, '1', 'csv')).toMatch(/^[a-z0-9][a-z0-9-]*\.csv$/);
    }),
    { seed: 1 },
  );
});
