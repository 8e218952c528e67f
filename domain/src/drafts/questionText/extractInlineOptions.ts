import { compact, takeRightWhile } from 'es-toolkit';
import { CHOICE_INSTRUCTION, isCommonOption } from './englishVocabulary';
import { inferQuestionType } from './inferQuestionType';
import { hasRequiredMark, REQUIRED_MARK } from './lineCues';
import { splitAtOrdinals, splitOptionList, splitTrailingBrackets } from './splitList';
import { BLANK, CHECKBOX, type TextLine } from './textLine';

const BOX = /[☐○]/;
const LABEL_END = /[?？؟：。]|:(?!\S)|(?<=[^.\s]{3})\.(?=\s)|\t/g;
const DASH = /(?<![/|,])\s[-–—]\s(?![/|])/g;
const TRAILING_YES_NO = /\s(Yes|YES|Y)(?:\s?___)?(?:\s?\/\s?|\s|\sor\s)(No|NO|N)$/;
const PHRASE_BOUNDARY =
  /(?<!\b(?:Very|Somewhat|Strongly|Extremely|Slightly|Extra|Not)) (?=\p{Lu})/u;
const WORDS_ONLY = /^(?:[\p{L}'’. ]+|Non-binary|N\/A)$/u;
const EXAMPLE_OR_FORMAT =
  /^(?:e\.?g\b|i\.e\b|ex[.:]|for (?:example|instance)|such as|like |incl|if |please |in |or |and |optional)|\b(?:etc|optional)\b|=|:\/\/|^[dmyja]{1,4}\s?\/\s?[dmyja]{2,4}\b/i;
const INSTRUCTION_BEFORE_LIST =
  /\(((?:select|choose|check|tick|pick|options|dropdown)[a-z ]{0,20}): /i;
const COMPOSITE_FIELD = /\b(?:name|address)\W{0,3}$/i;
const ENTRY_REQUEST = /^(?:please )?(?:upload|attach|enter|provide)\b/i;
const ENTRY_TYPES = ['email', 'phone', 'date', 'number', 'signature', 'photo'];
const STRONG_SEPARATOR = /\s\/\s|[|\t／]/;
const LOWER_CASE_START = /^\p{Ll}/u;
/** Excludes units, as in `Height: ___ ft ___ in`. */
const TICK_OPTION = /^[\p{Lu}\d][^:?]{0,60}$/u;
const MAX_CASUAL_OPTION_WORD_COUNT = 3;
const MAX_LABEL_END_COUNT = 4;

/** The label, followed by its options. */
type LabelAndOptions = string[];

/** Moves the options that share a line with their question from `text` to `options`. */
export function extractInlineOptions(line: TextLine): TextLine {
  const text = line.text
    .replace(REQUIRED_MARK, '')
    .replace(INSTRUCTION_BEFORE_LIST, '($1) (')
    .replace(/:?\s{0,3}(?:___)?\s{0,3}$/, '')
    .trim();
  const [label = '', ...options] =
    splitAtBoxes(text) ??
    splitAtTickBlanks(text) ??
    splitAtYesNo(text) ??
    splitAtCapitals(text) ??
    splitAtListMarkers(text) ??
    splitBracketedList(text) ??
    splitTrailingList(text) ??
    [];
  if (options.length === 0) {
    return line;
  }
  return {
    ...line,
    text: hasRequiredMark(line) ? `${label} *` : label,
    fullText: line.text,
    options,
    hasCheckboxes: text.includes(CHECKBOX),
  };
}

function splitAtBoxes(text: string): LabelAndOptions | undefined {
  const [start = '', ...parts] = text.split(BOX).map((part) => part.trim());
  const options = compact(parts);
  if (options.length === 0) {
    return undefined;
  }
  if (parts.at(-1) !== '') {
    // In `1. ☐ Lock the door`, the only box belongs to the label.
    return start === '' && options.length === 1 ? undefined : [start, ...options];
  }
  // Each box follows its option, so `start` ends with the first option.
  const labelEndIndex = listLabelEndIndexes(start).at(-1) ?? start.lastIndexOf(' ') + 1;
  return [start.slice(0, labelEndIndex), ...compact([start.slice(labelEndIndex), ...options])].map(
    (part) => part.trim(),
  );
}

/** Reads `Payment: ___ Cash ___ Card`. */
function splitAtTickBlanks(text: string): LabelAndOptions | undefined {
  const [label = '', ...options] = text.split(BLANK).map((part) => part.trim());
  const isList = options.length > 1 && options.every((option) => TICK_OPTION.test(option));
  return isList && /[:?)]$/.test(label) && !COMPOSITE_FIELD.test(label)
    ? [label, ...options]
    : undefined;
}

function splitAtYesNo(text: string): LabelAndOptions | undefined {
  const match = TRAILING_YES_NO.exec(` ${text}`);
  const label = text.slice(0, match?.index).trim();
  return match === null || /[/,|]$/.test(label) ? undefined : [label, ...match.slice(1)];
}

/** Reads familiar options whose boxes were lost in copying: `Service: Very Good Fair Poor`. */
function splitAtCapitals(text: string): LabelAndOptions | undefined {
  const phrases = text.split(PHRASE_BOUNDARY);
  const options = takeRightWhile(
    phrases,
    (phrase) => WORDS_ONLY.test(phrase) && isCommonOption(phrase),
  );
  const label = phrases.slice(0, -options.length).join(' ');
  const minOptionCount = /[?:)]$/.test(label) ? 2 : 3;
  return options.length >= minOptionCount ? [label, ...options] : undefined;
}

function splitAtListMarkers(text: string): LabelAndOptions | undefined {
  const parts = splitAtOrdinals(text);
  return parts.length > 1 ? parts : undefined;
}

function splitBracketedList(text: string): LabelAndOptions | undefined {
  const questionMark = text.endsWith('?') ? '?' : '';
  const [label, list] = splitTrailingBrackets(questionMark ? text.slice(0, -1) : text) ?? [];
  if (
    label === undefined ||
    list === undefined ||
    STRONG_SEPARATOR.test(label.split('?')[1] ?? '')
  ) {
    return undefined;
  }
  const options = readOptionList(label, list);
  return options.length > 0 ? [label + questionMark, ...options] : undefined;
}

/** The label ends at the last punctuation before the list, since it may hold a dash or a colon. */
function splitTrailingList(text: string): LabelAndOptions | undefined {
  let bestSplit: LabelAndOptions | undefined;
  for (const endIndex of listLabelEndIndexes(text).slice(0, MAX_LABEL_END_COUNT)) {
    const label = text.slice(0, endIndex).trim();
    const isInBrackets = label.lastIndexOf('(') > label.lastIndexOf(')');
    const options = isInBrackets ? [] : readOptionList(label, text.slice(endIndex).trim());
    const isLabelComplete = bestSplit !== undefined && !/[?？؟:：]$/.test(label);
    if (options.length > 0 && options.length + 1 >= (bestSplit?.length ?? 0) && !isLabelComplete) {
      bestSplit = [label, ...options];
    }
  }
  return bestSplit;
}

/** A bracketed note after the punctuation, as in `Size? (choose one) S / M`, is part of the label. */
function listLabelEndIndexes(text: string): number[] {
  const punctuationMatches = [...text.matchAll(LABEL_END)];
  const dashMatches = [...text.matchAll(DASH)];
  // Several dashes belong to the options, as in `1 - Poor / 2 - Fair`.
  const isDashLabelEnd = dashMatches.length === 1 && punctuationMatches.length === 0;
  return (isDashLabelEnd ? dashMatches : punctuationMatches).map(({ 0: punctuation, index }) => {
    const endIndex = index + punctuation.length;
    const [note = ''] =
      /^\s{0,3}(?:\([^()]*\):?\s|[-–—:]\s)/.exec(text.slice(endIndex, endIndex + 80)) ?? [];
    return endIndex + note.length;
  });
}

/** Returns no options if `list` is an example, a format, the parts of one answer, or a sentence. */
export function readOptionList(label: string, list: string): string[] {
  const dashedOptions = list.split(DASH);
  if (!/[\d,/|]/.test(list) && isListed(dashedOptions)) {
    return dashedOptions;
  }
  const options = splitFinalAlternative(splitOptionList(list), list);
  if (options.length < 2 || options.some((option) => /^___|[?？]$/.test(option))) {
    return [];
  }
  const hasStrongSeparator = STRONG_SEPARATOR.test(list);
  if (EXAMPLE_OR_FORMAT.test(hasStrongSeparator ? list.slice(0, 12) : list) && !isListed(options)) {
    return [];
  }
  if (hasStrongSeparator || CHOICE_INSTRUCTION.test(label) || isListed(options)) {
    return options;
  }
  const isOpenField =
    label.endsWith(BLANK) || COMPOSITE_FIELD.test(label) || !isChoiceLabel(label, list);
  const isSentence = options.some(
    (option) =>
      LOWER_CASE_START.test(option) && option.split(' ').length > MAX_CASUAL_OPTION_WORD_COUNT,
  );
  return isOpenField || isSentence || /[^.][.。]$/.test(list) ? [] : options;
}

/** Returns true if `options` has familiar options, or three or more that start with a capital. */
function isListed(options: string[]): boolean {
  const areCapitalized = options.every((option) => /^\p{Lu}(?![DMY]\b|YYY)[^=]*$/u.test(option));
  return options.filter(isCommonOption).length > 1 || (areCapitalized && options.length > 3);
}

/** After a request for a text, as in `Describe it (size, colour)`, lower-case items are topics. */
function isChoiceLabel(label: string, list: string): boolean {
  const type = inferQuestionType(label);
  if (type === 'long_text' && LOWER_CASE_START.test(list)) {
    return false;
  }
  return !ENTRY_REQUEST.test(label) && !ENTRY_TYPES.includes(type);
}

/** Splits the `or` of `tea, coffee or juice`, but not of `2, 3 or more`. */
function splitFinalAlternative(options: string[], list: string): string[] {
  const alternatives = /^(\S+(?: \S+)?) or (?!more|less|over|older|above)(\S+(?: \S+)?)$/.exec(
    options.at(-1) ?? list,
  );
  return alternatives === null || STRONG_SEPARATOR.test(list)
    ? options
    : [...options.slice(0, -1), ...alternatives.slice(1)];
}
