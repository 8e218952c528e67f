import { compact } from 'es-toolkit';
import { isCommonOption } from './englishVocabulary';
import { hasCueOrColon } from './lineCues';
import { isPlainLine, type TextLine } from './textLine';

const PAGE_LABEL =
  /(?:^|[-–—|·•\t([] ?)(?:page|página|seite|pagina|p\.) \d{1,3}(?: ?(?:of|de|sur|von|di|\/) ?\d{1,3})?(?:$|\s?[-–—|·•\t)\]])|\bpage \d{1,3} of \d{1,3}$|^\d{1,3} (?:of|\/) \d{1,3}$|^\d{1,3}\s\|\sP ?a ?g ?e$/i;
const BARE_PAGE_NUMBER = /^\d{1,2}(?:\/\d{1,2})?$/;
const DASHED_PAGE_NUMBER = /^[-–—]?\d{1,3} ?[-–—]$/;
const WEB_FORM_CONTROL =
  /^(?:\[? ?(?:submit|send|clear form|clear selection|reset form|back\snext|next)\s?\]?\s?){1,3}$|^(?:never submit passwords|this content is neither created|this form was created|google forms$|report abuse|(?:start|end) of block:|powered by |sign in to google|skip to (?:question|section|(?:main )?content)|not shared$)|switch accounts?$/i;
const REQUIRED_LEGEND =
  /^\(?\*? ?(?:=|indicates|denotes|means)(?: an?)? (?:required|mandatory)|^\(?\*? ?(?:required|mandatory) (?:fields?|questions?)\b|\bmarked (?:with |by )?(?:an? )?(?:\(?\*|asterisk)/i;
const FORM_WIDE_INSTRUCTION =
  /^(?:please )?(?:select|choose|tick|mark|circle) .{1,40} each \w+[.:]?$/i;
const TABLE_HEADER =
  /^(?:#\t|no\.?\t)?(?:question|field|item)s?\t(?:your )?(?:answer|response|value|option)s?\b/i;

/** Removes page numbers, running headers and footers, legends and the controls of web forms. */
export function removePageText(lines: TextLine[]): TextLine[] {
  const pageIndexes = [...lines.keys()].filter((index) => isPageNumber(lines, index));
  const pageLines = new Set(pageIndexes.map((index) => lines[index]));
  const runningTexts = findRunningTexts(lines, pageIndexes);
  const titleLine = lines.find((line) => !pageLines.has(line));
  return lines.filter((line) => {
    const isRunningText = line !== titleLine && runningTexts.has(line.text.toLowerCase());
    return !pageLines.has(line) && !(isRunningText && isPlainLine(line)) && !isFormControl(line);
  });
}

function isFormControl({ text, marker }: TextLine): boolean {
  if (marker !== undefined) {
    return marker.style === '*' && REQUIRED_LEGEND.test(text);
  }
  return [WEB_FORM_CONTROL, REQUIRED_LEGEND, FORM_WIDE_INSTRUCTION, TABLE_HEADER].some((pattern) =>
    pattern.test(text),
  );
}

function isPageNumber(lines: TextLine[], index: number): boolean {
  const { text = '', marker } = lines[index] ?? {};
  if (marker === undefined && BARE_PAGE_NUMBER.test(text)) {
    // A number next to another number is an option or a point of a scale.
    const neighbors = compact([lines[index - 1], lines[index + 1]]);
    return !neighbors.some((line) => isPlainLine(line) && /^\d+(?!\w)/.test(line.text));
  }
  const isListItem = marker !== undefined && marker.kind !== 'bullet';
  return !isListItem && (PAGE_LABEL.test(text) || DASHED_PAGE_NUMBER.test(text));
}

/** A running text is adjacent to a page number, and repeats the first line or another such text. */
function findRunningTexts(lines: TextLine[], pageIndexes: number[]): Set<string> {
  const neighbors = pageIndexes.flatMap((index) => [lines[index - 1], lines[index + 1]]);
  const candidates = compact([...new Set([lines[0], ...neighbors])]).filter(
    (line) => line.marker === undefined && !hasCueOrColon(line) && !isCommonOption(line.text),
  );
  const seenTexts = new Set<string>();
  const runningTexts = new Set<string>();
  for (const line of candidates) {
    const text = line.text.toLowerCase();
    (seenTexts.has(text) ? runningTexts : seenTexts).add(text);
  }
  return runningTexts;
}
