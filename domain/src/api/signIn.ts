import { z } from 'zod';
import { parseEmail } from '../text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Normalizes an address, so that case and surrounding spaces never create a second account. */
export const accountEmailSchema = z
  .string()
  .transform(parseEmail)
  .pipe(z.string('Enter an email address like name@example.com.').toLowerCase());

export const signInCodeRequestSchema = z.object({ email: accountEmailSchema });

export const sessionRequestSchema = z.object({
  email: accountEmailSchema,
  code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
