import { z } from 'zod';

/** The body of every error response. `message` is for developers and is never shown to users. */
export const apiErrorSchema = z.object({
  error: z.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'payment_conflict',
    'rate_limited',
    'mail_unavailable',
    'database_unavailable',
    'model_not_configured',
    'model_busy',
    'model_refused',
    'model_invalid_output',
    'model_context_overflow',
    'model_failed',
    'internal_error',
  ]),
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
export type ApiErrorCode = ApiErrorBody['error'];
