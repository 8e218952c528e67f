import { expect, test } from 'vitest';
import {
  buildDefinition,
  buildOptions,
  buildQuestion,
  createIdSequence,
} from '../../test/builders';
import { translateDefinition } from '../languages';
import { copyDefinition } from './copyDefinition';

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'drink', type: 'single_choice', options: buildOptions('Tea') }),
    buildQuestion({
      id: 'milk',
      condition: { questionId: 'drink', operator: 'equals', value: 'tea' },
    }),
  ],
  translations: { fr: { 'tea.option': { text: 'Thé', sourceText: 'Tea' } } },
});

test('a copied condition refers to the copied question and option', () => {
  const { questions } = copyDefinition(definition, createIdSequence());

  expect(questions).toMatchObject([
    { id: 'id-1', options: [{ id: 'id-2' }] },
    { id: 'id-3', condition: { questionId: 'id-1', value: 'id-2' } },
  ]);
});

test('a copy keeps its translations', () => {
  const copy = copyDefinition(definition, createIdSequence());

  expect(translateDefinition(copy, 'fr').questions[0].options[0].label).toBe('Thé');
});

test('copying leaves the original unchanged', () => {
  const original = structuredClone(definition);

  copyDefinition(original, createIdSequence());

  expect(original).toEqual(definition);
});
