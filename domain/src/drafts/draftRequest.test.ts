import { expect, test } from 'vitest';
import { draftRequestSchema } from './draftRequest';
import { getShortenedQuestionCount } from './limitQuestions';

test.each([
  ['9 characters and spaces', `  ${'a'.repeat(9)}  `, false],
  ['10 characters', 'a'.repeat(10), true],
  ['2,000 emoji', '😀'.repeat(2_000), true],
  ['2,001 characters', 'a'.repeat(2_001), false],
])('draftRequestSchema checks a prompt of %s', (_description, prompt, isValid) => {
  expect(draftRequestSchema.safeParse({ prompt, maxQuestionCount: 40 }).success).toBe(isValid);
});

test.each([
  [10, 5],
  [7, 3],
  [1, 1],
])('Shorten of %i questions requests %i', (questionCount, expected) => {
  expect(getShortenedQuestionCount(questionCount)).toBe(expected);
});
