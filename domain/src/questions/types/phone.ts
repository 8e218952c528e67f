import { z } from 'zod';
import { parsePhone } from '../../text';
import { acceptAnswer, EMPTY_ANSWER, getTrimmedText, rejectAnswer } from '../answer';
import { questionBaseSchema, type QuestionRules } from '../questionRules';

export const phoneSchema = questionBaseSchema.extend({ type: z.literal('phone') });

export const phoneRules: QuestionRules<z.infer<typeof phoneSchema>> = {
  operandKind: 'none',
  isSearchable: true,
  createQuestion: (base) => ({ ...base, type: 'phone' }),
  parseInput(_question, input) {
    const text = getTrimmedText(input);
    if (text === '') {
      return EMPTY_ANSWER;
    }
    const phone = parsePhone(text);
    return phone === undefined ? rejectAnswer({ code: 'invalid_phone' }) : acceptAnswer(phone);
  },
};
