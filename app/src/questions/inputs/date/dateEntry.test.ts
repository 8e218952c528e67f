import { appendDigit, deleteDigit } from './dateEntry';

function buildEntry(activeIndex, day = '', month = '', year = '') {
  return { parts: ['day', 'month', 'year'], digits: { day, month, year }, activeIndex };
}

test('filling a field activates the next one', () => {
  expect(appendDigit(buildEntry(0, '0'), '9')).toEqual(buildEntry(1, '09'));
});

test('a digit replaces the content of a full field', () => {
  expect(appendDigit(buildEntry(0, '09', '04'), '1')).toEqual(buildEntry(0, '1', '04'));
});

test('a digit after the last field is ignored', () => {
  const entry = buildEntry(3, '09', '04', '1948');

  expect(appendDigit(entry, '1')).toEqual(entry);
});

test('deleting in an empty field continues in the previous one', () => {
  expect(deleteDigit(buildEntry(2, '09', '04'))).toEqual(buildEntry(1, '09', '0'));
});
