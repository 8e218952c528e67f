import { expect, test } from 'vitest';
import { buildDefinition, buildFormResponse, buildQuestion } from '../../test/builders';
import { requireAnswer } from '../templates/defineTemplate';
import { listResponseEntries } from './listResponseEntries';

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'allergies', type: 'yes_no', label: 'Allergies?' }),
    buildQuestion({ id: 'details', condition: requireAnswer('allergies', 'yes') }),
    buildQuestion({ id: 'notes' }),
  ],
  translations: { es: { 'allergies.label': { text: '¿Alergias?', sourceText: 'Allergies?' } } },
});

test('a question that a condition hid is omitted', () => {
  const entries = listResponseEntries(
    definition,
    buildFormResponse({ values: { allergies: false } }),
  );

  expect(entries.map(({ question }) => question.id)).toEqual(['allergies', 'notes']);
});

test('questions after the drop-off were not reached', () => {
  const response = buildFormResponse({ values: { allergies: true }, dropOffQuestionId: 'details' });

  const entries = listResponseEntries(definition, response);

  expect(entries.map(({ isReached }) => isReached)).toEqual([true, true, false]);
});

test('labels are in the language of the response', () => {
  const [entry] = listResponseEntries(definition, buildFormResponse({ language: 'es' }));

  expect(entry.question.label).toBe('¿Alergias?');
});
