import { maxBy } from 'es-toolkit';
import { findTypeHint } from './findTypeHint';
import { hasCueOrColon, isSentence } from './lineCues';
import { isHeaderText } from './removeEmailText';
import { hasBoxMarker, isPlainLine, mergeLines, type TextLine } from './textLine';

const WRAP_WIDTH = { min: 30, max: 130 };
/** Lines of a proportional font wrap at different character counts. */
const FULL_LINE_RATIO = 0.95;
/** About 20,000 characters of wrapped text, which is the longest consent text. */
const MAX_JOINED_LINE_COUNT = 300;

const FIELD_END = /(?:___|[*＊])$/;
const CLAUSE_END = /[.?!:。？！：؟)]$/;
const OPEN_END = /(?:[,/|&–、，]|\p{L}-| (?:the|an|of|and|or|your|our|my))$|\([^()]{0,200}$/u;
const CONTINUATION_START = /^(?:\p{Ll}(?!\p{Lu}|-mail)|[/|&–] )/u;
const LOWER_CASE_START = /^\p{Ll}/u;
const WORD_SUFFIX =
  /^(?:\p{Ll}{0,4}(?:tion|sion|ment|ence|ance|ity|ture)s?|\p{Ll}?(?:ing|ed|ly|ive|ous|able))\b/u;
const UNSPACED_SCRIPT_END = /[\u3001-\u30FF\u4E00-\u9FFF，]$/;

/** Joins the lines that a PDF or an email client wrapped, and markers that lost their text. */
export function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const wrapWidth = findWrapWidth(lines);
  const joinedLines: TextLine[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = joinedLines.at(-1);
    if (previous !== undefined && isContinuation(previous, line, lines[index + 1], wrapWidth)) {
      const changes = { text: joinTexts(previous.text, line.text), width: line.width };
      joinedLines[joinedLines.length - 1] = mergeLines(previous, [line], changes);
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Returns the column at which `lines` were wrapped, or `Infinity` if nothing shows wrapping. */
function findWrapWidth(lines: TextLine[]): number {
  const textLines = lines.filter(({ text }) => !text.includes('___') && !isHeaderText(text));
  const pageLines = textLines.filter((line) => line.width <= WRAP_WIDTH.max);
  const maxWidth = maxBy(pageLines, (line) => line.width)?.width ?? 0;
  const wrappedLines = lines.filter((line, index) => {
    const next = lines[index + 1];
    if (next === undefined || !canContinue(line, next) || line.width > WRAP_WIDTH.max) {
      return false;
    }
    const isOpenListItem = line.marker !== undefined && !CLAUSE_END.test(line.text);
    const isCaseless = /^\p{Lo}/u.test(next.text);
    return (
      continuesSentence(line, next) ||
      (isOpenListItem && (isCaseless || next.indent > line.indent) && isFull(line, next, maxWidth))
    );
  });
  const wrappedWidth = maxBy(wrappedLines, (line) => line.width)?.width;
  return wrappedWidth === undefined ? Infinity : Math.max(wrappedWidth, WRAP_WIDTH.min);
}

function canContinue(previous: TextLine, line: TextLine): boolean {
  return (
    isPlainLine(line) &&
    previous.headingStyle === undefined &&
    previous.sourceIndexes.length < MAX_JOINED_LINE_COUNT &&
    !FIELD_END.test(previous.text.slice(-3)) &&
    !isHeaderText(previous.text) &&
    findTypeHint(line.text) === undefined
  );
}

/** Returns true if the first word of `line` would not have fitted at the end of `previous`. */
function isFull(previous: TextLine, line: TextLine, wrapWidth: number): boolean {
  const [firstWord = ''] = line.text.split(/\s/, 1);
  return previous.width + 1 + firstWord.length > wrapWidth * FULL_LINE_RATIO;
}

function continuesSentence(previous: TextLine, line: TextLine): boolean {
  if (!isFull(previous, line, WRAP_WIDTH.min)) {
    return false;
  }
  const ending = previous.text.slice(-200);
  const isLowerCaseList = previous.marker === undefined && LOWER_CASE_START.test(previous.text);
  const startsMidSentence = CONTINUATION_START.test(line.text) && !isLowerCaseList;
  return OPEN_END.test(ending) || (startsMidSentence && !/[?:]$/.test(ending));
}

function isContinuation(
  previous: TextLine,
  line: TextLine,
  next: TextLine | undefined,
  wrapWidth: number,
): boolean {
  if (!canContinue(previous, line)) {
    return false;
  }
  if (previous.text === '' || continuesSentence(previous, line)) {
    return true;
  }
  if (!isFull(previous, line, wrapWidth) || previous.width > WRAP_WIDTH.max) {
    return false;
  }
  if (hasBoxMarker(previous) || /[☐○]/.test(previous.text.slice(-200))) {
    return line.indent > previous.indent || !hasCueOrColon(line);
  }
  if (!CLAUSE_END.test(previous.text.slice(-1))) {
    return true;
  }
  // After a complete sentence, only a list item continues, and only with another sentence.
  const isWrappedItself = next !== undefined && isPlainLine(next) && continuesSentence(line, next);
  const isClause = isSentence(line) || hasCueOrColon(line) || line.text.startsWith('(');
  return previous.marker !== undefined && (isClause || isWrappedItself);
}

/** A hyphen before a suffix was added by hyphenation. Any other belongs to a compound word. */
function joinTexts(start: string, end: string): string {
  const ending = start.slice(-2);
  if (/\p{L}-$/u.test(ending)) {
    return WORD_SUFFIX.test(end) ? start.slice(0, -1) + end : start + end;
  }
  return start === '' || UNSPACED_SCRIPT_END.test(ending) ? start + end : `${start} ${end}`;
}
