import { normalizeDigits } from '../../text';
import { CHECKBOX, type ListMarker } from './textLine';

const BOX = /^(?:[-*+•]\s)?([☐○])\s?/;
/** A blank before a short label is a space for a tick. */
const TICK_BLANK = /^___\s?(?=[\p{L}\p{N}])/u;
const BULLET =
  /^(?:[•◦▪▫■●‣⁃∙·・➢➤►▶▸❖◆◇✓✔→]\s?|[-–—*+]\s|[-=]>\s|[-–](?=\p{L})|[o§Øüqv]\t|Q:\s|o (?!\p{Ll}))/u;
/** `Q1` or `Question 1:`, in the languages that forms are most often written in. */
const QUESTION_NUMBER =
  /^(?:Q|question|pregunta|pergunta|questão|frage|domanda|vraag|pytanie|soru|câu|вопрос|(?:ال)?سؤال|प्रश्न|[質設]?問|问题|문항?)\.? ?(?:\p{Nd}{1,2}[.-])?(\p{Nd}{1,3})[a-z]?(?: ?[-–—.:：)、．]\s?|\s|$)/iu;
/** `B2.` numbers a question within its section. Without punctuation, `A4 paper` is text. */
const SECTION_QUESTION_NUMBER = /^[A-Z]\.?(\d{1,2})[a-z]?[.)]\s/;
const NUMBER =
  /^([#([（])?((?:\p{Nd}{1,2}\.){0,2})(\p{Nd}{1,3})[a-z]?([.°-]?[)\]）、．]\s?|\/ (?!\p{Nd})|[.:](?:-?\s|$|(?=\p{L}))| ?[-–—] (?!\p{Nd})|\t(?!\p{Nd})| (?=[\p{Lu}\p{Lo}¿])|(?<=\.\d{1,2}) |(?<=[2-9]) (?=\d))/u;
const CIRCLED_NUMBER = /^[①-⑳]\s?/;
const LETTER =
  /^([([（]?)(\p{L}|[ivx]{2,5}|[IVX]{2,5})([.-]?[)\]）、．]\s?|\.(?:\s|$|(?<=[a-zA-Z]\.)(?=[\p{Lo}\d]))|-\s)/u;
const ROMAN_NUMERAL = /^[ivx]+$/i;

/** The ordinal of the latest marker of each style. */
export type LastOrdinals = Map<string, number | undefined>;

interface MarkerMatch {
  marker: ListMarker;
  length: number;
}

export function readListMarker(text: string, lastOrdinals: LastOrdinals): MarkerMatch | undefined {
  return (
    readSymbolMarker(text) ??
    readQuestionNumber(text) ??
    readNumberMarker(text, lastOrdinals) ??
    readLetterMarker(text, lastOrdinals)
  );
}

function readSymbolMarker(text: string): MarkerMatch | undefined {
  const [boxPrefix, box = CHECKBOX] = BOX.exec(text) ?? TICK_BLANK.exec(text) ?? [];
  if (boxPrefix !== undefined) {
    const kind = box === CHECKBOX ? 'checkbox' : 'radio';
    return { marker: { kind, style: box }, length: boxPrefix.length };
  }
  const [bullet] = BULLET.exec(text) ?? [];
  if (bullet !== undefined) {
    return { marker: { kind: 'bullet', style: bullet.trim() }, length: bullet.length };
  }
  const [circledNumber] = CIRCLED_NUMBER.exec(text) ?? [];
  if (circledNumber !== undefined) {
    const ordinal = Number(circledNumber.normalize('NFKC'));
    return { marker: { kind: 'number', style: '①', ordinal }, length: circledNumber.length };
  }
  return undefined;
}

function readQuestionNumber(text: string): MarkerMatch | undefined {
  const [prefix, digits = ''] =
    QUESTION_NUMBER.exec(text) ?? SECTION_QUESTION_NUMBER.exec(text) ?? [];
  if (prefix === undefined) {
    return undefined;
  }
  const ordinal = Number(normalizeDigits(digits));
  return { marker: { kind: 'number', style: 'Q1', ordinal }, length: prefix.length };
}

function readNumberMarker(text: string, lastOrdinals: LastOrdinals): MarkerMatch | undefined {
  const [prefix, opening = '', parents = '', digits = '', closing = ''] = NUMBER.exec(text) ?? [];
  if (prefix === undefined) {
    return undefined;
  }
  const ordinal = Number(normalizeDigits(digits));
  const style = `${opening}${parents.replace(/\p{Nd}+/gu, '1')}1${closing.trim()}`;
  const marker: ListMarker = { kind: 'number', style, ordinal };
  if (opening !== '' || !/^[ –—-]+$/.test(closing)) {
    return { marker, length: prefix.length };
  }
  // Without punctuation, as in `24 Hour contact`, only a sequence makes a number a marker.
  return ordinal === 1 || lastOrdinals.get(style) === ordinal - 1
    ? { marker: { ...marker, optionPrefix: prefix }, length: prefix.length }
    : undefined;
}

function readLetterMarker(text: string, lastOrdinals: LastOrdinals): MarkerMatch | undefined {
  const [prefix, opening = '', letter = '', closing = ''] = LETTER.exec(text) ?? [];
  if (prefix === undefined) {
    return undefined;
  }
  const style = `${opening}${letter === letter.toLowerCase() ? 'a' : 'A'}${closing.trim()}`;
  const ordinal = letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0) + 1;
  const isInSequence = ordinal === 1 || lastOrdinals.get(style) === ordinal - 1;
  if (ROMAN_NUMERAL.test(letter) && !isInSequence) {
    return { marker: { kind: 'letter', style: `roman ${style}` }, length: prefix.length };
  }
  const isNameInitial = /^[A-Z]\. $/.test(prefix) && !isInSequence && !lastOrdinals.has(style);
  return isNameInitial
    ? undefined
    : { marker: { kind: 'letter', style, ordinal }, length: prefix.length };
}
