import { GAP, RADIO } from './textLine';

/** A capital `O` before a lower-case word is the Portuguese article. */
const TYPED_BULLET = /^(?:[o0x_] |O (?!\p{Ll}))(?=[^?]+$)/u;
const BARE_LETTER = /^[a-z]\s/;

/**
 * Rewrites the markers of `O Tea`, `O Coffee` and of `a Tea`, `b Coffee` to their usual spelling.
 * Such a character can also be a word, so only an adjacent item shows that it is a marker.
 */
export function punctuateMarkers(texts: string[]): string[] {
  return texts.map((text, index) => {
    const previous = texts[index - 1] ?? '';
    const next = texts[index + 1] ?? '';
    const [bullet] = TYPED_BULLET.exec(text) ?? [];
    if (bullet !== undefined && (previous.startsWith(bullet) || next.startsWith(bullet))) {
      return (bullet === 'o ' ? `o${GAP}` : RADIO) + text.slice(bullet.length);
    }
    const isLettered = areConsecutiveLetters(previous, text) || areConsecutiveLetters(text, next);
    return isLettered ? `${text.charAt(0)})${text.slice(1)}` : text;
  });
}

function areConsecutiveLetters(text: string, nextText: string): boolean {
  return (
    BARE_LETTER.test(text) &&
    BARE_LETTER.test(nextText) &&
    nextText.charCodeAt(0) === text.charCodeAt(0) + 1
  );
}
