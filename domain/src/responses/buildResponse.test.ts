import { expect, test } from 'vitest';
import { buildPendingResponse, buildQuestion, buildTextInput } from '../../test/builders';
import { buildResponse } from './buildResponse';

const questions = [
  buildQuestion({ id: 'allergic', type: 'yes_no', required: true }),
  buildQuestion({
    id: 'details',
    condition: { questionId: 'allergic', operator: 'equals', value: 'yes' },
  }),
  buildQuestion({ id: 'email', type: 'email' }),
];
const allergic = { kind: 'boolean', value: false };

function convertPending(status, fields) {
  return buildResponse({
    pendingResponse: buildPendingResponse(fields),
    questions,
    status,
    deviceName: 'Desk',
  });
}

test('the answer to a hidden question is dropped', () => {
  const { answers } = convertPending('complete', {
    inputs: { allergic, details: buildTextInput('penicillin') },
  });

  expect(answers).toEqual([{ questionId: 'allergic', value: false, attachmentPath: null }]);
});

test('a partial response drops invalid input', () => {
  const { answers } = convertPending('partial', {
    inputs: { allergic, email: buildTextInput('ada@') },
  });

  expect(answers.map((answer) => answer.questionId)).toEqual(['allergic']);
});

test('a complete response without a required answer throws', () => {
  expect(() => convertPending('complete', { inputs: {} })).toThrow('questionId=allergic');
});

test.each([
  ['email', 'email'],
  ['details', null],
])('abandoning at %s records the drop-off %s', (currentQuestionId, expected) => {
  expect(
    convertPending('partial', { inputs: { allergic }, currentQuestionId }).dropOffQuestionId,
  ).toBe(expected);
});
