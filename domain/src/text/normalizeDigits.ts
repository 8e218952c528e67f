const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** Direction marks and zero-width spaces, which keyboards and copied text insert. */
const INVISIBLE_CHARACTERS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Converts digits of any script, full-width punctuation and dashes to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(FULL_WIDTH_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(NON_ASCII_DIGITS, convertToAsciiDigit);
}

/** Unicode encodes each script's digits as ten consecutive code points, from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) {
    precedingDigitCount += 1;
  }
  return String(precedingDigitCount % 10);
}
