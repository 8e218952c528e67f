import { expect, test } from 'vitest';
import { buildOptions, buildQuestion, buildTextInput } from '../../test/builders';
import { listVisibleQuestions } from './evaluateQuestions';

const selection = { kind: 'choice', optionIds: ['a'] };

function listVisibleIds(questions, inputs) {
  return listVisibleQuestions(questions, inputs, 'en-US').map(({ id }) => id);
}

test.each([
  ['yes_no', 'equals', 'no', { kind: 'boolean', value: false }, true],
  ['single_choice', 'equals', 'b', selection, false],
  ['single_choice', 'not_equals', 'b', selection, true],
  ['single_choice', 'not_equals', 'b', undefined, false],
  ['multi_choice', 'includes', 'a', selection, true],
  ['multi_choice', 'excludes', 'a', selection, false],
  ['short_text', 'equals', 'jose', buildTextInput(' José '), true],
  ['email', 'contains', '@acme', buildTextInput('ada@acme.com'), true],
  ['nps', 'less_than', 7, { kind: 'scale', value: 0 }, true],
  ['number', 'greater_than', 5, buildTextInput('5'), false],
  ['date', 'less_than', '2000-01-01', { kind: 'date', year: '1999', month: '1', day: '1' }, true],
  ['email', 'answered', undefined, buildTextInput('abc'), false],
  ['short_text', 'not_answered', undefined, undefined, true],
])(
  'the condition "%s %s %j" with input %j gives visibility %s',
  (type, operator, value, input, expected) => {
    const questions = [
      buildQuestion({ id: 'source', type, options: buildOptions('A', 'B') }),
      buildQuestion({ id: 'dependent', condition: { questionId: 'source', operator, value } }),
    ];

    expect(listVisibleIds(questions, { source: input }).includes('dependent')).toBe(expected);
  },
);

test.each(['answered', 'not_answered'])(
  'a hidden question hides a dependent with the operator %s',
  (operator) => {
    const questions = [
      buildQuestion({ id: 'first' }),
      buildQuestion({ id: 'second', condition: { questionId: 'first', operator: 'answered' } }),
      buildQuestion({ id: 'third', condition: { questionId: 'second', operator } }),
    ];

    expect(listVisibleIds(questions, { second: buildTextInput('stale') })).toEqual(['first']);
  },
);
