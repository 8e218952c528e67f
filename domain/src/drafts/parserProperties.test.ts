import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createIdSequence } from '../../test/builders';
import { listPublishProblems } from '../forms';
import { QUESTION_TYPES } from '../questions';
import { createFormDefinition } from './createFormDefinition';
import { hasAnswerableQuestion } from './generatedForm';
import { parseModelOutput } from './modelOutput/parseModelOutput';
import { parseQuestionText } from './questionText/parseQuestionText';

const RUN_OPTIONS = { seed: 2027, numRuns: 500 };
const TEST_OPTIONS = { timeout: 60_000 };

// prettier-ignore
const TOKENS = [
  '\n', '\n', '\n', ' ', '  ', '\t', '1. ', '2. ', 'a) ', '- ', '* ', '# ', '> ', '☐ ', '○', '____',
  '?', ':', '*', '(', ')', ' / ', ', ', '.', '|', 'Name', 'Yes', 'No', 'Other', ' with ', '1 2 3',
  '{', '}', '[', ']', '"', '\\', '"label":', '<think>', '</think>', '姓名', 'I agree to all of this',
];

const tokenText = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 60, size: 'max' });
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), tokenText, tokenText);
const anyField = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.integer({ min: -5, max: 300 }),
  tokenText,
);
const FIELD_NAMES = [
  'required',
  'help',
  'sectionTitle',
  'ratingMax',
  'min',
  'max',
  'minLength',
  'maxLength',
  'pattern',
  'body',
];
const modelQuestion = fc.record({
  ...Object.fromEntries(FIELD_NAMES.map((name) => [name, anyField])),
  type: fc.constantFrom(...QUESTION_TYPES, 'unknown'),
  label: fc.oneof(tokenText, fc.string({ minLength: 290, maxLength: 310 })),
  options: fc.oneof(anyField, fc.array(anyField)),
});

function assertProperty(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), RUN_OPTIONS);
}

function listProblems(form) {
  return listPublishProblems(createFormDefinition(form, createIdSequence()));
}

describe('parseModelOutput', TEST_OPTIONS, () => {
  test('does not throw on any string', () => {
    assertProperty(anyText, (text) => {
      expect(() => parseModelOutput(text, 40)).not.toThrow();
    });
  });

  test('returns only drafts that can be published', () => {
    assertProperty(fc.array(modelQuestion, { minLength: 1, maxLength: 3 }), (questions) => {
      const form = parseModelOutput(JSON.stringify(questions), 40);
      fc.pre(form !== undefined);

      expect(listProblems(form)).toEqual([]);
    });
  });
});

describe('parseQuestionText', TEST_OPTIONS, () => {
  test('does not throw on any string', () => {
    assertProperty(anyText, (text) => {
      expect(() => parseQuestionText(text)).not.toThrow();
    });
  });

  test('returns only drafts that can be published', () => {
    assertProperty(anyText, (text) => {
      const form = parseQuestionText(text);
      fc.pre(hasAnswerableQuestion(form));

      expect(listProblems(form)).toEqual([]);
    });
  });

  test('keeps or reports a word at any position', () => {
    assertProperty(fc.tuple(tokenText, tokenText), ([before, after]) => {
      expect(JSON.stringify(parseQuestionText(`${before}Zebra${after}`))).toContain('Zebra');
    });
  });

  test.each([
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['a BOM', (text) => `\uFEFF${text}`],
    ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['blank lines', (text) => `\n${text.replaceAll('\n', '\n \n')}\n`],
  ])('returns the same result with %s', (_description, transformText) => {
    assertProperty(tokenText, (text) => {
      expect(parseQuestionText(transformText(text))).toEqual(parseQuestionText(text));
    });
  });
});
