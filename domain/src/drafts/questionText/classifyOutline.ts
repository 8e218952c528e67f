import type { OutlineNode } from './buildOutline';
import { classifyLine, type LineRole } from './classifyLine';
import { listOptionNodes } from './listOptionNodes';
import { measureListStyles } from './measureListStyles';
import { mergeLines, type TextLine } from './textLine';

export interface ClassifiedLine {
  role: LineRole;
  line: TextLine;
}

/** Flattens the outline in reading order. Option nodes become the `options` of their question. */
export function classifyOutline(roots: OutlineNode[]): ClassifiedLine[] {
  const getUsage = measureListStyles(roots);
  const formatsHeadings = roots.slice(1).some(({ line }) => line.headingStyle !== undefined);
  const classifiedLines: ClassifiedLine[] = [];
  let isFirstNode = true;

  function visitNodes(nodes: OutlineNode[], lineAfterNodes?: TextLine): void {
    for (const [index, node] of nodes.entries()) {
      const optionNodes = new Set(listOptionNodes(node, isFirstNode, getUsage));
      const nestedNodes = node.children.flatMap((child) =>
        optionNodes.has(child) ? child.children : [child],
      );
      const line = addOptions(node.line, [...optionNodes]);
      const nextLine = nodes[index + 1]?.line ?? lineAfterNodes;
      const role = classifyLine(line, {
        isFirstNode,
        hasNestedQuestions: nestedNodes.length > 0,
        nextLine,
        formatsHeadings,
        usage: getUsage(node.line),
      });
      classifiedLines.push({ role, line });
      isFirstNode &&= role === 'unparsed';
      visitNodes(nestedNodes, nextLine);
    }
  }

  visitNodes(roots);
  return classifiedLines;
}

function addOptions(line: TextLine, optionNodes: OutlineNode[]): TextLine {
  const optionLines = optionNodes.map((node) => node.line);
  const options = optionLines.map(
    ({ marker, text, fullText = text }) => (marker?.optionPrefix ?? '') + fullText,
  );
  // An option has no help text or options of its own, so a line with either is also reported.
  const usedLines = optionLines.filter(
    ({ help, options: nestedOptions, fullText = '' }) =>
      help === undefined && nestedOptions.every((option) => fullText.includes(option)),
  );
  // Above its own options, the list in `Do you commute (car, bus)?` is part of the label.
  const { fullText = '' } = line;
  const isListInLabel = options.length > 1 && /^[^☐○]+$/.test(fullText);
  return mergeLines(line, usedLines, {
    text: isListInLabel ? fullText : line.text,
    options: isListInLabel ? options : [...line.options, ...options],
    hasCheckboxes: line.hasCheckboxes || optionLines[0]?.marker?.kind === 'checkbox',
  });
}
