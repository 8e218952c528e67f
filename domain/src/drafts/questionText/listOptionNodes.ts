import { takeWhile } from 'es-toolkit';
import type { OutlineNode } from './buildOutline';
import {
  AGREEMENT,
  FORM_NOUN,
  isCommonOption,
  isContactMethod,
  isExclusiveOption,
  isFieldName,
} from './englishVocabulary';
import {
  hasCueOrColon,
  hasQuestionCue,
  hasQuestionMark,
  hasRequiredMark,
  hasTrailingColon,
  isAnswered,
} from './lineCues';
import { QUESTION_STYLE_SHARE, type GetStyleUsage } from './measureListStyles';
import { getShare, hasBoxMarker, type TextLine } from './textLine';

const MAX_SHORT_OPTION_WORD_COUNT = 4;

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
  if (getShare(children, isCommonOptionNode) >= 0.5) {
    return true;
  }
  if (continuesEarlierList || getShare(children, isQuestionNode) > 0.5) {
    return false;
  }
  if (isAnswered(line) && firstChild.indent <= line.indent) {
    return continuesOptionRow(line, firstChild);
  }
  if (getShare(childTexts, (text) => isContactMethod(line.text, text)) >= 0.5) {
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

function isCommonOptionNode({ line, children }: OutlineNode): boolean {
  return children.length === 0 && isCommonOption(line.text);
}

function isQuestionNode({ line, children }: OutlineNode): boolean {
  return hasCueOrColon(line) || (children.length > 0 && !isExclusiveOption(line.text));
}

/** Below `☐ Yes ☐ No`, `☐ Not sure` is an option and `☐ Send me the newsletter too` is not. */
function continuesOptionRow({ options }: TextLine, next: TextLine): boolean {
  const isShort = next.text.split(' ').length <= MAX_SHORT_OPTION_WORD_COUNT;
  const isOpenRow = options.length > 0 && (options.length !== 2 || isShort);
  return isOpenRow && hasBoxMarker(next) && !AGREEMENT.test(next.text);
}

function decideFromStyles(line: TextLine, firstChild: TextLine, getUsage: GetStyleUsage): boolean {
  const parentShare = getUsage(line).questionShare;
  const { questionShare: childShare, cueShare, hasCommonOptions } = getUsage(firstChild);
  const isOptionStyle = hasCommonOptions && cueShare === 0;
  if (isOptionStyle && parentShare > 0) {
    return true;
  }
  if (line.marker !== undefined && line.headingStyle === undefined) {
    // Numbers in a style of their own, as below `A. Vehicle`, are more often those of questions.
    const hasOwnNumbers =
      firstChild.marker?.kind === 'number' && firstChild.marker.style !== line.marker.style;
    return childShare <= parentShare || (childShare < QUESTION_STYLE_SHARE && !hasOwnNumbers);
  }
  if (childShare >= QUESTION_STYLE_SHARE) {
    return false;
  }
  if (line.headingStyle !== undefined) {
    return parentShare >= QUESTION_STYLE_SHARE && firstChild.marker !== undefined;
  }
  if (hasBoxMarker(firstChild)) {
    return true;
  }
  if (parentShare !== childShare) {
    return parentShare > childShare;
  }
  const isQuestionMarker = ['number', 'bullet'].includes(firstChild.marker?.kind ?? '');
  return hasTrailingColon(line) || !isQuestionMarker;
}
