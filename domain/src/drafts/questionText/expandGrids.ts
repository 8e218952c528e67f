import { compact } from 'es-toolkit';
import { GAP, mergeLines, type TextLine } from './textLine';

const BOXES_ONLY = /^[☐○\s]+$/;
const GRID_INSTRUCTION = /[:：?？]$|\bfollowing\b/i;
const MAX_HEADER_LENGTH = 500;

interface Grid {
  header: TextLine;
  /** The line above the header, such as `Please rate the following:`. */
  instruction?: TextLine;
}

/** Gives each row of a grid, such as `Food ○ ○ ○`, the column headings above it as options. */
export function expandGrids(lines: TextLine[]): TextLine[] {
  const mergedLines = new Set<TextLine | undefined>();
  let grid: Grid | undefined;
  const expandedLines = lines.map((line, index) => {
    const row = grid && readRow(line, grid);
    if (row !== undefined) {
      mergedLines.add(grid?.header).add(grid?.instruction);
      return row;
    }
    const previous = lines[index - 1];
    const hasInstruction = previous !== undefined && GRID_INSTRUCTION.test(previous.text);
    grid = { header: line, instruction: hasInstruction ? previous : undefined };
    return line;
  });
  return expandedLines.filter((line) => !mergedLines.has(line));
}

function readRow(line: TextLine, { header, instruction }: Grid): TextLine | undefined {
  const boxIndex = line.text.search(/[☐○]/);
  const boxes = line.text.slice(boxIndex);
  const isHeaderShort = header.text.length + (instruction?.text.length ?? 0) <= MAX_HEADER_LENGTH;
  if (boxIndex <= 0 || !BOXES_ONLY.test(boxes) || !isHeaderShort) {
    return undefined;
  }
  const boxCount = boxes.replace(/\s/g, '').length;
  const columns = header.text.split(header.text.includes(GAP) ? GAP : ' ');
  if (boxCount < 2 || boxCount > columns.length) {
    return undefined;
  }
  // A header with more cells than the row has boxes is only partly used, so it is reported.
  const usedLines = compact([boxCount === columns.length && header, instruction]);
  return mergeLines(line, usedLines, {
    text: line.text.slice(0, boxIndex).trim(),
    options: columns.slice(-boxCount),
    help: instruction?.text,
  });
}
