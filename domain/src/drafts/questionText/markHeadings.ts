import { minBy } from 'es-toolkit';
import { isCommonOption, isFieldName } from './englishVocabulary';
import { hasQuestionCue } from './lineCues';
import { getShare, isPlainLine, type TextLine } from './textLine';

const RULE = /^[-=~*─━═—:+\s]{3,}$/;
const UNDERLINE = /^(?:-+|=+|~+)$/;
const UNDERLINE_WIDTH_TOLERANCE = 3;
const SECTION_NUMBER =
  /^(?:section|part|step) (?:\d{1,2}|[a-z]|[ivx]{1,4})(?: of \d+)?(?:\s?[-–—:.)]\s?|\t|$)|^section(?: \d{1,2}|:) /i;
const MIN_UPPER_CASE_LETTER_COUNT = 5;

/** Sets `headingStyle` on underlined, upper-case and `Section 2` lines, and removes rules. */
export function markHeadings(lines: TextLine[]): TextLine[] {
  const leftMargin = minBy(lines, (line) => line.indent)?.indent;
  const isUpperCaseRare = getShare(lines, isUpperCase) <= 0.5;

  function isUpperCaseHeading(line: TextLine, index: number): boolean {
    // Adjacent upper-case lines are options, except for the title and the first heading.
    const neighbors = index < 2 ? [] : [lines[index - 1], lines[index + 1]];
    const siblings = neighbors.filter(
      (neighbor) => neighbor && isPlainLine(neighbor) && neighbor.indent === line.indent,
    );
    const isListItem =
      line.indent === leftMargin ? siblings.some(isUpperCase) : siblings.length > 0;
    return isUpperCaseRare && isUpperCase(line) && !isListItem && hasHeadingWords(line.text);
  }

  const markedLines = lines.map((line, index): TextLine => {
    if (line.marker !== undefined || hasQuestionCue(line)) {
      return line;
    }
    if (SECTION_NUMBER.test(line.text)) {
      const text = line.text.replace(SECTION_NUMBER, '') || line.text;
      return { ...line, text, headingStyle: 'section' };
    }
    if (line.headingStyle !== undefined) {
      return line;
    }
    if (isUnderlined(line, lines[index + 1])) {
      return { ...line, headingStyle: 'underline' };
    }
    return isUpperCaseHeading(line, index) ? { ...line, headingStyle: 'upper case' } : line;
  });
  return markedLines.filter((line) => !RULE.test(line.text));
}

function isUpperCase(line: TextLine | undefined): boolean {
  return (
    line !== undefined &&
    /\p{Lu}/u.test(line.text) &&
    !/[\p{Ll}\p{Lo}☐○]|\/.{1,60}\//u.test(line.text)
  );
}

/** Excludes abbreviations and single field names: `DOB`, `EMAIL`. */
function hasHeadingWords(text: string): boolean {
  const letterCount = text.replace(/\P{Lu}/gu, '').length;
  const isSingleFieldName = !text.includes(' ') && isFieldName(text);
  return letterCount >= MIN_UPPER_CASE_LETTER_COUNT && !isSingleFieldName && !isCommonOption(text);
}

/** A row of dashes of another width is a separator between questions. */
function isUnderlined(line: TextLine, nextLine: TextLine | undefined): boolean {
  if (nextLine === undefined || !RULE.test(nextLine.text) || !UNDERLINE.test(nextLine.text)) {
    return false;
  }
  return Math.abs(nextLine.width - line.width) <= UNDERLINE_WIDTH_TOLERANCE;
}
