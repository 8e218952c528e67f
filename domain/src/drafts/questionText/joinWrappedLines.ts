import { compact, maxBy, partition } from 'es-toolkit';
import { findTypeHint } from './findTypeHint';
import { hasCueOrColon, isSentence } from './lineCues';
import { isHeaderText } from './removeEmailText';
import {
  BLANK,
  hasBoxMarker,
  INDENT_TOLERANCE,
  isPlainLine,
  mergeLines,
  type TextLine,
} from './textLine';

const WRAP_WIDTH = { min: 36, max: 130 };
/** Lines of a proportional font wrap at different character counts. */
const FULL_LINE_RATIO = 0.95;
/** Suffices where the wording or a hanging indent also shows that a line continues. */
const LONG_LINE_RATIO = 0.65;
const MAX_WORD_LENGTH = 30;
const ENDING_LENGTH = 200;
/** About 20,000 characters of wrapped text, which is the longest consent text. */
const MAX_JOINED_LINE_COUNT = 300;

const INLINE_LIST = /[☐○]| \/ .{1,80} \/ |[?:] .{1,80} \/ |\bb\) |[([][^()]{1,80}[,/][^()]*[)\]]$/;
const CASELESS_START = /^\p{Lo}/u;
const LONE_WORD = /^[\p{L}\p{M}]+:?$/u;
const FIELD_END = /(?:___|[*＊])$/;
const CLAUSE_END = /[.?!:。？！：؟)]$/;
const OPEN_END =
  /(?:[,/|&–、，]|(?:\p{L}{2}|\p{Ll})-| (?:the|an|of|and|or|your|our|my))$|\([^()]{0,200}$|(?:[?:*]|\p{L}\.)\s[☐○](?:.*\s[☐○])?$/u;
const CONTINUATION_START = /^(?:\p{Ll}(?!\p{Lu}|-mail)|[/|&–] )/u;
const LOWER_CASE_START = /^\p{Ll}/u;
const UPPER_CASE_START = /^\p{Lu}/u;
const WORD_SUFFIX =
  /^(?:\p{Ll}{0,4}(?:tion|sion|ment|ence|ance|ity|ture)s?|\p{Ll}?(?:ing|ed|ly|ive|ous|able))\b/u;
const UNSPACED_SCRIPT_END = /[\u3001-\u30FF\u4E00-\u9FFF，]$/;

interface PageLayout {
  /** The width of the widest line of plain text. */
  textWidth: number;
  /** The width of the widest line that lists options. */
  listWidth: number;
}

/** Joins the lines that a PDF or an email client wrapped, and markers that lost their text. */
export function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const layout = measureLayout(lines);
  const isWrapped = isWrappedText(lines, layout);
  const joinedLines: TextLine[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = joinedLines.at(-1);
    const isContinuation =
      previous !== undefined &&
      canContinue(previous, line) &&
      (previous.text === '' ||
        (isWrapped && continuesLine(previous, line, lines[index + 1], layout)));
    if (isContinuation) {
      const changes = { text: joinTexts(previous.text, line.text), width: line.width };
      joinedLines[joinedLines.length - 1] = mergeLines(previous, [line], changes);
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function measureLayout(lines: TextLine[]): PageLayout {
  const [listLines, otherLines] = partition(lines, hasInlineList);
  const textLines = otherLines.filter(
    ({ text, width }) => width <= WRAP_WIDTH.max && !text.includes(BLANK) && !isHeaderText(text),
  );
  const textWidth = Math.max(getMaxWidth(textLines), WRAP_WIDTH.min);
  return { textWidth, listWidth: Math.max(getMaxWidth(listLines), textWidth) };
}

function getMaxWidth(lines: TextLine[]): number {
  return maxBy(lines, (line) => line.width)?.width ?? 0;
}

function getEnding({ text }: TextLine): string {
  return text.slice(-ENDING_LENGTH);
}

function hasInlineList(line: TextLine): boolean {
  return INLINE_LIST.test(getEnding(line));
}

function canContinue(previous: TextLine, line: TextLine): boolean {
  return (
    isPlainLine(line) &&
    previous.headingStyle === undefined &&
    previous.width <= WRAP_WIDTH.max &&
    previous.sourceIndexes.length < MAX_JOINED_LINE_COUNT &&
    !FIELD_END.test(getEnding(previous)) &&
    !isHeaderText(previous.text) &&
    !startsOptionRow(previous, line) &&
    findTypeHint(line.text) === undefined
  );
}

function startsOptionRow(previous: TextLine, line: TextLine): boolean {
  const isAfterBareLabel = /^[^/(?:]+$/.test(getEnding(previous));
  return isAfterBareLabel && line.text.includes(' / ') && !/[?:*]/.test(line.text);
}

/** Returns the fraction of the page that `previous` would fill with the first word of `line`. */
function getFillRatio(previous: TextLine, line: TextLine, layout: PageLayout): number {
  const [firstWord = ''] = line.text.split(/\s/, 1);
  // Without spaces between words, a line can wrap after any character.
  const wordLength = Math.min(firstWord.length, MAX_WORD_LENGTH);
  const pageWidth = hasInlineList(previous) ? layout.listWidth : layout.textWidth;
  return (previous.width + 1 + wordLength) / pageWidth;
}

/** Some line is always the widest, so one full line before a lone word is not enough evidence. */
function isWrappedText(lines: TextLine[], layout: PageLayout): boolean {
  const wraps = lines.flatMap((line, index) => {
    const next = lines[index + 1];
    return next !== undefined && showsWrapping(line, next, layout) ? [{ line, next }] : [];
  });
  return (
    wraps.length > 1 ||
    wraps.some(({ line, next }) => OPEN_END.test(getEnding(line)) || !LONE_WORD.test(next.text))
  );
}

function showsWrapping(line: TextLine, next: TextLine | undefined, layout: PageLayout): boolean {
  if (next === undefined || !canContinue(line, next)) {
    return false;
  }
  const isOpenListItem = line.marker !== undefined && !CLAUSE_END.test(getEnding(line));
  const looksLikeRemainder = CASELESS_START.test(next.text) || next.indent > line.indent;
  const isFull = getFillRatio(line, next, layout) > FULL_LINE_RATIO;
  return continuesSentence(line, next, layout) || (isOpenListItem && looksLikeRemainder && isFull);
}

function continuesSentence(previous: TextLine, line: TextLine, layout: PageLayout): boolean {
  const ending = getEnding(previous);
  const isLoneWord = LONE_WORD.test(line.text);
  const minRatio = hasInlineList(previous) || isLoneWord ? FULL_LINE_RATIO : LONG_LINE_RATIO;
  const isLowerCaseList = previous.marker === undefined && LOWER_CASE_START.test(previous.text);
  const startsMidSentence =
    CONTINUATION_START.test(line.text) && !isLowerCaseList && !/[?:]$/.test(ending);
  const fillRatio = getFillRatio(previous, line, layout);
  return (
    (OPEN_END.test(ending) && fillRatio * layout.listWidth > WRAP_WIDTH.min) ||
    (startsMidSentence && fillRatio > minRatio)
  );
}

function continuesLine(
  previous: TextLine,
  line: TextLine,
  next: TextLine | undefined,
  layout: PageLayout,
): boolean {
  if (continuesSentence(previous, line, layout)) {
    return true;
  }
  if (isIndentedOption(previous, line, next)) {
    return false;
  }
  const isHanging = previous.marker !== undefined && line.indent > previous.indent;
  if (getFillRatio(previous, line, layout) <= (isHanging ? LONG_LINE_RATIO : FULL_LINE_RATIO)) {
    return false;
  }
  if (hasBoxMarker(previous) || hasInlineList(previous)) {
    const startsWrappedLabel =
      UPPER_CASE_START.test(line.text) && !hasInlineList(line) && showsWrapping(line, next, layout);
    return isHanging || !(hasCueOrColon(line) || line.text.includes(':') || startsWrappedLabel);
  }
  if (!CLAUSE_END.test(getEnding(previous))) {
    return true;
  }
  // After a complete sentence, only a list item continues, and only with another sentence.
  const isClause = isSentence(line) || hasCueOrColon(line) || line.text.startsWith('(');
  return previous.marker !== undefined && (isClause || showsWrapping(line, next, layout));
}

/** Adjacent indented lines that each start with a capital are a list, however long they are. */
function isIndentedOption(previous: TextLine, line: TextLine, next: TextLine | undefined): boolean {
  const items = compact([previous, line, next]).filter(
    (item) => isPlainLine(item) && item.indent === line.indent && UPPER_CASE_START.test(item.text),
  );
  const endsQuestion =
    !isPlainLine(previous) &&
    !CLAUSE_END.test(getEnding(previous)) &&
    (isSentence(line) || hasCueOrColon(line));
  return (
    line.indent > INDENT_TOLERANCE && items.includes(line) && items.length > 1 && !endsQuestion
  );
}

/** A hyphen before a suffix was added by hyphenation. Any other belongs to a compound word. */
function joinTexts(start: string, end: string): string {
  const ending = start.slice(-2);
  if (/\p{L}-$/u.test(ending)) {
    return WORD_SUFFIX.test(end) ? start.slice(0, -1) + end : start + end;
  }
  return start === '' || UNSPACED_SCRIPT_END.test(ending) ? start + end : `${start} ${end}`;
}
