import { isFieldName } from './englishVocabulary';
import { hasCueOrColon } from './lineCues';
import { hasBoxMarker, hasSameIndent, INDENT_TOLERANCE, type TextLine } from './textLine';

const MAX_DEPTH = 8;
const MAX_LOOKAHEAD_LINE_COUNT = 50;

export interface OutlineNode {
  line: TextLine;
  children: OutlineNode[];
}

/** Nests `lines` by their headings, indents and list markers. */
export function buildOutline(lines: TextLine[]): OutlineNode[] {
  const roots: OutlineNode[] = [];
  let path: OutlineNode[] = [];
  for (const [index, line] of lines.entries()) {
    const laterLines = lines.slice(index + 1, index + 1 + MAX_LOOKAHEAD_LINE_COUNT);
    const openLines = path.map((ancestor) => ancestor.line);
    const ancestors = path.slice(0, Math.min(findDepth(openLines, line, laterLines), MAX_DEPTH));
    const node = { line, children: [] };
    (ancestors.at(-1)?.children ?? roots).push(node);
    path = [...ancestors, node];
  }
  return roots;
}

/** `openLines` is the previous line and its ancestors, outermost first. */
function findDepth(openLines: TextLine[], line: TextLine, laterLines: TextLine[]): number {
  if (line.headingStyle !== undefined) {
    return 0;
  }
  const sibling = findSibling(openLines, line, laterLines);
  if (sibling !== undefined) {
    return openLines.indexOf(sibling);
  }
  const closedIndex = openLines.findIndex((openLine) => !canContain(openLine, line));
  return closedIndex === -1 ? openLines.length : closedIndex;
}

function canContain(openLine: TextLine, line: TextLine): boolean {
  if (openLine.headingStyle !== undefined || line.indent > openLine.indent + INDENT_TOLERANCE) {
    return true;
  }
  if (line.marker === undefined || hasBoxMarker(openLine)) {
    return false;
  }
  // A word processor indents numbered questions, but not the boxes that are typed below them.
  const isBoxBelowItem = hasBoxMarker(line) && openLine.marker?.kind === 'number';
  return isBoxBelowItem || line.indent >= openLine.indent - INDENT_TOLERANCE;
}

function findSibling(
  openLines: TextLine[],
  line: TextLine,
  laterLines: TextLine[],
): TextLine | undefined {
  const sameStyleLines = openLines.filter(
    (open) => open.headingStyle === undefined && open.marker?.style === line.marker?.style,
  );
  const alignedLines = sameStyleLines.filter((open) => hasSameIndent(open, line));
  if (line.marker?.ordinal === undefined) {
    return alignedLines.at(-1);
  }
  if (line.marker.ordinal === 1) {
    // Markdown allows `1.` on every item. A new list continues with 2.
    return isSuccessor(line, laterLines[0]) && !hasCueOrColon(line) ? undefined : alignedLines[0];
  }
  const candidates = alignedLines.length > 0 ? alignedLines : sameStyleLines;
  const [outer, inner] = candidates.filter((open) => isSuccessor(open, line));
  if (inner !== undefined && continuesInnerList(line, laterLines)) {
    return inner;
  }
  return outer ?? alignedLines[0];
}

function isSuccessor({ marker }: TextLine, next: TextLine | undefined): boolean {
  return (
    marker?.ordinal !== undefined &&
    next?.marker?.style === marker.style &&
    next.marker.ordinal === marker.ordinal + 1
  );
}

/** `3.` after question 2 and its option 2 is an option if question 3 follows the end of its run. */
function continuesInnerList(line: TextLine, laterLines: TextLine[]): boolean {
  if (hasCueOrColon(line)) {
    return false;
  }
  const items = laterLines.filter(({ marker }) => marker?.style === line.marker?.style);
  const itemAfterRun = items.find((item, index) => !isSuccessor(items[index - 1] ?? line, item));
  return itemAfterRun === undefined
    ? !isFieldName(line.text)
    : itemAfterRun.marker?.ordinal === line.marker?.ordinal;
}
