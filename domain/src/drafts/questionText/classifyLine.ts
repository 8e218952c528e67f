import { LIMITS } from '../../questions';
import { AGREEMENT, FORM_NOUN, isFieldName, SECTION_NAME } from './englishVocabulary';
import { inferQuestionType } from './inferQuestionType';
import {
  hasAnswerSpace,
  hasCueOrColon,
  hasQuestionCue,
  hasRequiredMark,
  hasWords,
  isSentence,
} from './lineCues';
import { QUESTION_STYLE_SHARE, type StyleUsage } from './measureListStyles';
import { readDescribedScale } from './readScale';
import { isPlainLine, type TextLine } from './textLine';

const INSTRUCTION =
  /^(?:thanks?\b|welcome\b|here(?:['’]s| is| are) |(?:for )?office use|instructions?:|please (?:fill|complete|return|answer|print|take a (?:moment|minute|few)|hand|read|note|help)\b)/i;
const NOTICE_START = /^(?:we|your|this|all)\b/i;
const SINGLE_WORD = /^\p{Lu}?\p{Ll}+$/u;
const MIN_STATEMENT_LENGTH = 160;

export type LineRole = 'title' | 'section' | 'question' | 'statement' | 'unparsed';

interface LineContext {
  /** True until a title, section or question has been found. */
  isFirstNode: boolean;
  hasNestedQuestions: boolean;
  /** The first line after this one and its nested lines. */
  nextLine?: TextLine;
  /** Whether the document formats its section headings, so that a plain line is not one. */
  formatsHeadings: boolean;
  usage: StyleUsage;
}

/** Returns the role of a line that is not an option. */
export function classifyLine(line: TextLine, context: LineContext): LineRole {
  if (!hasWords(line)) {
    return 'unparsed';
  }
  if (context.isFirstNode && isTitle(line, context)) {
    return 'title';
  }
  const hasAnswers = line.options.length > 0 || readDescribedScale(line.text) !== undefined;
  if (hasAnswers || hasQuestionCue(line) || AGREEMENT.test(line.text)) {
    return 'question';
  }
  if (line.headingStyle !== undefined) {
    const isQuestionStyle = context.usage.questionShare >= QUESTION_STYLE_SHARE;
    return isQuestionStyle && !context.hasNestedQuestions ? 'question' : 'section';
  }
  if (isProse(line, context)) {
    return line.text.length >= MIN_STATEMENT_LENGTH ? 'statement' : 'unparsed';
  }
  return isSection(line, context) ? 'section' : 'question';
}

function isTitle(line: TextLine, { hasNestedQuestions, nextLine, usage }: LineContext): boolean {
  const { text, marker, headingStyle } = line;
  const isField = line.options.length > 0 || hasAnswerSpace(line) || hasRequiredMark(line);
  if (isField || marker !== undefined || text.length > LIMITS.titleLength) {
    return false;
  }
  if (headingStyle !== undefined) {
    return headingStyle !== 'section';
  }
  if (text.endsWith('.') && isSentence(line)) {
    return false;
  }
  if (hasNestedQuestions) {
    return true;
  }
  if (hasCueOrColon(line) || nextLine === undefined) {
    return false;
  }
  const isInWordList = SINGLE_WORD.test(text) && isPlainLine(nextLine) && usage.cueShare === 0;
  return FORM_NOUN.test(text) || usage.isPunctuated || !(isFieldName(text) || isInWordList);
}

function isProse(line: TextLine, { isFirstNode, hasNestedQuestions, usage }: LineContext): boolean {
  const { text, marker } = line;
  if (marker !== undefined) {
    return false;
  }
  if (INSTRUCTION.test(text)) {
    return true;
  }
  if (!isSentence(line) || (isFieldName(text) && !hasNestedQuestions)) {
    return false;
  }
  const isAmongBareQuestions = usage.questionShare > 0 && !usage.isPunctuated && !isFirstNode;
  const isNotice = FORM_NOUN.test(text) || NOTICE_START.test(text);
  return !isAmongBareQuestions || isNotice || text.length >= MIN_STATEMENT_LENGTH;
}

function isSection(line: TextLine, context: LineContext): boolean {
  const { hasNestedQuestions, nextLine, formatsHeadings, usage } = context;
  if (line.text.length > LIMITS.sectionTitleLength) {
    return false;
  }
  if (hasNestedQuestions) {
    return true;
  }
  if (nextLine === undefined || formatsHeadings) {
    return false;
  }
  if (line.marker !== undefined) {
    // A numbered heading above fields that have no numbers.
    const isAboveField = isPlainLine(nextLine) && hasCueOrColon(nextLine);
    return line.marker.ordinal !== undefined && isAboveField && usage.isAlwaysIsolated;
  }
  const isCaption = ['signature', 'date'].includes(inferQuestionType(line.text));
  return SECTION_NAME.test(line.text) || (usage.isPunctuated && !hasCueOrColon(line) && !isCaption);
}
