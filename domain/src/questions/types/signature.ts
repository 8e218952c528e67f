import { z } from 'zod';
import { acceptAnswer, EMPTY_ANSWER } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const signatureSchema = questionBaseSchema.extend({ type: z.literal('signature') });

export const signatureRules: QuestionRules<z.infer<typeof signatureSchema>> = {
  operandKind: 'none',
  isSearchable: false,
  createQuestion: (base) => ({ ...base, type: 'signature' }),
  parseInput: (_question, input) =>
    input.kind === 'signature' && input.strokes.length > 0 ? acceptAnswer(true) : EMPTY_ANSWER,
  formatValue: () => '[signature]',
};
