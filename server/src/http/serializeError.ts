import { DrizzleQueryError } from 'drizzle-orm';

/**
 * Returns a stack trace that is safe to log. Drizzle's wrapper lists the query's parameters and
 * PostgreSQL's `detail` property quotes row values, so both are omitted.
 */
export function serializeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return serializeError(error.cause);
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
