import { groupBy } from 'es-toolkit';
import type { OutlineNode } from './buildOutline';
import { isCommonOption, isFieldName, SECTION_NAME } from './englishVocabulary';
import { hasAnswerSpace, hasCueOrColon, hasQuestionCue, hasTrailingColon } from './lineCues';
import { getShare, type TextLine } from './textLine';

/** A style with at least this share of recognizable questions is used for questions. */
export const QUESTION_STYLE_SHARE = 0.4;

/** How one document uses a marker style at one indent. It settles lines that have no cue. */
export interface StyleUsage {
  /** The fraction of the lines that are recognizably questions. */
  questionShare: number;
  /** Whether the questions have blanks or colons, so that a line without one is not a question. */
  isPunctuated: boolean;
  /** The fraction of the lines with a question mark, a blank, a colon or a similar cue. */
  cueShare: number;
  /** Whether several of the lines are familiar options, such as `Yes` and `No`. */
  hasCommonOptions: boolean;
  /** Whether no two of the lines are adjacent, as with headings. */
  isAlwaysIsolated: boolean;
}

export type GetStyleUsage = (line: TextLine) => StyleUsage;

export function measureListStyles(roots: OutlineNode[]): GetStyleUsage {
  const allNodes = listNodes(roots);
  const siblingLists = [roots, ...allNodes.map((node) => node.children)];
  const listItems = new Set(siblingLists.flatMap(listAdjacentNodes));
  const groups = Object.entries(groupBy(allNodes, (node) => getStyleKey(node.line)));
  const usages = new Map(groups.map(([key, nodes]) => [key, measureUsage(nodes, listItems)]));
  return (line) => usages.get(getStyleKey(line)) ?? measureUsage([], listItems);
}

/** Returns the nodes that directly follow a sibling of the same style. */
function listAdjacentNodes(siblings: OutlineNode[]): OutlineNode[] {
  const keys = siblings.map((node) => getStyleKey(node.line));
  return siblings.filter((_node, index) => keys[index] === keys[index - 1]);
}

function listNodes(nodes: OutlineNode[]): OutlineNode[] {
  return nodes.flatMap((node) => [node, ...listNodes(node.children)]);
}

/** The indent of a numbered item varies with the width of its number. */
function getStyleKey({ headingStyle, marker, indent }: TextLine): string {
  return [headingStyle, marker?.style, Math.floor(indent / 2)].join('|');
}

function measureUsage(nodes: OutlineNode[], listItems: Set<OutlineNode>): StyleUsage {
  const leafLines = nodes.filter((node) => node.children.length === 0).map((node) => node.line);
  const punctuatedShare = getShare(
    leafLines,
    (line) => hasAnswerSpace(line) || hasTrailingColon(line),
  );
  const bareShare = getShare(leafLines, (line) => !hasCueOrColon(line));
  return {
    questionShare: getShare(nodes, isRecognizableQuestion),
    isPunctuated: punctuatedShare > 0 && punctuatedShare >= bareShare,
    cueShare: getShare(nodes, (node) => hasCueOrColon(node.line)),
    hasCommonOptions: leafLines.filter((line) => isCommonOption(line.text)).length > 1,
    isAlwaysIsolated: !nodes.some((node) => listItems.has(node)),
  };
}

function isRecognizableQuestion({ line, children }: OutlineNode): boolean {
  if (children.length === 0) {
    return hasCueOrColon(line) || (isFieldName(line.text) && !SECTION_NAME.test(line.text));
  }
  return hasQuestionCue(line) || children.some((child) => isCommonOption(child.line.text));
}
