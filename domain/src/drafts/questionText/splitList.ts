import { compact, escapeRegExp, maxBy } from 'es-toolkit';
import { normalizeDigits } from '../../text';

const OPENING_BRACKETS = '([（';
const CLOSING_BRACKETS = ')]）';
/** A marker follows a space or, since CJK text has no spaces, a CJK character. */
const MARKER_START = '(?<![^\\s\\u3001-\\u9FFF：？])';
const FIRST_ORDINAL = new RegExp(
  `${MARKER_START}([(（]?)([aAаＡ1１①])([.)](?=\\s)|(?<=A)\\.(?![a-zA-Z])|[．、）]|(?<=①))`,
);

/** In descending order of how certainly each one separates options. */
const STRONG_SEPARATORS = [/\s?\|\s?/, /\s[/•·・]\s|／/, /\t/, /[;；]\s?/];
/** These also occur inside options, so the one that yields the most items is the separator. */
const WEAK_SEPARATORS = [/,\s(?!(?:please )?specify)(?:or )?|[，、،]/, /\//];

/** Splits `text` at each match of `separator` that is not in brackets. Parts are trimmed. */
export function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let depth = 0;
  let startIndex = 0;
  const tokenPattern = new RegExp(`[()[\\]（）]|${separator.source}`, `g${separator.flags}`);
  for (const { 0: token, index } of text.matchAll(tokenPattern)) {
    if (OPENING_BRACKETS.includes(token)) {
      depth += 1;
    } else if (CLOSING_BRACKETS.includes(token)) {
      depth = Math.max(0, depth - 1);
    } else if (depth === 0) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + token.length;
    }
  }
  return compact([...parts, text.slice(startIndex)].map((part) => part.trim()));
}

/** Splits at the strongest separator in `text`. Returns no items if it has none. */
export function splitOptionList(text: string): string[] {
  const [strongSplit] = listSplits(text, STRONG_SEPARATORS);
  return strongSplit ?? maxBy(listSplits(text, WEAK_SEPARATORS), (items) => items.length) ?? [];
}

function listSplits(text: string, separators: RegExp[]): string[][] {
  return separators
    .filter((separator) => separator.test(text))
    .map((separator) => splitOutsideBrackets(text, separator))
    .filter((items) => items.length > 1);
}

/** Splits `Size a) S b) M` into `['Size', 'S', 'M']`. Returns `[text]` for fewer than two items. */
export function splitAtOrdinals(text: string): string[] {
  const first = FIRST_ORDINAL.exec(text);
  if (first === null) {
    return [text];
  }
  const [, opening = '', firstOrdinal = '', closing = ''] = first;
  const markerPattern = new RegExp(
    `${MARKER_START}${escapeRegExp(opening)}(\\d{1,3}(?!\\.\\d)|[a-zA-Zа-яＡ-Ｚ１-９①-⑳])${escapeRegExp(closing)}`,
    'g',
  );
  const parts: string[] = [];
  let startIndex = 0;
  for (const { 0: marker, 1: ordinal = '', index } of text.matchAll(markerPattern)) {
    if (normalizeDigits(ordinal) === getOrdinalAt(normalizeDigits(firstOrdinal), parts.length)) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + marker.length;
    }
  }
  parts.push(text.slice(startIndex));
  return parts.length > 2 ? parts.map((part) => part.trim().replace(/[,;]$/, '')) : [text];
}

function getOrdinalAt(firstOrdinal: string, offset: number): string {
  return firstOrdinal === '1'
    ? String(offset + 1)
    : String.fromCharCode(firstOrdinal.charCodeAt(0) + offset);
}

/** Splits `Size (S / M (tall))` into `Size` and `S / M (tall)`. */
export function splitTrailingBrackets(text: string): [before: string, inside: string] | undefined {
  let depth = 0;
  for (let index = text.length - 1; index >= 0; index -= 1) {
    const character = text.charAt(index);
    if (CLOSING_BRACKETS.includes(character)) {
      depth += 1;
    } else if (depth === 0) {
      return undefined;
    } else if (OPENING_BRACKETS.includes(character)) {
      depth -= 1;
    }
    if (depth === 0) {
      return [text.slice(0, index).trim(), text.slice(index + 1, -1)];
    }
  }
  return undefined;
}
