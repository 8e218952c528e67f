import { expect, test } from 'vitest';
import { buildOptions, buildQuestion, buildTextInput } from '../../test/builders';
import { QUESTION_TYPES } from './question';
import { formatAnswer, parseAnswer } from './questionOperations';

const options = buildOptions('A', 'B');
const strokes = [[[0.5, 0.5]]];
const buildDateInput = (year, month, day) => ({ kind: 'date', year, month, day });
const buildChoiceInput = (optionIds, otherText) => ({ kind: 'choice', optionIds, otherText });

test.each(QUESTION_TYPES.filter((type) => type !== 'statement'))(
  'a required %s question without input is invalid',
  (type) => {
    const result = parseAnswer(buildQuestion({ type, required: true }), undefined, 'en-US');

    expect(result).toEqual({ status: 'invalid', error: { code: 'required' } });
  },
);

test.each([
  ['surrounding spaces', {}, buildTextInput(' Ada '), 'Ada'],
  ['200 emoji', {}, buildTextInput('😀'.repeat(200)), '😀'.repeat(200)],
  ['a number at its maximum', { type: 'number', max: 5 }, buildTextInput('5'), 5],
  ['an unpadded date', { type: 'date' }, buildDateInput('1948', '4', '9'), '1948-04-09'],
  ['a leap day', { type: 'date' }, buildDateInput('2024', '02', '29'), '2024-02-29'],
  ['No', { type: 'yes_no', required: true }, { kind: 'boolean', value: false }, false],
  ['an NPS of 0', { type: 'nps', required: true }, { kind: 'scale', value: 0 }, 0],
  [
    'options in reverse order',
    { type: 'multi_choice', options },
    buildChoiceInput(['b', 'a']),
    { optionIds: ['a', 'b'] },
  ],
  [
    'text of a deselected Other',
    { type: 'single_choice', options, allowOther: true },
    buildChoiceInput(['a'], 'x'),
    { optionIds: ['a'] },
  ],
  ['one stroke', { type: 'signature' }, { kind: 'signature', strokes }, true],
])('parseAnswer accepts %s', (_name, fields, input, value) => {
  expect(parseAnswer(buildQuestion(fields), input, 'en-US')).toEqual({ status: 'valid', value });
});

test.each([
  ['required', { required: true }, buildTextInput('   ')],
  ['required', { type: 'multi_choice', options, required: true }, buildChoiceInput([])],
  ['required', { type: 'signature', required: true }, { kind: 'signature', strokes: [] }],
  [
    'required',
    { type: 'consent', required: true },
    { kind: 'consent', isAgreed: false, strokes: [] },
  ],
  ['text_too_short', { minLength: 5 }, buildTextInput('ab')],
  ['text_too_long', {}, buildTextInput('a'.repeat(201))],
  ['text_too_long', { type: 'long_text' }, buildTextInput('a'.repeat(5_001))],
  ['pattern_mismatch', { pattern: '\\d+' }, buildTextInput('12a')],
  ['invalid_email', { type: 'email' }, buildTextInput('abc')],
  ['invalid_phone', { type: 'phone' }, buildTextInput('123')],
  ['invalid_number', { type: 'number' }, buildTextInput('12abc')],
  ['ambiguous_number', { type: 'number' }, buildTextInput('1,234')],
  ['number_too_small', { type: 'number', min: 0 }, buildTextInput('-1')],
  ['number_too_large', { type: 'number', max: 0 }, buildTextInput('1')],
  ['invalid_date', { type: 'date' }, buildDateInput('2023', '02', '29')],
  ['invalid_date', { type: 'date' }, buildDateInput('90', '03', '01')],
  ['date_too_early', { type: 'date', minDate: '2000-01-01' }, buildDateInput('1999', '12', '31')],
  ['date_too_late', { type: 'date', maxDate: '2000-01-01' }, buildDateInput('2000', '1', '2')],
  ['invalid_selection', { type: 'rating', ratingMax: 5 }, { kind: 'scale', value: 6 }],
  ['invalid_selection', { type: 'single_choice', options }, buildChoiceInput(['a', 'b'])],
  [
    'other_text_required',
    { type: 'single_choice', options, allowOther: true },
    buildChoiceInput(['other'], ' '),
  ],
  [
    'signature_required',
    { type: 'consent', requiresSignature: true },
    { kind: 'consent', isAgreed: true, strokes: [] },
  ],
  [
    'agreement_required',
    { type: 'consent', requiresSignature: true },
    { kind: 'consent', isAgreed: false, strokes },
  ],
])('parseAnswer reports %s for %j', (code, fields, input) => {
  expect(parseAnswer(buildQuestion(fields), input, 'en-US')).toMatchObject({ error: { code } });
});

test.each([{ minLength: 5 }, { type: 'number' }, { type: 'statement', required: true }])(
  'an empty input for %j is no answer',
  (fields) => {
    expect(parseAnswer(buildQuestion(fields), buildTextInput(''), 'en-US')).toEqual({
      status: 'empty',
    });
  },
);

test('formatAnswer joins the selected labels and the text of Other', () => {
  const question = buildQuestion({ type: 'multi_choice', options, allowOther: true });

  expect(formatAnswer(question, { optionIds: ['a', 'other'], otherText: 'C' })).toBe('A; Other: C');
});
