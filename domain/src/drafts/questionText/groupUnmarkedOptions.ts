import { hasAnswerSpace, hasCueOrColon, hasQuestionCue } from './lineCues';
import { AGREEMENT, isCommonOption, isFieldName, SECTION_NAME } from './englishVocabulary';
import { selectOptionLines } from './selectOptionLines';
import { hasBoxMarker, INDENT_TOLERANCE, isPlainLine, mergeLines, type TextLine } from './textLine';

const MAX_UNMARKED_OPTION_COUNT = 60;

/** Finds the options that have neither a marker nor an indent, as in a copy of a web form. */
export function groupUnmarkedOptions(lines: TextLine[]): TextLine[] {
  const conventions = {
    marksWrittenAnswers: lines.some(hasAnswerSpace),
    marksOptions: lines.some(
      (line, index) =>
        (line.options.length > 0 && hasQuestionCue(line)) || isMarkedOption(line, lines[index - 1]),
    ),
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

function isMarkedOption(line: TextLine, previous: TextLine | undefined): boolean {
  if (previous === undefined || hasCueOrColon(line)) {
    return false;
  }
  const hasOwnMarker = line.marker !== undefined && line.marker.style !== previous.marker?.style;
  const isSetApart = hasOwnMarker || line.indent > previous.indent + INDENT_TOLERANCE;
  const isFirstItem = hasOwnMarker && (line.marker?.ordinal ?? 1) === 1;
  return isSetApart && (isCommonOption(line.text) || (isFirstItem && hasQuestionCue(previous)));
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
