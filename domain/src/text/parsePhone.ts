import { normalizeDigits } from './normalizeDigits';

/** The hyphen key of a Japanese keyboard types `ー`. */
const SEPARATORS = /[\s().ー-]+/g;
const PHONE_DIGITS = /^\+?\d{7,15}$/;

/** Returns 7 to 15 digits with an optional leading `+`. Each run of separators becomes a space. */
export function parsePhone(text: string): string | undefined {
  const phone = normalizeDigits(text).replace(SEPARATORS, ' ').trim().replace(/^\+ /, '+');
  return PHONE_DIGITS.test(phone.replaceAll(' ', '')) ? phone : undefined;
}
