import { z } from 'zod';
import { isAmbiguousNumber, parseNumber } from '../../text';
import { acceptAnswer, EMPTY_ANSWER, getTrimmedText, rejectAnswer } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const numberSchema = questionBaseSchema.extend({
  type: z.literal('number'),
  min: z.number().optional(),
  max: z.number().optional(),
});
export type NumberQuestion = z.infer<typeof numberSchema>;

export const numberRules: QuestionRules<NumberQuestion> = {
  operandKind: 'number',
  isSearchable: true,
  createQuestion: (base) => ({ ...base, type: 'number' }),
  parseInput({ min = -Infinity, max = Infinity }, input, locale) {
    const text = getTrimmedText(input);
    if (text === '') {
      return EMPTY_ANSWER;
    }
    const value = parseNumber(text, locale);
    if (value === undefined) {
      return rejectAnswer({
        code: isAmbiguousNumber(text) ? 'ambiguous_number' : 'invalid_number',
      });
    }
    if (value < min) {
      return rejectAnswer({ code: 'number_too_small', min });
    }
    return value > max ? rejectAnswer({ code: 'number_too_large', max }) : acceptAnswer(value);
  },
  listProblems: ({ min = -Infinity, max = Infinity }) =>
    min > max ? ['The minimum is greater than the maximum.'] : [],
};
