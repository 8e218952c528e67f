import { trimEnd, upperFirst } from 'es-toolkit';
import type { ClassifiedLine } from './classifyOutline';
import { AGREEMENT, FORM_NOUN, isFieldName } from './englishVocabulary';
import { extractInlineOptions } from './extractInlineOptions';
import { hasWords } from './lineCues';
import { splitOutsideBrackets } from './splitList';
import { isPlainLine, type TextLine } from './textLine';

const SENTENCE_BOUNDARY = /(?<=[^.\s]{3}\.| (?:us|it|me|in|to)\.|[?!])\s|(?<=[^。])。/;
const LIST_INTRODUCTION =
  /[:：]\s?|\s[-–—]\s|(?:^|\s)(?:(?:that|which|to|and) )?(?:with|mit|avec|con|including|includes?|containing|covering|ask(?:s|ing)?(?: (?:\w+ )?(?:for|about))?|collect(?:s|ing)?|captur(?:es|ing))(?: (?:the following|these))?(?: (?:fields|questions)(?: for| about| on)?)?:?\s/i;
/** `and` does not separate the words of a fixed pair. */
const ITEM_SEPARATOR =
  /[,;，、；،]\s?(?:and |& )?|(?<!\b(?:terms|first|health|date(?= and time)))\s(?:and|&|plus|und|et|y|и)\s/i;
const REQUEST_PREFIX =
  /^(?:please )?(?:(?:i|we)(?: need| want| would like|['’]d like)|create|make|build|draft|generate|it should)?(?: me)? ?(?:an? |the )?/i;
const ITEM_PREFIX = /^(?:(?:also|then|finally|add|(?:finish|end) with) )*(?:(?:an?|the|their) )?/i;
const FILLER_ONLY = /^(?:(?:please|also|then|finally|it|should|we|i|want|need),? ?)*$/i;
const REMARK = /^[^,:]+ (?:is|are|should be|must be) (?:required|mandatory|optional)$/i;
const REQUIRED_PREFIX = /^(required|optional) (.+)/i;

/**
 * Reads a description that lists fields, such as `Sign-in with name, company and signature`, alone
 * or below a title. Returns `undefined` if `lines` are anything else.
 */
export function classifySentence(lines: TextLine[]): ClassifiedLine[] | undefined {
  const line = lines.at(-1);
  const heading = lines.length === 2 ? lines[0] : undefined;
  if (line === undefined || lines.length > 2 || !isDescription(line)) {
    return undefined;
  }
  if (heading !== undefined && (!FORM_NOUN.test(heading.text) || /[?_*]/.test(heading.text))) {
    return undefined;
  }
  const sentences = splitOutsideBrackets(line.text, SENTENCE_BOUNDARY);
  const parts = sentences.map((sentence, index) =>
    splitSentence(sentence, index === 0 && sentences.length > 1),
  );
  const items = parts.flatMap((part) => part.items);
  const subject = upperFirst((parts[0]?.subject ?? '').replace(REQUEST_PREFIX, ''));
  if (items.length < 2 && !FORM_NOUN.test(subject)) {
    return undefined;
  }
  const questions = items.map((item): ClassifiedLine => {
    const itemLine = extractInlineOptions({ ...line, text: formatLabel(item) });
    return { role: hasWords(itemLine) ? 'question' : 'unparsed', line: itemLine };
  });
  const unusedSubjects = parts
    .slice(heading === undefined ? 1 : 0)
    .filter((part) => !FILLER_ONLY.test(part.subject))
    .map((): ClassifiedLine => ({ role: 'unparsed', line }));
  const titleLine = heading ?? { ...line, text: subject };
  return [{ role: 'title', line: titleLine }, ...questions, ...unusedSubjects];
}

function isDescription(line: TextLine): boolean {
  const { text, options } = extractInlineOptions(line);
  const isChoiceQuestion =
    options.length > 0 &&
    !/[,，、]| with /.test(text) &&
    (!/[-–—:：]$/.test(text) || !/[,;，、،]/.test(line.text));
  return (
    isPlainLine(line) && !/___|[☐○]/.test(line.text) && !AGREEMENT.test(text) && !isChoiceQuestion
  );
}

function splitSentence(
  sentence: string,
  canBeTitle: boolean,
): { subject: string; items: string[] } {
  const text = trimEnd(sentence, [...'.!。']);
  const introduction = LIST_INTRODUCTION.exec(text);
  const subject = text.slice(0, introduction?.index);
  if (/[?？]$/.test(text) && (introduction === null || !FORM_NOUN.test(subject))) {
    return { subject: '', items: [text] };
  }
  // In `name, problems with the room`, `with` belongs to an item.
  if (introduction !== null && (FORM_NOUN.test(subject) || !/[,(]/.test(subject))) {
    const list = text.slice(introduction.index + introduction[0].length);
    return { subject, items: splitOutsideBrackets(list, ITEM_SEPARATOR) };
  }
  const items = splitOutsideBrackets(text, ITEM_SEPARATOR);
  return REMARK.test(text) || (canBeTitle && !items.some(isFieldName))
    ? { subject: text, items: [] }
    : { subject: '', items };
}

function formatLabel(item: string): string {
  return upperFirst(item.replace(ITEM_PREFIX, '').replace(REQUIRED_PREFIX, '$2 ($1)') || item);
}
