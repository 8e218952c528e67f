import { CHOICE_INSTRUCTION, isCommonOption } from './englishVocabulary';
import { BLANK, hasBoxMarker, type TextLine } from './textLine';

/** A question mark, unless it is in parentheses at the end, as in `Friend (who?)`. */
const QUESTION_MARK = /[?？؟](?!\))/;
const TRAILING_COLON = /[:：]$/;
const SENTENCE_END = /[.!。！।]["”’)]?$/;
const PROSE_SEPARATORS = [', ', '/', ' or '];
const MIN_SENTENCE_LENGTH = 16;

export const REQUIRED_MARK =
  /^[*＊]|\(\*\)|[*＊](?:\s?required\b)?(?![\p{L}\p{N}])|[([（【](?:required(?: field)?|mandatory|必須|必填)[)\]）】]|[,;] required(?=[)\]])|(?<=[([])required[,;] |(?<=[-–—,?\t] ?)required(?=:?\s?(?:___)?$)/giu;

export function hasQuestionMark({ text }: TextLine): boolean {
  return QUESTION_MARK.test(text);
}

export function hasRequiredMark({ text }: Pick<TextLine, 'text'>): boolean {
  return text.search(REQUIRED_MARK) !== -1;
}

export function hasTrailingColon({ text }: TextLine): boolean {
  return TRAILING_COLON.test(text);
}

export function hasChoiceHint({ text, typeHint }: TextLine): boolean {
  const isChoiceType = typeHint === 'single_choice' || typeHint === 'multi_choice';
  return isChoiceType || CHOICE_INSTRUCTION.test(text);
}

/** Returns true if the form gives `line` a space for a written answer. */
export function hasAnswerSpace(line: TextLine): boolean {
  return line.text.includes(BLANK) || (line.typeHint !== undefined && !hasChoiceHint(line));
}

export function isAnswered(line: TextLine): boolean {
  return hasAnswerSpace(line) || line.options.length > 0;
}

/** Returns true if punctuation or layout marks `line` as a question, in any language. */
export function hasQuestionCue(line: TextLine): boolean {
  return (
    hasQuestionMark(line) ||
    hasRequiredMark(line) ||
    hasChoiceHint(line) ||
    hasPrintedOptions(line) ||
    (hasAnswerSpace(line) && !hasBoxMarker(line) && !isCommonOption(line.text))
  );
}

/** `Public transport (bus, train)` may be a question with options, or itself an option. */
function hasPrintedOptions(line: TextLine): boolean {
  const { options, fullText = '' } = line;
  const isAside = hasProseList(line) && fullText.endsWith(')') && !options.some(isCommonOption);
  return options.length > 0 && !isAside;
}

/** Returns true if the options of the line have a separator that ordinary text has too. */
export function hasProseList({ options: [first, second], fullText = '' }: TextLine): boolean {
  return PROSE_SEPARATORS.some((separator) => fullText.includes(`${first}${separator}${second}`));
}

/** A colon is a weaker cue than the others, because it also ends headings. */
export function hasCueOrColon(line: TextLine): boolean {
  return hasQuestionCue(line) || (hasTrailingColon(line) && !isCommonOption(line.text));
}

export function isSentence({ text }: TextLine): boolean {
  return text.length >= MIN_SENTENCE_LENGTH && SENTENCE_END.test(text);
}

export function hasWords({ text }: TextLine): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
