import { AGREEMENT, isCommonOption, isFieldName } from './englishVocabulary';
import { readOptionList } from './extractInlineOptions';
import { findTypeHint } from './findTypeHint';
import { hasCueOrColon, hasQuestionCue, isAnswered, isSentence } from './lineCues';
import { readPrintedScale } from './readScale';
import { splitOptionList } from './splitList';
import {
  BLANK,
  GAP,
  getShare,
  hasBoxMarker,
  isPlainLine,
  mergeLines,
  type TextLine,
} from './textLine';

const BLANKS_ONLY = /^[xX$£€[]? ?___[\s_/\]]*$|^[☐[\]\s]+$/;
const REQUIRED_ONLY =
  /^(?:\* ?)?\(?(?:required(?: to answer|: yes)?|this (?:field|question) is required)\)?\.?$|^\*:?(?: ___)?$/i;
const OPTIONAL_ONLY = /^required: no$/i;
/** A specification of a form lists these below each question. */
const SETTING = /^(?:(?:\w+ )?type|required|options|choices|select one)(?::|$)/i;
const NOTE = /^\(.*\)$|^(?:e\.g\.|example:|for example|hint:|note:)/i;
const UNPUNCTUATED_BOX_ROW = /^[^?:：\t☐○]+\t?[☐○].+[☐○]$/;
const MAX_ATTACHED_LINE_COUNT = 400;

/** Merges each blank, placeholder, row of options or help text into the question above it. */
export function attachAnswerLines(lines: TextLine[]): TextLine[] {
  const attachedLines: TextLine[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = attachedLines.at(-1);
    const hasRoom =
      previous !== undefined && previous.sourceIndexes.length < MAX_ATTACHED_LINE_COUNT;
    const mergedLine = hasRoom ? attachLine(previous, line, lines[index + 1]) : undefined;
    if (mergedLine === undefined) {
      attachedLines.push(line);
    } else {
      attachedLines[attachedLines.length - 1] = mergedLine;
    }
  }
  return attachedLines;
}

function attachLine(question: TextLine, line: TextLine, next?: TextLine): TextLine | undefined {
  if (line.marker?.style === '*' && REQUIRED_ONLY.test(line.text)) {
    // `* Required` is the legend of a web form.
    return question;
  }
  if (!isPlainLine(line) && !(line.marker?.kind === 'bullet' && SETTING.test(line.text))) {
    return undefined;
  }
  const typeHint = findTypeHint(line.text);
  const options = startsOptionColumn(question, line, next)
    ? []
    : readOptionRow(question, line, typeHint !== undefined);
  if (options.length > 0) {
    return mergeLines(question, [line], {
      options: [...question.options, ...options],
      hasCheckboxes: line.hasCheckboxes,
      typeHint: question.typeHint ?? typeHint,
    });
  }
  if (line.options.length > 0) {
    return undefined;
  }
  const isOwnQuestion = isAnswered(question) && next !== undefined && hasBoxMarker(next);
  if (typeHint !== undefined && !isOwnQuestion) {
    // The wording of a placeholder is not kept, so its line is reported as unparsed.
    return { ...question, typeHint };
  }
  const changes = readAttachment(question, line, next);
  return changes && mergeLines(question, [line], changes);
}

function readAttachment(
  question: TextLine,
  line: TextLine,
  next: TextLine | undefined,
): Partial<TextLine> | undefined {
  if (REQUIRED_ONLY.test(line.text)) {
    return { text: `${question.text} *` };
  }
  if (OPTIONAL_ONLY.test(line.text)) {
    return {};
  }
  if (BLANKS_ONLY.test(line.text) && question.text.endsWith(BLANK)) {
    // A blank above a caption, as for a signature, is not a second line of the answer.
    const isAboveCaption = next !== undefined && !hasCueOrColon(next) && isFieldName(next.text);
    return isAboveCaption ? {} : { typeHint: 'long_text' };
  }
  if (BLANKS_ONLY.test(line.text)) {
    return { text: `${question.text} ${line.text.includes('/') ? line.text : BLANK}` };
  }
  if (isScaleRow(question, line)) {
    return { text: `${question.text}\t${line.text}`, typeHint: 'rating' };
  }
  return isHelp(question, line, next) ? { help: line.text } : undefined;
}

/** `Poor 1 2 3 4 5 Great` is a scale row, and `Food 1 2 3 4 5` is a question. */
function isScaleRow(question: TextLine, line: TextLine): boolean {
  return question.typeHint !== 'rating' && readPrintedScale(line.text)?.label === '';
}

/** Above `No thanks`, the line `Yes, by post` is one option and not a row of two. */
function startsOptionColumn(question: TextLine, line: TextLine, next?: TextLine): boolean {
  if (next === undefined || line.options.length > 0 || line.text.includes(GAP)) {
    return false;
  }
  const isAboveSibling = isPlainLine(next) && next.indent === line.indent && !hasCueOrColon(next);
  const isShortList = splitOptionList(line.text).length <= 2 && !isFieldName(next.text);
  return isAboveSibling && (line.indent > question.indent || isShortList);
}

function readOptionRow(question: TextLine, line: TextLine, isInstruction: boolean): string[] {
  if (isUnlabelledBoxRow(line) && hasQuestionCue(question) && !isAnswered(question)) {
    return [`${line.text} ${line.options[0]}`, ...line.options.slice(1)];
  }
  if (line.options.length > 0) {
    return line.text === '' || isInstruction ? line.options : [];
  }
  if (isAnswered(question) || hasCueOrColon(line) || isScaleRow(question, line)) {
    return [];
  }
  const options = readOptionList(question.text, line.text);
  const isAfterQuestion = hasCueOrColon(question) || question.marker?.kind === 'number';
  const isPlausible = line.indent > question.indent || (isAfterQuestion && !isFieldName(line.text));
  return isPlausible || getShare(options, isCommonOption) > 0.5 ? options : [];
}

/** The first word of `Green tea ☐ Coffee ☐` is no label, but that of `Asthma Yes ☐ No ☐` is one. */
function isUnlabelledBoxRow({ text, fullText = '', options: [option = ''] }: TextLine): boolean {
  const hasLabel = isCommonOption(option) && !isCommonOption(`${text} ${option}`);
  return text !== '' && UNPUNCTUATED_BOX_ROW.test(fullText) && !hasLabel;
}

function isHelp(question: TextLine, line: TextLine, next: TextLine | undefined): boolean {
  if (
    question.help !== undefined ||
    question.headingStyle !== undefined ||
    hasBoxMarker(question)
  ) {
    return false;
  }
  const isNumbered = question.marker?.kind === 'number' && next?.marker?.ordinal !== 1;
  const isIndented = line.indent > question.indent;
  if (!hasCueOrColon(question) && !isNumbered && !isIndented) {
    return false;
  }
  if (NOTE.test(line.text)) {
    return true;
  }
  if (!isSentence(line) || hasQuestionCue(line) || AGREEMENT.test(line.text)) {
    return false;
  }
  if (next !== undefined && isPlainLine(next) && next.indent === line.indent) {
    return (
      !isAnswered(question) &&
      (findTypeHint(next.text) !== undefined || BLANKS_ONLY.test(next.text))
    );
  }
  return isIndented || (question.marker !== undefined && next !== undefined);
}
