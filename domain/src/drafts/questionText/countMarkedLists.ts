import { isCommonOption, isFieldName } from './englishVocabulary';
import { hasCueOrColon, hasProseList, hasQuestionCue } from './lineCues';
import { hasBoxMarker, INDENT_TOLERANCE, type TextLine } from './textLine';

/** Counts the option lists that markers, boxes, an indent or a clear separator set apart. */
export function countMarkedLists(lines: TextLine[]): number {
  return lines.filter(
    (line, index) => hasMarkedRow(line) || startsMarkedList(line, lines[index - 1]),
  ).length;
}

/** A pair without boxes is no evidence: it is `Yes / No`, or one option such as `Bus / tram`. */
function hasMarkedRow(line: TextLine): boolean {
  return Boolean(line.hasCheckboxes) || (line.options.length > 2 && !hasProseList(line));
}

function startsMarkedList(line: TextLine, previous: TextLine | undefined): boolean {
  if (previous === undefined || hasCueOrColon(line)) {
    return false;
  }
  const { marker, text, indent } = line;
  const isFirstItem =
    marker !== undefined &&
    (marker.ordinal === undefined ? marker.style !== previous.marker?.style : marker.ordinal === 1);
  const isIndented = indent > previous.indent + INDENT_TOLERANCE;
  const isBelowQuestion =
    hasQuestionCue(previous) || (previous.marker !== undefined && !isFieldName(text));
  return (
    (isFirstItem || isIndented) && (isBelowQuestion || hasBoxMarker(line) || isCommonOption(text))
  );
}
