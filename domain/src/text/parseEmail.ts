import { z } from 'zod';
import { normalizeDigits } from './normalizeDigits';

const MAX_EMAIL_LENGTH = 254;

/** Returns the trimmed address if it matches the HTML standard's pattern and its domain has a dot. */
export function parseEmail(text: string): string | undefined {
  // iOS types a curly apostrophe, and CJK keyboards type full-width characters.
  const address = normalizeDigits(text).replaceAll('’', "'").replaceAll('。', '.').trim();
  if (address.length > MAX_EMAIL_LENGTH || !z.regexes.html5Email.test(address)) {
    return undefined;
  }
  const domain = address.slice(address.indexOf('@') + 1);
  return domain.includes('.') ? address : undefined;
}
