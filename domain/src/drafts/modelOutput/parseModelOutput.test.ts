import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { parseModelOutput } from './parseModelOutput';

const EMAIL = { type: 'email', label: 'Email', required: true };
const QUESTION_JSON = JSON.stringify(EMAIL);
const FORM_JSON = `{"title":"Leads","questions":[${QUESTION_JSON}]}`;
const ABANDONED_JSON = '{"questions":[{"label":"A"},{"label":"B"}]}';

function parseQuestion(fields) {
  return parseModelOutput(JSON.stringify([{ label: 'Question', ...fields }]), 40).questions[0];
}

describe('finding the questions', () => {
  test.each([
    ['a form object', FORM_JSON],
    ['a bare array', `[${QUESTION_JSON}]`],
    ['a single question', QUESTION_JSON],
    ['a wrapper object', `{"form":${FORM_JSON}}`],
    ['a JSON string', JSON.stringify(FORM_JSON)],
    ['a code fence', `\`\`\`json\n${FORM_JSON}\n\`\`\``],
    ['prose with brackets', `Here's [your] form {as asked}: ${FORM_JSON} Enjoy :-]`],
    ['a fence after an unclosed brace', `Like {"title": so\n\`\`\`\n${FORM_JSON}\n\`\`\``],
    ['a line break in a string', `{"title":"Our\nleads","questions":[${QUESTION_JSON}]}`],
    ['a reasoning block', `<think>${ABANDONED_JSON}</think>\n${FORM_JSON}`],
    ['reasoning without an opening tag', `${ABANDONED_JSON}</think>${FORM_JSON}`],
    ['trailing commas and comments', `{"questions":[ // one\n${QUESTION_JSON},],}`],
    ['Python syntax', "[{'type': 'email', 'label': 'Email', 'required': True, 'help': None}]"],
    ['output cut off in a question', `{"questions":[${QUESTION_JSON},{"label":"Pho`],
    ['entries that are not questions', `[null, 7, "text", {"type":"date"}, ${QUESTION_JSON}]`],
    ['other key names', '{"Fields":[{"question":"Email","Type":"E-mail","is_required":"yes"}]}'],
  ])('reads %s', (_description, text) => {
    expect(parseModelOutput(text, 40).questions).toEqual([EMAIL]);
  });

  test.each([
    ['empty output', ''],
    ['a refusal', 'I can’t help with that.'],
    ['an empty list', '{"title":"Leads","questions":[]}'],
    ['an error object', '{"error":{"message":"overloaded","codes":["busy"]}}'],
    ['unfinished reasoning', `<think>${ABANDONED_JSON}`],
    ['only a statement', '[{"type":"statement","label":"Welcome"}]'],
    ['deeply nested arrays', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ])('returns undefined for %s', (_description, text) => {
    expect(parseModelOutput(text, 40)).toBeUndefined();
  });

  test('reads invalid JSON as truncated at 20,000 characters', () => {
    const text = `[${QUESTION_JSON}${' '.repeat(20_000)}{"label":"Phone"}]`;

    expect(parseModelOutput(text, 40).questions).toEqual([EMAIL]);
  });

  test('reads the title', () => {
    expect(parseModelOutput(FORM_JSON, 40).title).toBe('Leads');
  });

  test('gives nested questions the title of their section', () => {
    const text = `{"sections":[{"title":"Contact","questions":[${QUESTION_JSON}]}]}`;

    expect(parseModelOutput(text, 40).questions).toEqual([{ ...EMAIL, sectionTitle: 'Contact' }]);
  });

  test.each(['Use ``` or } here', 'Explain <think> and </think> tags'])(
    'keeps the label %j',
    (label) => {
      expect(parseQuestion({ label }).label).toBe(label);
    },
  );

  test('keeps a backslash that the model did not escape', () => {
    const text = String.raw`[{"label":"ZIP","type":"short_text","pattern":"\d{5}"}]`;

    expect(parseModelOutput(text, 40).questions[0].pattern).toBe(String.raw`\d{5}`);
  });
});

describe('repairing a question', () => {
  test.each([
    ['an unknown type', { type: 'hologram' }],
    ['null fields', { type: null, required: null, help: null, options: null }],
    ['a choice without options', { type: 'single_choice', options: [' '] }],
    ['contradictory lengths', { type: 'short_text', minLength: 10, maxLength: 5 }],
    ['an invalid pattern', { type: 'short_text', pattern: '[a-z' }],
    ['a format name as the pattern', { type: 'short_text', pattern: 'email' }],
    ['an input mask as the pattern', { type: 'short_text', pattern: '(XXX) XXX-XXXX' }],
    ['an example as the pattern', { type: 'short_text', pattern: 'e.g. AB123' }],
    ['the fields of other types', { type: 'short_text', options: ['A'], ratingMax: 5, min: 1 }],
  ])('turns %s into a plain short text', (_description, fields) => {
    expect(parseQuestion(fields)).toEqual({
      type: 'short_text',
      label: 'Question',
      required: false,
    });
  });

  test('drops contradictory number limits', () => {
    expect(parseQuestion({ type: 'number', min: 10, max: 5 })).toEqual({
      type: 'number',
      label: 'Question',
      required: false,
    });
  });

  test('converts a case-insensitive regular expression literal', () => {
    expect(parseQuestion({ pattern: '/^[a-z]+$/i' }).pattern).toBe('(?i)^[a-z]+$');
  });

  test('removes duplicate options', () => {
    const question = parseQuestion({ type: 'radio', options: ['A', ' a ', { label: 'B' }, 3] });

    expect(question.options).toEqual(['A', 'B', '3']);
  });

  test.each([
    [100, 10],
    [1, 3],
    ['7', 7],
    [undefined, 5],
  ])('turns ratingMax %j into %i', (ratingMax, expected) => {
    expect(parseQuestion({ type: 'rating', ratingMax }).ratingMax).toBe(expected);
  });

  test('truncates a label at 300 code points', () => {
    expect(parseQuestion({ label: '😀'.repeat(400) }).label).toBe(`${'😀'.repeat(299)}…`);
  });
});

describe('limiting the question count', () => {
  test('keeps at most 40 questions', () => {
    const text = JSON.stringify(range(60).map((index) => ({ label: `Question ${index}` })));

    expect(parseModelOutput(text, 100).questions).toHaveLength(40);
  });

  test('keeps signature and required questions first, in their original order', () => {
    const text = JSON.stringify([
      { label: 'Company' },
      { label: 'Name', required: true },
      { label: 'Car' },
      { label: 'Sign', type: 'signature' },
    ]);

    expect(parseModelOutput(text, 2).questions.map(({ label }) => label)).toEqual(['Name', 'Sign']);
  });
});
