import { z } from 'zod';
import { idSchema } from '../id';
import { languageCodeSchema } from '../languages';
import { answerValueSchema, attachmentPathSchema, type Question } from '../questions';

export const RESPONSE_STATUSES = ['complete', 'partial'] as const;
export type ResponseStatus = (typeof RESPONSE_STATUSES)[number];

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

const answerSchema = z.object({
  questionId: idSchema,
  value: answerValueSchema,
  attachmentPath: attachmentPathSchema.nullable(),
});
export type Answer = z.infer<typeof answerSchema>;

export const formResponseSchema = z.object({
  id: idSchema,
  formId: idSchema,
  versionId: idSchema,
  status: z.enum(RESPONSE_STATUSES),
  startedAt: timestampSchema,
  /** For a partial response, the time of the last activity. */
  submittedAt: timestampSchema,
  /** The device's offset at capture. Every displayed time and date uses it. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  language: languageCodeSchema,
  deviceName: z.string(),
  /** The visible question at which a partial response was abandoned. */
  dropOffQuestionId: idSchema.nullable(),
  answers: z.array(answerSchema),
});
export type FormResponse = z.infer<typeof formResponseSchema>;

export interface AnsweredQuestion {
  question: Question;
  answer: Answer;
}

/** Pairs each answer with its question, in the order of `questions`. */
export function listAnsweredQuestions(
  questions: Question[],
  answers: Answer[],
): AnsweredQuestion[] {
  const answersByQuestionId = new Map(answers.map((answer) => [answer.questionId, answer]));
  return questions.flatMap((question) => {
    const answer = answersByQuestionId.get(question.id);
    return answer === undefined ? [] : [{ question, answer }];
  });
}
