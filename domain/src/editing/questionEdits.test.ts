import { expect, test } from 'vitest';
import {
  buildDefinition,
  buildOptions,
  buildQuestion,
  createIdSequence,
} from '../../test/builders';
import { listPublishProblems } from '../forms';
import { translateDefinition } from '../languages';
import {
  addQuestion,
  duplicateQuestion,
  removeQuestion,
  restoreQuestion,
  updateQuestion,
} from './questionEdits';

const purpose = buildQuestion({
  id: 'purpose',
  type: 'single_choice',
  label: 'Purpose',
  sectionTitle: 'Visit',
  options: buildOptions('Meeting', 'Delivery'),
});
const host = buildQuestion({
  id: 'host',
  sectionTitle: 'People',
  condition: { questionId: 'purpose', operator: 'equals', value: 'meeting' },
});
const definition = buildDefinition({ questions: [purpose, host] });

test.each([
  { previousQuestionId: undefined, index: 2, sectionTitle: 'People' },
  { previousQuestionId: 'purpose', index: 1, sectionTitle: 'Visit' },
])(
  'a question added after $previousQuestionId joins $sectionTitle',
  ({ previousQuestionId, index, sectionTitle }) => {
    const { questions } = addQuestion(definition, buildQuestion({ id: 'new' }), previousQuestionId);

    expect(questions[index]).toMatchObject({ id: 'new', sectionTitle });
  },
);

test('a duplicate follows the original and has new question and option ids', () => {
  const { questions } = duplicateQuestion(definition, 'purpose', createIdSequence('copy'));

  expect(questions[1]).toEqual({
    ...purpose,
    id: 'copy-1',
    options: [
      { id: 'copy-2', label: 'Meeting' },
      { id: 'copy-3', label: 'Delivery' },
    ],
  });
});

test('a duplicate keeps its condition on an earlier question', () => {
  const { questions } = duplicateQuestion(definition, 'host', createIdSequence('copy'));

  expect(questions[2].condition).toEqual(host.condition);
});

test('a duplicate and its original are both translated', () => {
  const translations = { es: { 'purpose.label': { text: 'Motivo', sourceText: 'Purpose' } } };

  const result = duplicateQuestion({ ...definition, translations }, 'purpose', createIdSequence());

  const [original, copy] = translateDefinition(result, 'es').questions;
  expect([original.label, copy.label]).toEqual(['Motivo', 'Motivo']);
});

test('deleting the source of a condition blocks Publish', () => {
  expect(listPublishProblems(removeQuestion(definition, 'purpose'))).toEqual([
    { questionId: 'host', message: '“Show only if” uses a question that was deleted.' },
  ]);
});

test('restoreQuestion undoes a deletion and keeps a later edit', () => {
  const editedHost = { ...host, label: 'Edited' };
  const edited = updateQuestion(removeQuestion(definition, 'purpose'), editedHost);

  expect(restoreQuestion(edited, definition, 'purpose').questions).toEqual([purpose, editedHost]);
});
