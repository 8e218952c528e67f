import { z } from 'zod';
import { acceptAnswer, EMPTY_ANSWER } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const photoSchema = questionBaseSchema.extend({ type: z.literal('photo') });

export const photoRules: QuestionRules<z.infer<typeof photoSchema>> = {
  operandKind: 'none',
  isSearchable: false,
  createQuestion: (base) => ({ ...base, type: 'photo' }),
  parseInput: (_question, input) => (input.kind === 'photo' ? acceptAnswer(true) : EMPTY_ANSWER),
  formatValue: () => '[photo]',
};
