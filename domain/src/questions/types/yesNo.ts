import { z } from 'zod';
import { acceptAnswer, EMPTY_ANSWER } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const yesNoSchema = questionBaseSchema.extend({ type: z.literal('yes_no') });

export const yesNoRules: QuestionRules<z.infer<typeof yesNoSchema>> = {
  operandKind: 'category',
  isSearchable: false,
  createQuestion: (base) => ({ ...base, type: 'yes_no' }),
  parseInput: (_question, input) =>
    input.kind === 'boolean' ? acceptAnswer(input.value) : EMPTY_ANSWER,
  formatValue: (value) => (value === true ? 'Yes' : 'No'),
  listCategories: () => [
    { key: 'yes', label: 'Yes' },
    { key: 'no', label: 'No' },
  ],
  listCategoryKeys: (value) => [value === true ? 'yes' : 'no'],
};
