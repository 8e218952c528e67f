/** The average advance of a letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIOS = { serif: 0.61, medium: 0.53 };

/** Latin, Greek and Cyrillic words, with their closing punctuation. */
const WORD = /[A-Za-z\u00C0-\u024F\u0370-\u0481]+[.,:;!?]?/g;

/** Text can shrink by this estimate, so that a long word is not split across lines. */
export function estimateLongestWordWidth(
  text: string,
  face: keyof typeof LETTER_WIDTH_RATIOS,
  fontSize: number,
): number {
  const wordLengths = text.match(WORD)?.map((word) => word.length) ?? [1];
  return Math.max(...wordLengths) * fontSize * LETTER_WIDTH_RATIOS[face];
}
