import { z } from 'zod';
import type { LocalDate } from '../time';

/** Width divided by height of the signature pad and of the stored PNG. */
export const SIGNATURE_ASPECT_RATIO = 2;

/** Points as `[x, y]`, each a fraction from 0 to 1 of the pad's width and height. */
const strokeSchema = z.array(z.tuple([z.number(), z.number()]));
export type Stroke = z.infer<typeof strokeSchema>;

/** Relative to the data directory, whose absolute path can change between launches. */
export const attachmentPathSchema = z.string().regex(/^attachments\/[\w-]{1,160}\.(png|jpg)$/);

const selectionSchema = z.object({
  optionIds: z.array(z.string()),
  otherText: z.string().optional(),
});

/** The state of an input control, exactly as the respondent left it. It may be invalid. */
export const answerInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('date'), day: z.string(), month: z.string(), year: z.string() }),
  z.object({ kind: z.literal('boolean'), value: z.boolean() }),
  selectionSchema.extend({ kind: z.literal('choice') }),
  z.object({ kind: z.literal('scale'), value: z.number() }),
  z.object({ kind: z.literal('signature'), strokes: z.array(strokeSchema) }),
  z.object({ kind: z.literal('consent'), isAgreed: z.boolean(), strokes: z.array(strokeSchema) }),
  z.object({ kind: z.literal('photo'), attachmentPath: attachmentPathSchema }),
  // The respondent tried to take a photo, but the camera is missing, denied or failing.
  z.object({ kind: z.literal('camera_unavailable') }),
]);
export type AnswerInput = z.infer<typeof answerInputSchema>;

/** Keyed by question id. An untouched question has no entry. */
export type AnswerInputs = Record<string, AnswerInput | undefined>;

/** A validated answer. Signatures, consents and photos store `true`; the file is an attachment. */
export const answerValueSchema = z.union([z.string(), z.number(), z.boolean(), selectionSchema]);
export type AnswerValue = z.infer<typeof answerValueSchema>;

export type AnswerError =
  | { code: 'required' }
  | { code: 'text_too_short'; minLength: number }
  | { code: 'text_too_long'; maxLength: number }
  | { code: 'pattern_mismatch' }
  | { code: 'invalid_email' }
  | { code: 'invalid_phone' }
  | { code: 'invalid_number' }
  | { code: 'ambiguous_number' }
  | { code: 'number_too_small'; min: number }
  | { code: 'number_too_large'; max: number }
  | { code: 'invalid_date' }
  | { code: 'date_too_early'; minDate: LocalDate }
  | { code: 'date_too_late'; maxDate: LocalDate }
  | { code: 'invalid_selection' }
  | { code: 'other_text_required' }
  | { code: 'agreement_required' }
  | { code: 'signature_required' };

export type AnswerResult =
  | { status: 'valid'; value: AnswerValue }
  | { status: 'empty' }
  | { status: 'invalid'; error: AnswerError };

export const EMPTY_ANSWER: AnswerResult = { status: 'empty' };

export function acceptAnswer(value: AnswerValue): AnswerResult {
  return { status: 'valid', value };
}

export function rejectAnswer(error: AnswerError): AnswerResult {
  return { status: 'invalid', error };
}

export function getTrimmedText(input: AnswerInput): string {
  return input.kind === 'text' ? input.text.trim() : '';
}
