import { z } from 'zod';

const nativeErrorSchema = z.object({ code: z.string() });

/** Returns the `code` with which a native module rejected a promise. */
export function findErrorCode(error: unknown): string | undefined {
  return nativeErrorSchema.safeParse(error).data?.code;
}
