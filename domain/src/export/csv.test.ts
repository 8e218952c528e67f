import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCsvRow } from './csv';

test('a record ends with CRLF and leaves plain cells unquoted', () => {
  expect(formatCsvRow(['Ada', 37.5, ''], ',')).toBe('Ada,37.5,\r\n');
});

test('the semicolon delimiter uses a decimal comma and quotes a semicolon', () => {
  expect(formatCsvRow([37.5, 'a;b'], ';')).toBe('37,5;"a;b"\r\n');
});

test('the semicolon delimiter keeps the decimal point in text', () => {
  expect(formatCsvRow(['37.5'], ';')).toBe('37.5\r\n');
});

test.each(['=SUM(A1)', '+44 7700 900123', '-1', '@name', '\tx', '\rx', -18])(
  'the cell %j gets an apostrophe',
  (cell) => {
    expect(parse(formatCsvRow([cell], ','))).toEqual([[`'${cell}`]]);
  },
);

test.each(['a;=1+1', 'a\t=1+1'])('the other delimiter in %j is quoted', (cell) => {
  expect(formatCsvRow([cell], ',')).toBe(`"${cell}"\r\n`);
});

test.each([',', ';'])('any text survives parsing with the delimiter %j', (delimiter) => {
  const unit = fc.constantFrom('a', ' ', '"', "'", ',', ';', '\t', '\r', '\n', 'ë', '山', '😀');
  const text = fc.string({ unit }).map((value) => `x${value}`);

  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (cells) => {
      expect(parse(formatCsvRow(cells, delimiter), { delimiter })).toEqual([cells]);
    }),
    { seed: 1 },
  );
});
