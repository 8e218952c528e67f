import { compact } from 'es-toolkit';
import { isCommonOption, isFieldName } from './englishVocabulary';
import { readListMarker } from './readListMarker';
import { splitAtOrdinals } from './splitList';
import { GAP, hasBoxMarker, type ListMarker, type TextLine } from './textLine';

/** A box, or a blank that is a space for a tick. */
const NEXT_BOX = /[☐○]|\s___\s?(?=[\p{L}\p{N}])/u;
/** After a blank, or at a gap between two labels that each have a colon. */
const FIELD_BOUNDARY =
  /(?<=___(?: ?\*)?(?: \p{Ll}{1,5})?)[,;]?\s(?=\*?[\p{Lu}\p{Lo}\p{Nd}¿]|[\p{L} -]{1,40}[:?])|(?<=___)(?=[\p{Lu}\p{Lo}][^_]{1,30}(?:___|$))|(?<=[:：]|[☐○][^\t]{1,40})\t(?=[^\t☐○:：_]{1,40}[:：])/u;
/** Inside `Required to answer. Single choice.` and `Pets? ☐ Yes ☐ No If yes, which?` */
const CLAUSE_BOUNDARY =
  /(?<=^Required to answer\.) |(?<=\b(?:No|NO|N)\s?[☐○]?)\s(?=If (?:yes|no|so)\b)|(?<=[?:].{0,80}[☐○] ?\p{L}{1,4}) (?=¿?\p{Lu}[^☐○?]{0,40}\?\s?___)|(?<=[☐○] ?(?:No|NO|N|Female|F)) (?=\p{Lu}[^☐○]{0,60}[?:])/u;
const SPACE_AFTER_COLON = /(?<=:)\s/;
const MAX_TRAILING_LABEL_LENGTH = 40;

/** Gives each item its own line where one line holds several: `Name: ___ Date: ___`, `☐ A ☐ B`. */
export function splitCompoundLines(lines: TextLine[]): TextLine[] {
  return lines.flatMap(splitClauses).flatMap(splitListItems).flatMap(splitFields);
}

function splitClauses(line: TextLine): TextLine[] {
  return line.text
    .split(CLAUSE_BOUNDARY)
    .map((text, index) => ({ ...line, text, marker: index === 0 ? line.marker : undefined }));
}

function splitListItems(line: TextLine): TextLine[] {
  const { marker } = line;
  if (marker === undefined) {
    return [line];
  }
  if (hasBoxMarker(line)) {
    const texts = compact(line.text.split(NEXT_BOX).map((text) => text.trim()));
    return texts.map((text) => ({ ...line, text }));
  }
  const [, ...texts] = marker.ordinal === 1 ? splitAtOrdinals(`${marker.style} ${line.text}`) : [];
  if (texts.length > 0) {
    return texts.map((text, index) => ({
      ...line,
      text,
      marker: { ...marker, ordinal: index + 1 },
    }));
  }
  return splitColumns(line, marker);
}

/** Splits a row of a list that is set in columns, such as `c) Bus<tab>d) Train`. */
function splitColumns(line: TextLine, { style }: ListMarker): TextLine[] {
  const [text = '', ...cells] = line.text.split(GAP);
  const items = cells.map((cell) => readItem({ ...line, marker: undefined }, cell));
  return items.every((item) => item.marker?.style === style)
    ? [{ ...line, text }, ...items]
    : [line];
}

function readItem(line: TextLine, text: string): TextLine {
  const { marker = line.marker, length } = readListMarker(text, new Map()) ?? {};
  return { ...line, marker, text: text.slice(length) };
}

function splitFields(line: TextLine): TextLine[] {
  const cells = line.text.split(line.text.endsWith(':') ? SPACE_AFTER_COLON : GAP);
  const isCaptionRow = cells.every((cell) => isFieldName(cell) && !/[☐○?_]|:./.test(cell));
  const [text = '', ...laterTexts] =
    cells.length > 1 && isCaptionRow ? cells : line.text.split(FIELD_BOUNDARY);
  if (!laterTexts.every(isFieldText)) {
    return [line];
  }
  return [{ ...line, text }, ...laterTexts.map((laterText) => readItem(line, laterText))];
}

/** Excludes `No ___` after `Yes ___`, and the rest of a sentence that contains a blank. */
function isFieldText(text: string): boolean {
  const isShortFieldName = text.length <= MAX_TRAILING_LABEL_LENGTH && isFieldName(text);
  return !isCommonOption(text) && (/___|[:：?☐○]/.test(text) || isShortFieldName);
}
