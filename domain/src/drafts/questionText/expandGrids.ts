import { GAP, mergeLines, type TextLine } from './textLine';

const BOXES_ONLY = /^[☐○\s]+$/;

/** Gives each row of a grid, such as `Food ○ ○ ○`, the column headings above it as options. */
export function expandGrids(lines: TextLine[]): TextLine[] {
  const expandedLines: TextLine[] = [];
  let header: TextLine | undefined;
  let columns: string[] = [];
  for (const line of lines) {
    const boxIndex = line.text.search(/[☐○]/);
    const boxes = boxIndex > 0 ? line.text.slice(boxIndex) : '';
    const boxCount = BOXES_ONLY.test(boxes) ? boxes.replace(/\s/g, '').length : 0;
    if (header === undefined || boxCount < 2 || boxCount > columns.length) {
      header = line;
      columns = line.text.split(line.text.includes(GAP) ? GAP : ' ');
      expandedLines.push(line);
      continue;
    }
    if (expandedLines.at(-1) === header) {
      expandedLines.pop();
    }
    const text = line.text.slice(0, boxIndex).trim();
    // A header with more cells than the row has boxes is only partly used, so it is reported.
    const usedLines = boxCount === columns.length ? [header] : [];
    expandedLines.push(mergeLines(line, usedLines, { text, options: columns.slice(-boxCount) }));
  }
  return expandedLines;
}
