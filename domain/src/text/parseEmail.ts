import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Returns the trimmed address if it matches the HTML standard's pattern and its domain has a dot. */
export function parseEmail(text: string): string | undefined {
  const address = text.trim();
  if (address.length > MAX_EMAIL_LENGTH || !z.regexes.html5Email.test(address)) {
    return undefined;
  }
  const domain = address.slice(address.indexOf('@') + 1);
  return domain.includes('.') ? address : undefined;
}
