import { z } from 'zod';
import type { QuestionRules } from './questionRules';
import {
  multiChoiceRules,
  multiChoiceSchema,
  singleChoiceRules,
  singleChoiceSchema,
} from './types/choice';
import { consentRules, consentSchema } from './types/consent';
import { dateRules, dateSchema } from './types/date';
import { emailRules, emailSchema } from './types/email';
import { numberRules, numberSchema } from './types/number';
import { phoneRules, phoneSchema } from './types/phone';
import { photoRules, photoSchema } from './types/photo';
import { npsRules, npsSchema, ratingRules, ratingSchema } from './types/scale';
import { signatureRules, signatureSchema } from './types/signature';
import { statementRules, statementSchema } from './types/statement';
import { longTextRules, longTextSchema, shortTextRules, shortTextSchema } from './types/text';
import { yesNoRules, yesNoSchema } from './types/yesNo';

export const questionSchema = z.discriminatedUnion('type', [
  shortTextSchema,
  longTextSchema,
  emailSchema,
  phoneSchema,
  numberSchema,
  dateSchema,
  yesNoSchema,
  singleChoiceSchema,
  multiChoiceSchema,
  ratingSchema,
  npsSchema,
  signatureSchema,
  consentSchema,
  photoSchema,
  statementSchema,
]);

export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];
export type QuestionByType = { [TQuestion in Question as TQuestion['type']]: TQuestion };

export const QUESTION_TYPES: QuestionType[] = questionSchema.options.map(
  (schema) => schema.shape.type.value,
);

const RULES_BY_TYPE: { [TType in QuestionType]: QuestionRules<QuestionByType[TType]> } = {
  short_text: shortTextRules,
  long_text: longTextRules,
  email: emailRules,
  phone: phoneRules,
  number: numberRules,
  date: dateRules,
  yes_no: yesNoRules,
  single_choice: singleChoiceRules,
  multi_choice: multiChoiceRules,
  rating: ratingRules,
  nps: npsRules,
  signature: signatureRules,
  consent: consentRules,
  photo: photoRules,
  statement: statementRules,
};

export function getQuestionRules<TType extends QuestionType>(
  type: TType,
): QuestionRules<QuestionByType[TType]> {
  return RULES_BY_TYPE[type];
}
