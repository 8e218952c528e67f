import { z } from 'zod';
import { acceptAnswer, EMPTY_ANSWER, rejectAnswer } from '../answer';
import { LIMITS } from '../limits';
import { questionBaseSchema, type QuestionRules } from '../questionRules';
import { listRequiredTextProblems } from '../textProblems';

export const consentSchema = questionBaseSchema.extend({
  type: z.literal('consent'),
  body: z.string(),
  requiresSignature: z.boolean().optional(),
});
export type ConsentQuestion = z.infer<typeof consentSchema>;

export const consentRules: QuestionRules<ConsentQuestion> = {
  operandKind: 'none',
  isSearchable: false,
  createQuestion: (base) => ({ ...base, type: 'consent', body: '' }),
  parseInput(question, input) {
    if (input.kind !== 'consent') {
      return EMPTY_ANSWER;
    }
    const isSigned = input.strokes.length > 0;
    if (!input.isAgreed) {
      return isSigned ? rejectAnswer({ code: 'agreement_required' }) : EMPTY_ANSWER;
    }
    return question.requiresSignature && !isSigned
      ? rejectAnswer({ code: 'signature_required' })
      : acceptAnswer(true);
  },
  formatValue: (_value, question) => (question.requiresSignature ? 'Agreed [signature]' : 'Agreed'),
  listProblems: ({ body }) => listRequiredTextProblems('consent text', body, LIMITS.bodyLength),
};
