import { RE2JS, RE2JSException } from 're2js';

/** Matches the whole of `text`. RE2 runs in linear time, so no pattern can freeze the kiosk. */
export function matchesPattern(pattern: string, text: string): boolean {
  return RE2JS.matches(pattern, text);
}

export function isValidPattern(pattern: string): boolean {
  try {
    RE2JS.compile(pattern);
    return true;
  } catch (error) {
    if (error instanceof RE2JSException) {
      return false;
    }
    throw error;
  }
}
