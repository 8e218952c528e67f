import { pick, trimEnd } from 'es-toolkit';
import { LIMITS } from '../../questions';
import { fitOptionalText } from '../fitText';
import type { GeneratedForm, GeneratedQuestion } from '../generatedForm';
import { repairQuestion } from '../repairQuestion';
import { buildQuestion } from './buildQuestion';
import type { ClassifiedLine } from './classifyOutline';
import type { TextLine } from './textLine';

const STATEMENT_LABEL = 'Please read';

interface AssembledForm {
  form: GeneratedForm;
  /** The pasted lines whose whole text is in `form`. */
  usedSourceIndexes: Set<number>;
}

export function assembleForm(lines: ClassifiedLine[], fallbackTitle?: TextLine): AssembledForm {
  const titleLine = lines.find(({ role }) => role === 'title')?.line ?? fallbackTitle;
  const questions: GeneratedQuestion[] = [];
  const usedLines = new Set([titleLine]);
  const truncatedLines: TextLine[] = [];
  let sectionLine: TextLine | undefined;

  for (const { role, line } of lines) {
    if (role === 'section') {
      sectionLine = line;
    } else if (
      role !== 'title' &&
      (role === 'unparsed' || questions.length === LIMITS.questionCount)
    ) {
      truncatedLines.push(line);
    } else if (role !== 'title') {
      const sectionTitle = formatHeading(sectionLine);
      const question =
        role === 'question' ? buildQuestion(line) : buildStatement(line, sectionTitle);
      questions.push(repairPrintedQuestion({ ...question, sectionTitle }));
      usedLines.add(line).add(sectionLine);
      if (exceedsLimits(question)) {
        truncatedLines.push(line);
      }
    }
  }

  const usedSourceIndexes = new Set([...usedLines].flatMap((line) => line?.sourceIndexes ?? []));
  for (const sourceIndex of truncatedLines.flatMap((line) => line.sourceIndexes)) {
    usedSourceIndexes.delete(sourceIndex);
  }
  const title = fitOptionalText(formatHeading(titleLine), LIMITS.titleLength);
  return { form: { title, questions }, usedSourceIndexes };
}

/** A yes/no question or a scale keeps its printed options, so each used line is in the result. */
function repairPrintedQuestion(question: GeneratedQuestion): GeneratedQuestion {
  return { ...pick(question, ['options']), ...repairQuestion(question) };
}

function formatHeading(line: TextLine | undefined): string | undefined {
  return line && trimEnd(line.text, [':', '：']);
}

function buildStatement({ text }: TextLine, sectionTitle?: string): GeneratedQuestion {
  return { type: 'statement', label: sectionTitle ?? STATEMENT_LABEL, required: false, body: text };
}

/** `repairQuestion` moves an overlong label to the body or the help text, if that is free. */
function exceedsLimits({ type, label, help, body = '', options = [] }: GeneratedQuestion): boolean {
  const overflowLength = type === 'consent' ? LIMITS.bodyLength : LIMITS.helpLength;
  return (
    label.length > (help === undefined ? overflowLength : LIMITS.labelLength) ||
    (help ?? '').length > LIMITS.helpLength ||
    body.length > LIMITS.bodyLength ||
    options.length > LIMITS.optionCount ||
    options.some((option) => option.length > LIMITS.optionLabelLength)
  );
}
