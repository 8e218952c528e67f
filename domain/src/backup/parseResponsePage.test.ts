import { expect, test } from 'vitest';
import { buildFormVersion } from '../../test/backupBuilders';
import {
  buildDefinition,
  buildFormResponse,
  buildOptions,
  buildQuestion,
} from '../../test/builders';
import { parseResponsePage } from './parseResponsePage';

const ANSWER = { questionId: 'question', value: 'Ada', attachmentPath: null };

function parseResponses(responses, type = 'short_text') {
  const question = buildQuestion({ type, options: buildOptions('A', 'B') });
  const version = buildFormVersion({ definition: buildDefinition({ questions: [question] }) });
  return parseResponsePage(JSON.stringify(responses), [version]);
}

test('a response that matches its version is returned unchanged', () => {
  const responses = [buildFormResponse({ answers: [ANSWER] })];

  expect(parseResponses(responses)).toEqual(responses);
});

test.each([
  ['short_text', 1],
  ['number', '1'],
  ['date', '2023-02-29'],
  ['yes_no', 'yes'],
  ['single_choice', { optionIds: ['a', 'b'] }],
  ['multi_choice', { optionIds: [] }],
  ['multi_choice', { optionIds: ['a', 'a'] }],
  ['multi_choice', { optionIds: ['other'] }],
  ['rating', 0],
  ['nps', 2.5],
  ['signature', false],
  ['statement', true],
])('a %s question refuses the value %j', (type, value) => {
  expect(
    parseResponses([buildFormResponse({ values: { question: value } })], type),
  ).toBeUndefined();
});

test.each([
  ['an unknown version', { versionId: 'unknown' }],
  ['another form', { formId: 'other' }],
  ['an unknown question', { values: { unknown: 'Ada' } }],
  ['a repeated answer', { answers: [ANSWER, ANSWER] }],
  [
    'an attachment on a text answer',
    { answers: [{ ...ANSWER, attachmentPath: 'attachments/a.png' }] },
  ],
  ['an unknown drop-off question', { status: 'partial', dropOffQuestionId: 'unknown' }],
  ['a drop-off despite being complete', { dropOffQuestionId: 'question' }],
])('a response with %s is refused', (_description, overrides) => {
  expect(parseResponses([buildFormResponse(overrides)])).toBeUndefined();
});

test('a page that repeats a response is refused', () => {
  expect(parseResponses([buildFormResponse(), buildFormResponse()])).toBeUndefined();
});
