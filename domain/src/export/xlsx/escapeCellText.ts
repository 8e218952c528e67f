import { escape } from 'es-toolkit';

/**
 * Characters that XML forbids or normalizes, and the underscore of text that reads as an escape.
 * With the `u` flag, `\p{Cs}` matches only unpaired surrogates.
 */
const CHARACTERS_TO_ENCODE = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{1,4}_)/gu;

/** Returns XML text in which SpreadsheetML's `_xHHHH_` escapes preserve every character. */
export function escapeCellText(text: string): string {
  return escape(text).replace(CHARACTERS_TO_ENCODE, (character) => {
    const hexadecimal = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${hexadecimal.padStart(4, '0')}_`;
  });
}
