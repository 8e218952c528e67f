import { groupBy } from 'es-toolkit';
import type { OutlineNode } from './buildOutline';
import { isCommonOption, isFieldName, SECTION_NAME } from './englishVocabulary';
import { hasAnswerSpace, hasCueOrColon, hasQuestionCue, hasTrailingColon } from './lineCues';
import { getShare, type TextLine } from './textLine';

/** How one document uses a marker style at one indent. It settles lines that have no cue. */
export interface StyleUsage {
  /** The fraction of the lines that are recognizably questions. */
  questionShare: number;
  /** Whether the questions have blanks or colons, so that a line without one is not a question. */
  isPunctuated: boolean;
}

export type GetStyleUsage = (line: TextLine) => StyleUsage;

export function measureListStyles(roots: OutlineNode[]): GetStyleUsage {
  const groups = groupBy(listNodes(roots), (node) => getStyleKey(node.line));
  const usages = new Map(Object.entries(groups).map(([key, nodes]) => [key, measureUsage(nodes)]));
  return (line) => usages.get(getStyleKey(line)) ?? { questionShare: 0, isPunctuated: false };
}

function listNodes(nodes: OutlineNode[]): OutlineNode[] {
  return nodes.flatMap((node) => [node, ...listNodes(node.children)]);
}

/** The indent of a numbered item varies with the width of its number. */
function getStyleKey({ headingStyle, marker, indent }: TextLine): string {
  return [headingStyle, marker?.style, Math.floor(indent / 2)].join('|');
}

function measureUsage(nodes: OutlineNode[]): StyleUsage {
  const leafLines = nodes.filter((node) => node.children.length === 0).map((node) => node.line);
  const punctuatedShare = getShare(
    leafLines,
    (line) => hasAnswerSpace(line) || hasTrailingColon(line),
  );
  const bareShare = getShare(leafLines, (line) => !hasCueOrColon(line));
  return {
    questionShare: getShare(nodes, isRecognizableQuestion),
    isPunctuated: punctuatedShare > 0 && punctuatedShare >= bareShare,
  };
}

function isRecognizableQuestion({ line, children }: OutlineNode): boolean {
  if (children.length === 0) {
    return hasCueOrColon(line) || (isFieldName(line.text) && !SECTION_NAME.test(line.text));
  }
  return hasQuestionCue(line) || children.some((child) => isCommonOption(child.line.text));
}
