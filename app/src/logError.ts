import { DrizzleQueryError } from 'drizzle-orm';

/** Logs a failure that the app recovers from. */
export function logError(message: string, error: unknown): void {
  // A DrizzleQueryError's message contains the statement's parameters, which include answers.
  console.warn(message, error instanceof DrizzleQueryError ? error.cause : error);
}
