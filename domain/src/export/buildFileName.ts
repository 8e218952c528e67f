import { deburr, trim } from 'es-toolkit';
import { truncateCodePoints } from '../text';

/** At most 200 bytes of UTF-8, which leaves 55 of a file name's 255 for the suffix and extension. */
const MAX_TITLE_LENGTH = 50;

/** Returns lower-case letters and digits of any script, joined by hyphens. It is never empty. */
export function buildSlug(text: string, maxLength: number): string {
  const slug = deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’]|\p{Variation_Selector}/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return trim(truncateCodePoints(slug, maxLength), '-') || 'untitled';
}

/**
 * Returns a name that is valid on every file system, such as `cafe-feedback-2027-03-09.csv`.
 * `title` is arbitrary text. `suffix` and `extension` are used as they are.
 */
export function buildFileName(title: string, suffix: string, extension: string): string {
  return `${buildSlug(title, MAX_TITLE_LENGTH)}-${suffix}.${extension}`;
}
