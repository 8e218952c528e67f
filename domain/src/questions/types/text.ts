import { z } from 'zod';
import { countCodePoints, isValidPattern, matchesPattern } from '../../text';
import { acceptAnswer, EMPTY_ANSWER, getTrimmedText, rejectAnswer } from '../answer';
import type { AnswerInput, AnswerResult } from '../answer';
import { LIMITS } from '../limits';
import { questionBaseSchema, type QuestionRules } from '../questionRules';
import { listLengthProblems } from '../textProblems';

export const MAX_TEXT_ANSWER_LENGTHS = { short_text: 200, long_text: 5_000 } as const;

export const shortTextSchema = questionBaseSchema.extend({
  type: z.literal('short_text'),
  minLength: z.number().optional(),
  maxLength: z.number().optional(),
  pattern: z.string().optional(),
});
export const longTextSchema = shortTextSchema.extend({ type: z.literal('long_text') });

type ShortTextQuestion = z.infer<typeof shortTextSchema>;
type LongTextQuestion = z.infer<typeof longTextSchema>;
export type TextQuestion = ShortTextQuestion | LongTextQuestion;

function parseInput(question: TextQuestion, input: AnswerInput): AnswerResult {
  const text = getTrimmedText(input);
  if (text === '') {
    return EMPTY_ANSWER;
  }
  const { minLength = 0, maxLength = MAX_TEXT_ANSWER_LENGTHS[question.type], pattern } = question;
  const length = countCodePoints(text);
  if (length < minLength) {
    return rejectAnswer({ code: 'text_too_short', minLength });
  }
  if (length > maxLength) {
    return rejectAnswer({ code: 'text_too_long', maxLength });
  }
  if (pattern && !matchesPattern(pattern, text)) {
    return rejectAnswer({ code: 'pattern_mismatch' });
  }
  return acceptAnswer(text);
}

function listLengthLimitProblems(question: TextQuestion): string[] {
  const typeLimit = MAX_TEXT_ANSWER_LENGTHS[question.type];
  const { minLength = 0, maxLength = typeLimit } = question;
  if (!Number.isInteger(minLength) || minLength < 0 || minLength > typeLimit) {
    return [`Set the minimum length to a whole number from 0 to ${typeLimit}.`];
  }
  if (!Number.isInteger(maxLength) || maxLength < 1 || maxLength > typeLimit) {
    return [`Set the maximum length to a whole number from 1 to ${typeLimit}.`];
  }
  return minLength > maxLength ? ['The minimum length is greater than the maximum length.'] : [];
}

function listPatternProblems({ pattern = '' }: TextQuestion): string[] {
  const lengthProblems = listLengthProblems('pattern', pattern, LIMITS.patternLength);
  if (lengthProblems.length > 0) {
    return lengthProblems;
  }
  return pattern === '' || isValidPattern(pattern) ? [] : ['The pattern isn’t valid.'];
}

function listProblems(question: TextQuestion): string[] {
  return [...listLengthLimitProblems(question), ...listPatternProblems(question)];
}

const textRules = { operandKind: 'text', isSearchable: true, parseInput, listProblems } as const;

export const shortTextRules: QuestionRules<ShortTextQuestion> = {
  ...textRules,
  createQuestion: (base) => ({ ...base, type: 'short_text' }),
};

export const longTextRules: QuestionRules<LongTextQuestion> = {
  ...textRules,
  createQuestion: (base) => ({ ...base, type: 'long_text' }),
};
