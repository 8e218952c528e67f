import { z } from 'zod';

export const CLOUD_DRAFT_TIMEOUT_MILLISECONDS = 20_000;

/** `text` is the model's unparsed output. */
export const draftResponseSchema = z.object({ text: z.string() });
