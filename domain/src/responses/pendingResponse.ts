import { z } from 'zod';
import type { LanguageCode } from '../languages';
import { answerInputSchema, type AnswerInputs } from '../questions';
import type { Timestamp } from '../time';

export const RESPONSE_SOURCES = ['kiosk', 'staff'] as const;
export type ResponseSource = (typeof RESPONSE_SOURCES)[number];

export const answerInputsSchema = z.record(z.string(), answerInputSchema.optional());

/** A response in progress. The response that it becomes has the same `id`. */
export interface PendingResponse {
  id: string;
  formId: string;
  versionId: string;
  source: ResponseSource;
  language: LanguageCode;
  /** The BCP 47 tag with which `inputs` are parsed. */
  locale: string;
  startedAt: Timestamp;
  lastActivityAt: Timestamp;
  utcOffsetMinutes: number;
  currentQuestionId: string | null;
  inputs: AnswerInputs;
}

export function listPhotoPaths(inputs: AnswerInputs): string[] {
  return Object.values(inputs).flatMap((input) =>
    input?.kind === 'photo' ? [input.attachmentPath] : [],
  );
}
