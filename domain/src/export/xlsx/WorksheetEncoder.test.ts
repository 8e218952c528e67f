import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { WorksheetEncoder } from './WorksheetEncoder';

function encodeColumn(cells) {
  return new WorksheetEncoder(['Header']).encodeRows(cells.map((cell) => [cell]));
}

test('a repeated string is stored once', () => {
  expect(encodeColumn(['Yes', 'Yes']).sharedStrings.match(/<si>/g)).toHaveLength(1);
});

test('a string past the capacity of the cache gets the next index', () => {
  const { worksheet } = encodeColumn(range(20_002).map(String));

  expect(worksheet).toContain('<c r="A20002" s="2" t="s"><v>20001</v></c>');
});

test('1 March 1900 has the serial number 61', () => {
  expect(encodeColumn([{ kind: 'date', text: '1900-03-01' }]).worksheet).toContain('<v>61</v>');
});

test('a date before 1 March 1900 is stored as text', () => {
  expect(encodeColumn([{ kind: 'date', text: '1899-12-01' }]).sharedStrings).toContain(
    '1899-12-01',
  );
});

test('a cell of 32,768 characters is refused', () => {
  expect(() => encodeColumn(['a'.repeat(32_768)])).toThrow('cellLength=32768');
});

test('16,385 columns are refused', () => {
  expect(() => new WorksheetEncoder(range(16_385).map(String))).toThrow('columnCount=16385');
});
