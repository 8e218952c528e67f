import { takeWhile } from 'es-toolkit';
import type { OutlineNode } from './buildOutline';
import {
  AGREEMENT,
  CONTACT_METHOD_QUESTION,
  FORM_NOUN,
  isCommonOption,
  isFieldName,
} from './englishVocabulary';
import { hasAnswerSpace, hasCueOrColon, hasQuestionCue, hasQuestionMark } from './lineCues';
import { hasRequiredMark, hasTrailingColon } from './lineCues';
import type { GetStyleUsage } from './measureListStyles';
import { getShare, hasBoxMarker, type TextLine } from './textLine';

/** A style with at least this share of recognizable questions is used for questions. */
export const QUESTION_STYLE_SHARE = 0.4;

/** Returns the children of `node` that are its options. The others are questions of their own. */
export function listOptionNodes(
  node: OutlineNode,
  isFirstNode: boolean,
  getUsage: GetStyleUsage,
): OutlineNode[] {
  const firstChild = node.children[0]?.line;
  if (firstChild === undefined) {
    return [];
  }
  const hasOptions =
    decideFromLines(node, firstChild, isFirstNode) ??
    decideFromStyles(node.line, firstChild, getUsage);
  if (!hasOptions) {
    return [];
  }
  const agreementCount = node.children.filter(({ line }) => AGREEMENT.test(line.text)).length;
  const areAgreementsOptions = agreementCount > 1 || AGREEMENT.test(firstChild.text);
  return takeWhile(
    node.children,
    ({ line }) => areAgreementsOptions || !AGREEMENT.test(line.text),
  ).filter(({ line }) => !isFollowUp(line, firstChild));
}

function isFollowUp(line: TextLine, firstOption: TextLine): boolean {
  const hasOwnStyle = line.marker?.style !== firstOption.marker?.style;
  return hasOwnStyle ? hasCueOrColon(line) : hasRequiredMark(line) && hasQuestionMark(line);
}

/** Returns `undefined` if the node and its children do not settle it. */
function decideFromLines(
  { line, children }: OutlineNode,
  firstChild: TextLine,
  isFirstNode: boolean,
): boolean | undefined {
  const childTexts = children.map((child) => child.line.text);
  const continuesEarlierList =
    firstChild.marker?.kind === 'number' && Number(firstChild.marker.ordinal) > 1;
  if (getShare(childTexts, isCommonOption) >= 0.5) {
    return true;
  }
  if (continuesEarlierList || getShare(children, isQuestionNode) > 0.5) {
    return false;
  }
  const isAnswered = hasAnswerSpace(line) || line.options.length > 0;
  if (isAnswered && firstChild.indent <= line.indent) {
    // Boxes below a row of boxes continue it. Any other list below an answer is a new list.
    return line.options.length > 2 && hasBoxMarker(firstChild) && !AGREEMENT.test(firstChild.text);
  }
  if (CONTACT_METHOD_QUESTION.test(line.text) && line.headingStyle === undefined) {
    return true;
  }
  if (isFirstNode && line.marker === undefined && getShare(childTexts, isFieldName) >= 0.5) {
    return false;
  }
  if (hasQuestionCue(line)) {
    return true;
  }
  const isTitle = isFirstNode && line.marker === undefined && FORM_NOUN.test(line.text);
  const isLoneItem = children.length === 1 && firstChild.indent <= line.indent;
  return isTitle || (isLoneItem && line.marker === undefined) ? false : undefined;
}

function isQuestionNode({ line, children }: OutlineNode): boolean {
  return hasCueOrColon(line) || children.length > 1;
}

function decideFromStyles(line: TextLine, firstChild: TextLine, getUsage: GetStyleUsage): boolean {
  const parentShare = getUsage(line).questionShare;
  const childShare = getUsage(firstChild).questionShare;
  if (line.marker !== undefined && line.marker.style === firstChild.marker?.style) {
    return childShare <= parentShare || childShare < QUESTION_STYLE_SHARE;
  }
  if (childShare >= QUESTION_STYLE_SHARE) {
    return false;
  }
  if (line.headingStyle !== undefined) {
    return parentShare >= QUESTION_STYLE_SHARE && firstChild.marker !== undefined;
  }
  if (line.marker !== undefined || hasBoxMarker(firstChild)) {
    return true;
  }
  if (parentShare !== childShare) {
    return parentShare > childShare;
  }
  const isQuestionMarker = ['number', 'bullet'].includes(firstChild.marker?.kind ?? '');
  return hasTrailingColon(line) || !isQuestionMarker;
}
