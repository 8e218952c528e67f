import { z } from 'zod';
import { countCodePoints } from '../text';

export const MAX_DRAFT_QUESTION_COUNT = 40;
/** In code points, after trimming. */
export const PROMPT_LENGTH = { min: 10, max: 2_000 } as const;

export const draftRequestSchema = z.object({
  prompt: z
    .string()
    .trim()
    .refine(
      (prompt) => countCodePoints(prompt) >= PROMPT_LENGTH.min,
      `Describe the form in at least ${PROMPT_LENGTH.min} characters.`,
    )
    .refine(
      (prompt) => countCodePoints(prompt) <= PROMPT_LENGTH.max,
      `Shorten the description to ${PROMPT_LENGTH.max.toLocaleString('en-US')} characters or fewer.`,
    ),
  maxQuestionCount: z.int().min(1).max(MAX_DRAFT_QUESTION_COUNT),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;
