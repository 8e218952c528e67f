import { expect, test } from 'vitest';
import { buildDefinition, buildOptions, buildQuestion } from '../../test/builders';
import { createCondition, listConditionSources } from './conditionEdits';

test('the sources of a condition are the earlier answerable questions', () => {
  const questions = [
    buildQuestion({ id: 'earlier' }),
    buildQuestion({ id: 'statement', type: 'statement' }),
    buildQuestion({ id: 'edited' }),
    buildQuestion({ id: 'later' }),
  ];

  expect(listConditionSources(buildDefinition({ questions }), 'edited')).toEqual([questions[0]]);
});

test.each([
  [{ type: 'yes_no' }, 'equals', 'yes'],
  [{ type: 'multi_choice', options: buildOptions('Tea') }, 'includes', 'tea'],
  [{ type: 'nps' }, 'equals', 0],
  [{ type: 'signature' }, 'answered', undefined],
])('a new condition on %o starts as "%s %s"', (fields, operator, value) => {
  expect(createCondition(buildQuestion(fields))).toEqual({
    questionId: 'question',
    operator,
    value,
  });
});

test('an operator without an operand drops the value', () => {
  expect(
    createCondition(buildQuestion({ type: 'yes_no' }), 'answered', 'yes').value,
  ).toBeUndefined();
});
