import { trim } from 'es-toolkit';
import { findTypeHint } from './findTypeHint';
import { normalizeGlyphs } from './normalizeGlyphs';
import { punctuateMarkers } from './punctuateMarkers';
import { readListMarker, type LastOrdinals } from './readListMarker';
import type { TextLine } from './textLine';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters, the BOM, soft hyphens, zero-width spaces and direction marks. */
const INVISIBLE_CHARACTER = /(?!\t)[\p{Cc}\uFEFF\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/gu;
const SPACE_SEPARATOR = /\p{Zs}/gu;
const LIGATURE = /[\uFB00-\uFB06]/g;
/** `>5 years` and `> 65` are options, and `> 1. Name` is quoted. */
const QUOTE_PREFIX = /^ {0,3}>(?: ?>)* ?/;
const COMPARISON = /^ *> ?[=$£€]?\d+(?![\d.)\t])/;
const MARKDOWN_HEADING = /^#{1,6}(?=\s(?!of\b))/;
const DECORATED_HEADING = /^(?:[-=~—─]{2}.*[-=~—─]{2}|\*{3} .*\*{3}|【.*】)$/;
const DECORATION_CHARACTERS = [...'#-=~—─*【】 \t'];
const TAB_SPACES = '    ';

/** Returns the non-blank lines of `text`, with ordinary spaces and no invisible characters. */
export function splitSourceLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.replace(INVISIBLE_CHARACTER, '').replace(SPACE_SEPARATOR, ' ').trimEnd())
    .filter((line) => /[^\s>]/.test(line));
}

export function readLines(sourceLines: string[]): TextLine[] {
  const hasQuotes = sourceLines.some((line) => QUOTE_PREFIX.test(line) && !COMPARISON.test(line));
  const lines = sourceLines.map((line) => (hasQuotes ? line.replace(QUOTE_PREFIX, '') : line));
  const texts = punctuateMarkers(
    lines.map((line) => normalizeGlyphs(expandLigatures(line.trimStart()))),
  );
  const lastOrdinals: LastOrdinals = new Map();

  return lines.map((line, sourceIndex) => {
    const content = line.trimStart();
    const indent = line.slice(0, -content.length).replaceAll('\t', TAB_SPACES).length;
    const { text, headingStyle } = readHeading(texts[sourceIndex] ?? '');
    const { marker, length: markerLength } = readListMarker(text, lastOrdinals) ?? {};
    if (marker !== undefined) {
      lastOrdinals.set(marker.style, marker.ordinal);
    }
    return {
      sourceIndexes: [sourceIndex],
      text: text.slice(markerLength),
      indent,
      width: indent + content.length,
      isQuoted: line !== sourceLines[sourceIndex],
      marker,
      headingStyle,
      options: [],
    };
  });
}

function expandLigatures(text: string): string {
  return text.replace(LIGATURE, (ligature) => ligature.normalize('NFKC'));
}

function readHeading(text: string): Pick<TextLine, 'text' | 'headingStyle'> {
  const [hashes] = MARKDOWN_HEADING.exec(text) ?? [];
  if (hashes !== undefined) {
    return { text: text.slice(hashes.length + 1).replace(/\s#{1,6}$/, ''), headingStyle: hashes };
  }
  if (DECORATED_HEADING.test(text) && /\p{L}/u.test(text) && findTypeHint(text) === undefined) {
    return { text: trim(text, DECORATION_CHARACTERS), headingStyle: text.charAt(0) };
  }
  return { text };
}
