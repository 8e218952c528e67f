import { z } from 'zod';
import { parseEmail } from '../../text';
import { acceptAnswer, EMPTY_ANSWER, getTrimmedText, rejectAnswer } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const emailSchema = questionBaseSchema.extend({ type: z.literal('email') });

export const emailRules: QuestionRules<z.infer<typeof emailSchema>> = {
  operandKind: 'text',
  isSearchable: true,
  createQuestion: (base) => ({ ...base, type: 'email' }),
  parseInput(_question, input) {
    const text = getTrimmedText(input);
    if (text === '') {
      return EMPTY_ANSWER;
    }
    const address = parseEmail(text);
    return address === undefined ? rejectAnswer({ code: 'invalid_email' }) : acceptAnswer(address);
  },
};
