import { z } from 'zod';
import { localDateSchema } from '../../time';
import { acceptAnswer, EMPTY_ANSWER, rejectAnswer } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const dateSchema = questionBaseSchema.extend({
  type: z.literal('date'),
  minDate: localDateSchema.optional(),
  maxDate: localDateSchema.optional(),
});
export type DateQuestion = z.infer<typeof dateSchema>;

export const dateRules: QuestionRules<DateQuestion> = {
  operandKind: 'date',
  isSearchable: true,
  createQuestion: (base) => ({ ...base, type: 'date' }),
  parseInput({ minDate, maxDate }, input) {
    if (input.kind !== 'date' || input.day + input.month + input.year === '') {
      return EMPTY_ANSWER;
    }
    const date = `${input.year}-${input.month.padStart(2, '0')}-${input.day.padStart(2, '0')}`;
    if (input.year.startsWith('0') || !localDateSchema.safeParse(date).success) {
      return rejectAnswer({ code: 'invalid_date' });
    }
    if (minDate !== undefined && date < minDate) {
      return rejectAnswer({ code: 'date_too_early', minDate });
    }
    if (maxDate !== undefined && date > maxDate) {
      return rejectAnswer({ code: 'date_too_late', maxDate });
    }
    return acceptAnswer(date);
  },
  listProblems: ({ minDate, maxDate }) =>
    minDate !== undefined && maxDate !== undefined && minDate > maxDate
      ? ['The earliest date is after the latest date.']
      : [],
};
