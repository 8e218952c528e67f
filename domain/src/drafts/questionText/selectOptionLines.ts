import { takeWhile } from 'es-toolkit';
import {
  isClosingOption,
  isCommonOption,
  isContactMethod,
  isExclusiveOption,
  isFieldName,
} from './englishVocabulary';
import { inferQuestionType } from './inferQuestionType';
import {
  hasChoiceHint,
  hasCueOrColon,
  hasQuestionMark,
  hasTrailingColon,
  isAnswered,
  isSentence,
} from './lineCues';
import { findScaleType } from './readScale';
import { getShare, hasBoxMarker, hasSameIndent, type TextLine } from './textLine';

const WRITTEN_ANSWER_TYPES = ['email', 'phone', 'date', 'signature', 'photo'];
const WRITTEN_ANSWER_LABEL =
  /\b(?:name|address|comments?|anything else|please (?:list|describe|explain))\b|^if (?:so|yes|not?)\b/i;
const CHOICE_LABEL =
  /\b(?:gender|sex|race|ethnicity|size|method|mode|category|level|frequency|purpose of|select|choose)\b/i;
const TIME_SLOT =
  /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun|week)day|weekend|morning|afternoon|evening|night)s?\b/i;
/** Several words in sentence case, without the period of a remark. */
const OPTION_PHRASE = /^(?!Your |Thank)\S+(?: \p{Ll}[^\s.!]*)+$/u;
const MAX_LOOKAHEAD_LINE_COUNT = 8;

/** What the rest of the document does, which tells what the absence of a mark means. */
interface Conventions {
  /** Written answers have a blank or a placeholder, so a question without one has options. */
  marksWrittenAnswers: boolean;
  /** Options have a marker or an indent, so a line without one is not an option. */
  marksOptions: boolean;
  /** Section headings have no formatting, so the line after a list can be one. */
  hasPlainHeadings: boolean;
}

/** Returns the lines at the start of `run` that are the options of `question`: none, or several. */
export function selectOptionLines(
  question: TextLine,
  run: TextLine[],
  conventions: Conventions,
): TextLine[] {
  if (run[0] === undefined || !hasSameIndent(question, run[1]) || !canHaveOptions(question)) {
    return [];
  }
  if (conventions.marksOptions && !hasCueOrColon(question) && question.marker?.kind !== 'number') {
    return [];
  }
  const scalePoints = takeWhile(run.slice(1), isNumberLine).map(({ text }) => text);
  if (findScaleType(scalePoints) !== undefined && !isNumberLine(run[0])) {
    // A web form lists a scale as its low label, its points and its high label.
    return run.slice(0, scalePoints.length + 2);
  }
  const isFamiliarList = run.slice(0, 2).every(({ text }) => isFamiliarOption(text));
  if (!isFamiliarList && !hasChoiceHint(question) && !invitesOptions(question, run, conventions)) {
    return [];
  }
  // Without numbers or answer spaces, only its wording shows where the next question starts.
  const isDelimited = question.marker !== undefined || conventions.marksWrittenAnswers;
  const isNumericList = /^\d/.test(run[0].text);
  const candidates =
    isDelimited && !isNumericList ? run : takeWhile(run, (line) => !isField(question, line));
  const optionLines = trimAfterLastOption(candidates, isFamiliarList && !isNumericList);
  if (optionLines.length < 2) {
    return [];
  }
  // Between two list items, `Former smoker` after `Yes` and `No` has no other possible role.
  const canContinue = question.marker !== undefined && !conventions.hasPlainHeadings;
  const laterLines = canContinue ? candidates.slice(optionLines.length) : [];
  return [...optionLines, ...takeWhile(laterLines, isOptionPhrase)];
}

function isOptionPhrase({ text }: TextLine): boolean {
  return isCommonOption(text) || (OPTION_PHRASE.test(text) && !isFieldName(text));
}

function isNumberLine({ text }: TextLine): boolean {
  return /^\d+$/.test(text);
}

function canHaveOptions(line: TextLine): boolean {
  const isHeading = line.headingStyle !== undefined && !hasCueOrColon(line);
  return !isAnswered(line) && !isHeading && !hasBoxMarker(line) && !isCommonOption(line.text);
}

function invitesOptions(question: TextLine, run: TextLine[], conventions: Conventions): boolean {
  const nextLines = run.slice(0, MAX_LOOKAHEAD_LINE_COUNT);
  const isNumberedQuestion = question.marker?.kind === 'number' && hasQuestionMark(question);
  if (conventions.marksOptions && (!isNumberedQuestion || nextLines.some(isSentence))) {
    return false;
  }
  if (question.marker !== undefined) {
    return getShare(nextLines, (line) => isField(question, line)) <= 0.5;
  }
  if (expectsWrittenAnswer(question) || startsWithNextQuestion(nextLines)) {
    return false;
  }
  return (
    conventions.marksWrittenAnswers ||
    hasQuestionMark(question) ||
    hasTrailingColon(question) ||
    CHOICE_LABEL.test(question.text) ||
    (hasCueOrColon(question) && nextLines.some(({ text }) => isClosingOption(text)))
  );
}

function expectsWrittenAnswer({ text }: TextLine): boolean {
  return WRITTEN_ANSWER_LABEL.test(text) || WRITTEN_ANSWER_TYPES.includes(inferQuestionType(text));
}

/** In `Smoker`, `Yes`, `No`, the first line is a question. */
function startsWithNextQuestion(run: TextLine[]): boolean {
  const [first = '', second = '', third = ''] = run.map(({ text }) => text);
  return !isCommonOption(first) && /^\D/.test(second) && [second, third].every(isExclusiveOption);
}

function isField(question: TextLine, { text }: TextLine): boolean {
  return isFieldName(text) && !isContactMethod(question.text, text);
}

/** A list ends after `Other`, and a list that starts with `Yes`, `No` has only such options. */
function trimAfterLastOption(run: TextLine[], isFamiliarList: boolean): TextLine[] {
  const endIndex = run.findIndex(({ text }, index) => {
    const isAfterClosingOption = index > 1 && isClosingOption(run[index - 1]?.text ?? '');
    const isClosedSoon = run.slice(index, index + 2).some((line) => isClosingOption(line.text));
    return !isClosedSoon && (isAfterClosingOption || (isFamiliarList && !isFamiliarOption(text)));
  });
  return endIndex === -1 ? run : run.slice(0, endIndex);
}

function isFamiliarOption(text: string): boolean {
  return (
    isCommonOption(text) ||
    TIME_SLOT.test(text) ||
    !/\p{L}/u.test(text) ||
    /^[$£€]?\d+\b/.test(text)
  );
}
