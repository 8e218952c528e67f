import type { OutlineNode } from './buildOutline';
import { AGREEMENT, FORM_NOUN, isFieldName, SECTION_NAME } from './englishVocabulary';
import { inferQuestionType } from './inferQuestionType';
import { hasCueOrColon, hasQuestionCue, hasQuestionMark, isSentence } from './lineCues';
import { hasAnswerSpace, hasRequiredMark } from './lineCues';
import { listOptionNodes, QUESTION_STYLE_SHARE } from './listOptionNodes';
import { measureListStyles, type StyleUsage } from './measureListStyles';
import { mergeLines, type TextLine } from './textLine';

const INSTRUCTION =
  /^(?:thanks?\b|welcome\b|(?:for )?office use|instructions?:|please (?:fill|complete|return|answer|print|take|hand|read|note|help)\b)/i;
const MIN_STATEMENT_LENGTH = 160;
const MAX_HEADING_LENGTH = 120;

export type LineRole = 'title' | 'section' | 'question' | 'statement' | 'unparsed';

export interface ClassifiedLine {
  role: LineRole;
  line: TextLine;
}

interface NodeContext {
  /** True until a title, section or question has been found. */
  isFirstNode: boolean;
  hasNestedQuestions: boolean;
  isLastSibling: boolean;
  usage: StyleUsage;
}

/** Flattens the outline in reading order. Option nodes become the `options` of their question. */
export function classifyOutline(roots: OutlineNode[]): ClassifiedLine[] {
  const getUsage = measureListStyles(roots);
  const classifiedLines: ClassifiedLine[] = [];
  let isFirstNode = true;

  function visitNodes(nodes: OutlineNode[]): void {
    for (const node of nodes) {
      const optionNodes = new Set(listOptionNodes(node, isFirstNode, getUsage));
      const nestedNodes = node.children.flatMap((child) =>
        optionNodes.has(child) ? child.children : [child],
      );
      const line = addOptions(node.line, [...optionNodes]);
      const role = classifyLine(line, {
        isFirstNode,
        hasNestedQuestions: nestedNodes.length > 0,
        isLastSibling: node === nodes.at(-1),
        usage: getUsage(node.line),
      });
      classifiedLines.push({ role, line });
      isFirstNode &&= role === 'unparsed';
      visitNodes(nestedNodes);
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
  // An option cannot hold help text, so an option that has some is also reported as unparsed.
  const usedLines = optionLines.filter((optionLine) => optionLine.help === undefined);
  return mergeLines(line, usedLines, {
    options: [...line.options, ...options],
    hasCheckboxes: line.hasCheckboxes || optionLines[0]?.marker?.kind === 'checkbox',
  });
}

function classifyLine(line: TextLine, context: NodeContext): LineRole {
  if (!/[\p{L}\p{N}]/u.test(line.text)) {
    return 'unparsed';
  }
  if (context.isFirstNode && isTitle(line, context)) {
    return 'title';
  }
  if (hasQuestionCue(line) || AGREEMENT.test(line.text)) {
    return 'question';
  }
  if (line.headingStyle !== undefined) {
    const isQuestionStyle = context.usage.questionShare >= QUESTION_STYLE_SHARE;
    return isQuestionStyle && !context.hasNestedQuestions ? 'question' : 'section';
  }
  if (isProse(line, context)) {
    return line.text.length >= MIN_STATEMENT_LENGTH ? 'statement' : 'unparsed';
  }
  return isSection(line, context) ? 'section' : 'question';
}

function isTitle(
  line: TextLine,
  { hasNestedQuestions, isLastSibling, usage }: NodeContext,
): boolean {
  const { text } = line;
  const isField = line.options.length > 0 || hasAnswerSpace(line) || hasRequiredMark(line);
  if (isField || line.marker !== undefined || text.length > MAX_HEADING_LENGTH) {
    return false;
  }
  if (line.headingStyle === '#') {
    return true;
  }
  if (line.headingStyle === 'section' || (text.endsWith('.') && isSentence(line))) {
    return false;
  }
  if (hasNestedQuestions || line.headingStyle !== undefined) {
    return true;
  }
  if (hasQuestionMark(line) || hasCueOrColon(line) || isLastSibling) {
    return false;
  }
  return FORM_NOUN.test(text) || usage.isPunctuated || !isFieldName(text);
}

function isProse(line: TextLine, { isFirstNode, hasNestedQuestions, usage }: NodeContext): boolean {
  if (line.marker !== undefined) {
    return false;
  }
  if (INSTRUCTION.test(line.text)) {
    return true;
  }
  const isRequest = isFieldName(line.text) && !hasNestedQuestions;
  const isAmongQuestions = usage.questionShare > 0 && !usage.isPunctuated && !isFirstNode;
  const isAboutForm = FORM_NOUN.test(line.text) || /^(?:we|your|this|all)\b/i.test(line.text);
  const isLong = line.text.length >= MIN_STATEMENT_LENGTH;
  return isSentence(line) && !isRequest && (!isAmongQuestions || isAboutForm || isLong);
}

function isSection(
  line: TextLine,
  { hasNestedQuestions, isLastSibling, usage }: NodeContext,
): boolean {
  if (line.text.length > MAX_HEADING_LENGTH) {
    return false;
  }
  if (hasNestedQuestions) {
    return true;
  }
  if (isLastSibling || hasCueOrColon(line)) {
    return false;
  }
  if (SECTION_NAME.test(line.text) && !/^(?:additional|other|further|more)\b/i.test(line.text)) {
    return line.marker === undefined || usage.questionShare === 0;
  }
  const isCaption = ['signature', 'date'].includes(inferQuestionType(line.text));
  return line.marker === undefined && usage.isPunctuated && !isCaption;
}
