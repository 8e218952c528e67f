import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildDefinition, buildOptions, buildQuestion } from '../../test/builders';
import { listPublishProblems } from './listPublishProblems';

test.each([
  [/form title/, { title: ' ' }],
  [/120 characters/, { title: 'a'.repeat(121) }],
  [/at least one question/, { questions: [] }],
  [/at least one question/, { questions: [buildQuestion({ type: 'statement' })] }],
  [/at most 200/, { questions: range(201).map((index) => buildQuestion({ id: `q${index}` })) }],
])('a form is blocked with %s', (message, fields) => {
  expect(listPublishProblems(buildDefinition(fields))).toMatchObject([
    { message: expect.stringMatching(message) },
  ]);
});

test('a problem of the title names that field', () => {
  expect(listPublishProblems(buildDefinition({ title: '' }))[0].formField).toBe('title');
});

test('a translation has the length limit of its source text', () => {
  const translations = { es: { 'name.label': { text: 'a'.repeat(301), sourceText: 'Name' } } };

  expect(listPublishProblems(buildDefinition({ translations }))).toEqual([
    {
      language: 'es',
      questionId: 'name',
      message: 'Shorten the Spanish translation to 300 characters or fewer.',
    },
  ]);
});

test.each([
  [/Enter the question/, { label: '' }],
  [/pattern isn’t valid/, { pattern: '[a-z' }],
  [/minimum length is greater/, { minLength: 10, maxLength: 5 }],
  [/from 1 to 200/, { maxLength: 201 }],
  [/minimum is greater/, { type: 'number', min: 10, max: 5 }],
  [/“A” appears more than once/, { type: 'single_choice', options: buildOptions('A', 'A ') }],
  [/at least one option/, { type: 'multi_choice', options: [] }],
  [/consent text/, { type: 'consent' }],
  [/was deleted/, { condition: { questionId: 'absent', operator: 'answered' } }],
  [/comes later/, { condition: { questionId: 'later', operator: 'answered' } }],
  [/no longer suits/, { condition: { questionId: 'earlier', operator: 'less_than', value: 3 } }],
  [
    /Choose the answer/,
    { condition: { questionId: 'earlier', operator: 'equals', value: 'absent' } },
  ],
])('a question is blocked with %s', (message, fields) => {
  const questions = [
    buildQuestion({ id: 'earlier', type: 'single_choice', options: buildOptions('Only') }),
    buildQuestion({ id: 'invalid', ...fields }),
    buildQuestion({ id: 'later' }),
  ];

  expect(listPublishProblems(buildDefinition({ questions }))).toEqual([
    { questionId: 'invalid', message: expect.stringMatching(message) },
  ]);
});
