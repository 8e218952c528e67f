import { takeWhile } from 'es-toolkit';
import { countMarkedLists } from './countMarkedLists';
import { hasAnswerSpace, hasCueOrColon, isSentence } from './lineCues';
import { AGREEMENT, isCommonOption, isFieldName, SECTION_NAME } from './englishVocabulary';
import { selectOptionLines } from './selectOptionLines';
import { hasBoxMarker, isPlainLine, mergeLines, type TextLine } from './textLine';

const MAX_UNMARKED_OPTION_COUNT = 60;

/** Finds the options that have neither a marker nor an indent, as in a copy of a web form. */
export function groupUnmarkedOptions(lines: TextLine[]): TextLine[] {
  const conventions = {
    marksWrittenAnswers: lines.some(hasAnswerSpace),
    marksOptions: countMarkedLists(lines) > 0 || lines.some(hasFamiliarOptions),
    hasPlainHeadings: takeWhile(lines, (line) => line.marker === undefined)
      .slice(1)
      .some(canBeHeading),
  };
  const runLengths = measureBareRuns(lines);
  const groupedLines: TextLine[] = [];
  let nextIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const isTitle =
      index === 0 && isPlainLine(line) && !hasCueOrColon(line) && !isFieldName(line.text);
    const runLength = isTitle ? 0 : Math.min(runLengths[index + 1] ?? 0, MAX_UNMARKED_OPTION_COUNT);
    const run = lines.slice(index + 1, index + 1 + runLength);
    const optionLines = selectOptionLines(line, run, conventions);
    const options = optionLines.map(({ text, fullText = text }) => fullText);
    groupedLines.push(options.length > 0 ? mergeLines(line, optionLines, { options }) : line);
    nextIndex = index + 1 + options.length;
  }
  return groupedLines;
}

function hasFamiliarOptions({ options }: TextLine): boolean {
  return options.length > 0 && options.every(isCommonOption);
}

function canBeHeading(line: TextLine): boolean {
  return isPlainLine(line) && !hasCueOrColon(line) && !isSentence(line);
}

/** Returns, for each index, the number of consecutive lines from it that could be options. */
function measureBareRuns(lines: TextLine[]): number[] {
  const runLengths = lines.map(() => 0);
  for (const [index, line] of [...lines.entries()].reverse()) {
    const next = lines[index + 1];
    const hasOtherRole = AGREEMENT.test(line.text) || SECTION_NAME.test(line.text);
    const isBare = isPlainLine(line) && !hasCueOrColon(line) && !hasOtherRole;
    if (isBare && !(next !== undefined && startsList(line, next))) {
      runLengths[index] = 1 + (next?.indent === line.indent ? (runLengths[index + 1] ?? 0) : 0);
    }
  }
  return runLengths;
}

function startsList(line: TextLine, next: TextLine): boolean {
  return next.indent > line.indent || hasBoxMarker(next) || next.marker?.ordinal === 1;
}
