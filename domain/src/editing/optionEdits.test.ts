import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildOptions, createIdSequence } from '../../test/builders';
import { replaceOption } from './optionEdits';

function enterFirstLabel(label) {
  return replaceOption(buildOptions('First', 'Last'), { id: 'first', label }, createIdSequence());
}

test.each([
  ['Tea ', ['Tea ', 'Last']],
  ['Tea\nCoffee', ['Tea', 'Coffee', 'Last']],
  [' Tea \r\n\r\nCoffee\r\n', ['Tea', 'Coffee', 'Last']],
  ['• Tea\n- Coffee\n☐Water', ['Tea', 'Coffee', 'Water', 'Last']],
  ['-18 °C\n1. Poor', ['-18 °C', '1. Poor', 'Last']],
])('the text %j gives the options %j', (text, expectedLabels) => {
  expect(enterFirstLabel(text).map(({ label }) => label)).toEqual(expectedLabels);
});

test('the first pasted line keeps the id of the edited option', () => {
  expect(enterFirstLabel('Tea\nCoffee').map(({ id }) => id)).toEqual(['first', 'id-1', 'last']);
});

test('pasted lines can fill a question to 200 options', () => {
  expect(enterFirstLabel(range(199).join('\n'))).toHaveLength(200);
});

test('pasted lines that would exceed 200 options stay in the edited option', () => {
  const text = range(200).join('\n');

  expect(enterFirstLabel(text).map(({ label }) => label)).toEqual([text, 'Last']);
});
