import { z } from 'zod';
import { EMPTY_ANSWER } from '../answer';
import { LIMITS } from '../limits';
import { questionBaseSchema, type QuestionRules } from '../questionRules';
import { listLengthProblems } from '../textProblems';

export const statementSchema = questionBaseSchema.extend({
  type: z.literal('statement'),
  body: z.string(),
});
export type StatementQuestion = z.infer<typeof statementSchema>;

export const statementRules: QuestionRules<StatementQuestion> = {
  operandKind: 'none',
  isSearchable: false,
  createQuestion: (base) => ({ ...base, type: 'statement', required: false, body: '' }),
  parseInput: () => EMPTY_ANSWER,
  listProblems: ({ body }) => listLengthProblems('statement text', body, LIMITS.bodyLength),
};
