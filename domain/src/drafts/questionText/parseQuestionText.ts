import type { GeneratedForm } from '../generatedForm';
import { assembleForm } from './assembleForm';
import { attachAnswerLines } from './attachAnswerLines';
import { buildOutline } from './buildOutline';
import { classifyOutline, type ClassifiedLine } from './classifyOutline';
import { classifySentence } from './classifySentence';
import { expandGrids } from './expandGrids';
import { extractInlineOptions } from './extractInlineOptions';
import { groupUnmarkedOptions } from './groupUnmarkedOptions';
import { joinWrappedLines } from './joinWrappedLines';
import { markHeadings } from './markHeadings';
import { readLines, splitSourceLines } from './readLines';
import { readRequiredBullets } from './readRequiredBullets';
import { findSubjectLine, removeEmailText } from './removeEmailText';
import { removeFlattenedBullets } from './removeFlattenedBullets';
import { removePageText } from './removePageText';
import { restoreAsides } from './restoreAsides';
import { splitCompoundLines } from './splitCompoundLines';
import type { TextLine } from './textLine';

export interface ParsedQuestionText extends GeneratedForm {
  /** The lines whose text is not, or not wholly, in the form. Rules and lone blanks are omitted. */
  unparsedLines: string[];
}

const DECORATION_ONLY = /^[-=_~*─━═—|:+>\s]+$/;

/**
 * Turns a pasted questionnaire, or a sentence that lists fields, into a draft without a model.
 * Blank lines are never used as evidence, because copying from a PDF adds and removes them.
 */
export function parseQuestionText(text: string): ParsedQuestionText {
  const sourceLines = splitSourceLines(text);
  const pastedLines = joinWrappedLines(markHeadings(removePageText(readLines(sourceLines))));
  const formLines = removeEmailText(pastedLines);
  const classifiedLines = classifySentence(formLines) ?? classifyQuestionnaire(formLines);
  const { form, usedSourceIndexes } = assembleForm(classifiedLines, findSubjectLine(pastedLines));
  const unparsedLines = sourceLines
    .filter((line, index) => !usedSourceIndexes.has(index) && !DECORATION_ONLY.test(line))
    .map((line) => line.trim());
  return { ...form, unparsedLines };
}

function classifyQuestionnaire(lines: TextLine[]): ClassifiedLine[] {
  const listLines = removeFlattenedBullets(readRequiredBullets(lines));
  const itemLines = splitCompoundLines(expandGrids(listLines));
  const questionLines = groupUnmarkedOptions(
    attachAnswerLines(restoreAsides(itemLines.map(extractInlineOptions))),
  );
  return classifyOutline(buildOutline(questionLines));
}
