import { z } from 'zod';
import { QUESTION_TYPES } from '../questions';

const generatedQuestionSchema = z.object({
  type: z.enum(QUESTION_TYPES),
  label: z.string(),
  required: z.boolean(),
  help: z.string().optional(),
  sectionTitle: z.string().optional(),
  options: z.array(z.string()).optional(),
  ratingMax: z.number().optional(),
  minLabel: z.string().optional(),
  maxLabel: z.string().optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  minLength: z.number().optional(),
  maxLength: z.number().optional(),
  pattern: z.string().optional(),
  body: z.string().optional(),
});
export type GeneratedQuestion = z.infer<typeof generatedQuestionSchema>;

/** A draft without ids, from a model or from pasted text. */
export const generatedFormSchema = z.object({
  title: z.string().optional(),
  questions: z.array(generatedQuestionSchema),
});
export type GeneratedForm = z.infer<typeof generatedFormSchema>;

export function hasAnswerableQuestion({ questions }: GeneratedForm): boolean {
  return questions.some((question) => question.type !== 'statement');
}
