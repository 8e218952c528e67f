/** Latin, Greek and Cyrillic accents, and Arabic vowel signs. Other scripts' marks are letters. */
const OPTIONAL_MARKS = /[\u0300-\u036F\u064B-\u0655]/g;

/** Characters that have no Unicode decomposition, with what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents and repeated whitespace. Apply it to both the text and the query. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
