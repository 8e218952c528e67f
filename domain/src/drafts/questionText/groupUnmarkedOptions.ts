import { takeWhile } from 'es-toolkit';
import { LIMITS } from '../../questions';
import {
  AGREEMENT,
  CONTACT_METHOD_QUESTION,
  isClosingOption,
  isCommonOption,
  isExclusiveOption,
  isFieldName,
} from './englishVocabulary';
import { inferQuestionType } from './inferQuestionType';
import { hasAnswerSpace, hasChoiceHint, hasCueOrColon, hasQuestionMark } from './lineCues';
import { hasRequiredMark } from './lineCues';
import { getShare, hasBoxMarker, isPlainLine, mergeLines, type TextLine } from './textLine';

const WRITTEN_ANSWER_TYPES = ['email', 'phone', 'date', 'signature', 'photo'];
const WRITTEN_ANSWER_LABEL = /\b(?:name|address|comments?|anything else)\b|^if (?:so|yes|not?)\b/i;
const MAX_CONTACT_METHOD_WORD_COUNT = 2;

/** Finds the options that have neither a marker nor an indent, as in a copy of a web form. */
export function groupUnmarkedOptions(lines: TextLine[]): TextLine[] {
  // Where written answers have a blank or a placeholder, a question without one has options.
  const marksWrittenAnswers = lines.some(hasAnswerSpace);
  const runLengths = measureBareRuns(lines);
  const groupedLines: TextLine[] = [];
  let nextIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const runLength = Math.min(runLengths[index + 1] ?? 0, LIMITS.optionCount);
    const run = lines.slice(index + 1, index + 1 + runLength);
    const isTitle = index === 0 && !hasCueOrColon(line) && !isFieldName(line.text);
    const optionLines =
      isTitle && isPlainLine(line) ? [] : selectOptionLines(line, run, marksWrittenAnswers);
    const options = optionLines.map(({ text }) => text);
    groupedLines.push(options.length > 0 ? mergeLines(line, optionLines, { options }) : line);
    nextIndex = index + 1 + options.length;
  }
  return groupedLines;
}

/** Returns, for each index, the number of consecutive lines from it that could be options. */
function measureBareRuns(lines: TextLine[]): number[] {
  const runLengths = lines.map(() => 0);
  for (const [index, line] of [...lines.entries()].reverse()) {
    const next = lines[index + 1];
    const isBare = isPlainLine(line) && !hasCueOrColon(line) && !AGREEMENT.test(line.text);
    if (isBare && !(next !== undefined && startsList(line, next))) {
      runLengths[index] = 1 + (next?.indent === line.indent ? (runLengths[index + 1] ?? 0) : 0);
    }
  }
  return runLengths;
}

function startsList(line: TextLine, next: TextLine): boolean {
  return next.indent > line.indent || hasBoxMarker(next) || next.marker?.ordinal === 1;
}

function selectOptionLines(
  question: TextLine,
  run: TextLine[],
  marksWrittenAnswers: boolean,
): TextLine[] {
  const isAnswered = hasAnswerSpace(question) || question.options.length > 0;
  const isHeading = question.headingStyle !== undefined && !hasCueOrColon(question);
  if (isAnswered || isHeading || hasBoxMarker(question) || run[0]?.indent !== question.indent) {
    return [];
  }
  const isCertain =
    hasChoiceHint(question) ||
    (question.marker !== undefined && getShare(run.slice(0, 4), isFieldLine) < 0.5) ||
    (marksWrittenAnswers && hasCueOrColon(question) && !expectsWrittenAnswer(question));
  const isPlausible =
    run.slice(0, 2).every(({ text }) => isCommonOption(text)) ||
    (!expectsWrittenAnswer(question) && invitesOptions(question, run, marksWrittenAnswers));
  if (!isCertain && !isPlausible) {
    return [];
  }
  const isDelimited = question.marker !== undefined || marksWrittenAnswers;
  const optionLines = trimAfterLastOption(
    isDelimited && isCertain ? run : takeWhile(run, (line) => !isNextField(question, line)),
  );
  return optionLines.length > 1 ? optionLines : [];
}

function isFieldLine({ text }: TextLine): boolean {
  return isFieldName(text);
}

function expectsWrittenAnswer({ text }: TextLine): boolean {
  return WRITTEN_ANSWER_LABEL.test(text) || WRITTEN_ANSWER_TYPES.includes(inferQuestionType(text));
}

function invitesOptions(
  question: TextLine,
  run: TextLine[],
  marksWrittenAnswers: boolean,
): boolean {
  // In `Smoker`, `Yes`, `No`, the first line is the next question.
  const [first = '', ...laterTexts] = run.slice(0, 3).map(({ text }) => text);
  if (!isCommonOption(first) && laterTexts.length === 2 && laterTexts.every(isExclusiveOption)) {
    return false;
  }
  if (hasQuestionMark(question) || marksWrittenAnswers) {
    return true;
  }
  const endsLikeOptions = run.slice(0, 8).some(({ text }) => isClosingOption(text));
  return hasRequiredMark(question) ? endsLikeOptions : hasCueOrColon(question);
}

function isNextField(question: TextLine, { text }: TextLine): boolean {
  const isContactMethod =
    text.split(' ').length <= MAX_CONTACT_METHOD_WORD_COUNT &&
    /^(?:e-?mail|(?:tele)?phone|mobile)(?! address| number)/i.test(text) &&
    CONTACT_METHOD_QUESTION.test(question.text);
  return isFieldName(text) && !isContactMethod;
}

/** A list ends after `Other`, and a list that starts with `Yes`, `No` ends with its like. */
function trimAfterLastOption(run: TextLine[]): TextLine[] {
  const isFamiliarList = run.slice(0, 2).every(({ text }) => isFamiliarOption(text));
  const endIndex = run.findIndex(({ text }, index) => {
    const isAfterClosingOption = index > 1 && isClosingOption(run[index - 1]?.text ?? '');
    const isClosedSoon = run.slice(index, index + 2).some((line) => isClosingOption(line.text));
    return !isClosedSoon && (isAfterClosingOption || (isFamiliarList && !isFamiliarOption(text)));
  });
  return endIndex === -1 ? run : run.slice(0, endIndex);
}

function isFamiliarOption(text: string): boolean {
  return isCommonOption(text) || !/^\p{L}/u.test(text);
}
