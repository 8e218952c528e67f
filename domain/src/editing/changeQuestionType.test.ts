import { expect, test } from 'vitest';
import {
  buildDefinition,
  buildOptions,
  buildQuestion,
  createIdSequence,
} from '../../test/builders';
import { QUESTION_TYPES } from '../questions';
import { changeQuestionType } from './changeQuestionType';
import { listQuestionsWithInvalidCondition } from './conditionEdits';

const choice = buildQuestion({ type: 'single_choice', options: buildOptions('Tea', 'Coffee') });

function convertQuestion(question, type, history = []) {
  const definition = buildDefinition({ questions: [question] });
  return changeQuestionType(definition, { question, type, history }, createIdSequence())
    .questions[0];
}

function convertSource(question, type, value) {
  const condition = { questionId: question.id, operator: 'equals', value };
  const definition = buildDefinition({
    questions: [question, buildQuestion({ id: 'dependent', condition })],
  });
  return changeQuestionType(definition, { question, type, history: [] }, createIdSequence());
}

test.each(QUESTION_TYPES)('a change to %s keeps the id, the texts and the section', (type) => {
  const commonFields = { id: 'drink', label: 'Drink', help: 'One each', sectionTitle: 'Order' };

  expect(convertQuestion({ ...choice, ...commonFields }, type)).toMatchObject({
    ...commonFields,
    type,
  });
});

test.each([
  ['short_text', 'long_text', { minLength: 2, maxLength: 9, pattern: '[a-z]+' }],
  ['single_choice', 'multi_choice', { options: choice.options, allowOther: true }],
  ['rating', 'nps', { minLabel: 'Poor', maxLabel: 'Great' }],
  ['statement', 'consent', { body: 'Terms' }],
])('a change from %s to %s keeps the fields that they share', (type, newType, fields) => {
  expect(convertQuestion(buildQuestion({ type, ...fields }), newType)).toMatchObject(fields);
});

test('a change drops the fields that the new type does not have', () => {
  expect(convertQuestion(choice, 'short_text')).not.toHaveProperty('options');
});

test('changing back restores the options from the history', () => {
  const text = convertQuestion(choice, 'short_text');

  expect(convertQuestion(text, 'single_choice', [choice])).toEqual(choice);
});

test('a statement is never required', () => {
  expect(convertQuestion({ ...choice, required: true }, 'statement').required).toBe(false);
});

test('yes/no becomes a choice between Yes and No', () => {
  const { options } = convertQuestion(buildQuestion({ type: 'yes_no' }), 'single_choice');

  expect(options.map(({ label }) => label)).toEqual(['Yes', 'No']);
});

test.each([
  ['multi_choice', choice, 'tea', { operator: 'includes', value: 'tea' }],
  ['short_text', choice, 'tea', { operator: 'equals', value: 'Tea' }],
  ['single_choice', buildQuestion({ type: 'yes_no' }), 'no', { operator: 'equals', value: 'id-4' }],
  ['nps', buildQuestion({ type: 'rating' }), 4, { operator: 'equals', value: 4 }],
])('a condition keeps its meaning when its source becomes %s', (type, source, value, expected) => {
  expect(convertSource(source, type, value).questions[1].condition).toMatchObject(expected);
});

test.each(['signature', 'number', 'date', 'yes_no'])(
  'a condition on an option is reported as invalid when its source becomes %s',
  (type) => {
    const invalid = listQuestionsWithInvalidCondition(convertSource(choice, type, 'tea'));

    expect(invalid).toMatchObject([{ id: 'dependent' }]);
  },
);
