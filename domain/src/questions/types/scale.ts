import { range } from 'es-toolkit';
import { z } from 'zod';
import { acceptAnswer, EMPTY_ANSWER, rejectAnswer } from '../answer';
import type { AnswerInput, AnswerResult, AnswerValue } from '../answer';
import { LIMITS } from '../limits';
import { questionBaseSchema, type Category, type QuestionRules } from '../questionRules';
import { listLengthProblems } from '../textProblems';

export const DEFAULT_RATING_MAX = 5;
const NPS_MAX = 10;

const scaleSchema = questionBaseSchema.extend({
  minLabel: z.string().optional(),
  maxLabel: z.string().optional(),
});
export const ratingSchema = scaleSchema.extend({
  type: z.literal('rating'),
  ratingMax: z.int().min(LIMITS.minRatingScale).max(LIMITS.maxRatingScale),
});
export const npsSchema = scaleSchema.extend({ type: z.literal('nps') });

type RatingQuestion = z.infer<typeof ratingSchema>;
type NpsQuestion = z.infer<typeof npsSchema>;
export type ScaleQuestion = RatingQuestion | NpsQuestion;

export function listScaleValues(question: ScaleQuestion): number[] {
  return question.type === 'nps' ? range(0, NPS_MAX + 1) : range(1, question.ratingMax + 1);
}

function parseInput(question: ScaleQuestion, input: AnswerInput): AnswerResult {
  if (input.kind !== 'scale') {
    return EMPTY_ANSWER;
  }
  return listScaleValues(question).includes(input.value)
    ? acceptAnswer(input.value)
    : rejectAnswer({ code: 'invalid_selection' });
}

function listCategories(question: ScaleQuestion): Category[] {
  return listScaleValues(question).map((value) => ({ key: String(value), label: String(value) }));
}

function listCategoryKeys(value: AnswerValue): string[] {
  return [String(value)];
}

function listProblems({ minLabel, maxLabel }: ScaleQuestion): string[] {
  return [
    ...listLengthProblems('low label', minLabel, LIMITS.scaleLabelLength),
    ...listLengthProblems('high label', maxLabel, LIMITS.scaleLabelLength),
  ];
}

const scaleRules = {
  operandKind: 'number',
  isSearchable: false,
  parseInput,
  listCategories,
  listCategoryKeys,
  listProblems,
} as const;

export const ratingRules: QuestionRules<RatingQuestion> = {
  ...scaleRules,
  createQuestion: (base) => ({ ...base, type: 'rating', ratingMax: DEFAULT_RATING_MAX }),
};

export const npsRules: QuestionRules<NpsQuestion> = {
  ...scaleRules,
  createQuestion: (base) => ({ ...base, type: 'nps' }),
};
