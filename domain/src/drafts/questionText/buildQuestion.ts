import { compact, trim, trimEnd } from 'es-toolkit';
import type { QuestionType } from '../../questions';
import type { GeneratedQuestion } from '../generatedForm';
import { isExclusiveOption, MULTIPLE_CHOICE_INSTRUCTION } from './englishVocabulary';
import { findNotedType } from './findTypeHint';
import { inferQuestionType } from './inferQuestionType';
import { hasRequiredMark, REQUIRED_MARK } from './lineCues';
import { findScaleType, readDescribedScale, readPrintedScale, type Scale } from './readScale';
import { BLANK, CHECKBOX, DATE_BLANK, getShare, type TextLine } from './textLine';

const BRACKETED_NOTE = /\s?[([]([^()[\]]{1,50})[)\]]/g;
const OPTIONAL_MARK = /\s?[([]optional[)\]]|[,;] optional(?=[)\]])/i;
/** A blank before a unit or a note, as in `Weight: ___ kg`. */
const BLANK_BEFORE_SUFFIX = /:?\s?___\s?\(?([^\s()_.]{1,12}|(?<=\()[^()_]{1,60})\)?$/;
const EDGE_CHARACTERS = [...' \t:：_/☐○$£€–—-'];
const YES_NO = /^y(?:es)?\|no?$/i;
const SINGLE_ANSWER_LABEL =
  /\b(?:preferred|favou?rite|main|primary|most|best|type|size|status|purpose|method|mode|gender|how (?:often|many|much|long|old))\b/i;

/** Reads the label, type, options and required flag of a line that is a question. */
export function buildQuestion(line: TextLine): GeneratedQuestion {
  const text = line.text.replace(REQUIRED_MARK, '').replace(OPTIONAL_MARK, '');
  const notes = [...text.matchAll(BRACKETED_NOTE)].map(([, note = '']) => note);
  const [typeHint] = compact([...notes.map(findNotedType), line.typeHint]);
  const label = cleanLabel(text.replace(BRACKETED_NOTE, removeTypeNote)) || line.text;
  const base = { label, required: hasRequiredMark(line), help: line.help };

  const options = cleanOptions(line.options);
  if (options.length > 0) {
    return { ...base, ...inferChoiceType({ ...line, options, typeHint }), options };
  }
  const type = inferOpenType({ ...line, typeHint }, label);
  const scale =
    readPrintedScale(label) ?? (type === 'number' ? undefined : readDescribedScale(label));
  return scale === undefined
    ? { ...base, type }
    : { ...base, ...scale, label: cleanLabel(scale.label) || label };
}

function removeTypeNote(bracketedNote: string, note: string): string {
  return findNotedType(note) === undefined ? bracketedNote : '';
}

function cleanLabel(text: string): string {
  const label = trim(text.replaceAll(DATE_BLANK, BLANK), EDGE_CHARACTERS);
  return label.replace(BLANK_BEFORE_SUFFIX, ' ($1)');
}

/** A list that is punctuated as one sentence also loses its final period. */
function cleanOptions(options: string[]): string[] {
  const isOneSentence = /[,;]$/.test(options[0] ?? '');
  const endCharacters = [...' \t:：_,;', ...(isOneSentence ? '.' : '')];
  return compact(
    options.map((option) => trimEnd(option.replace(/^(?:[☐○]|___ )/, ''), endCharacters).trim()),
  );
}

function inferChoiceType(line: TextLine): Omit<Scale, 'label'> {
  const { text, options, typeHint } = line;
  if (YES_NO.test(options.join('|'))) {
    return { type: 'yes_no' };
  }
  const scaleType = findScaleType(options);
  if (scaleType !== undefined && inferQuestionType(text) !== 'number') {
    return scaleType;
  }
  const labelledScaleType = findScaleType(options.slice(1, -1));
  if (labelledScaleType !== undefined && !/\d/.test(`${options[0]}${options.at(-1)}`)) {
    return { ...labelledScaleType, minLabel: options[0], maxLabel: options.at(-1) };
  }
  if (typeHint === 'multi_choice' || MULTIPLE_CHOICE_INSTRUCTION.test(text)) {
    return { type: 'multi_choice' };
  }
  // Paper forms print square boxes for single answers too.
  const expectsOneAnswer =
    typeHint === 'single_choice' ||
    SINGLE_ANSWER_LABEL.test(text) ||
    getShare(options, isExclusiveOption) >= 0.4;
  return { type: line.hasCheckboxes && !expectsOneAnswer ? 'multi_choice' : 'single_choice' };
}

function inferOpenType({ text, marker, typeHint }: TextLine, label: string): QuestionType {
  const labelType = inferQuestionType(label);
  const isTickBox = marker?.kind === 'checkbox' || text.includes(CHECKBOX);
  if (isTickBox && !text.includes(BLANK) && !['consent', 'signature'].includes(labelType)) {
    return 'yes_no';
  }
  if (typeHint !== undefined && !/_(text|choice)$/.test(typeHint)) {
    return typeHint;
  }
  if (text.includes(DATE_BLANK)) {
    return 'date';
  }
  const isGeneric = labelType === 'short_text' || labelType === 'yes_no';
  return typeHint === 'long_text' && isGeneric ? 'long_text' : labelType;
}
