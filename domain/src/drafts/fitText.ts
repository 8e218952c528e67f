import { countCodePoints, truncateCodePoints } from '../text';

/** Returns `text` on one line of at most `maxLength` code points. An ellipsis marks a truncation. */
export function fitText(text: string, maxLength: number): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (countCodePoints(line) <= maxLength) {
    return line;
  }
  return `${truncateCodePoints(line, maxLength - 1).trimEnd()}…`;
}

export function fitOptionalText(text: string | undefined, maxLength: number): string | undefined {
  return fitText(text ?? '', maxLength) || undefined;
}
