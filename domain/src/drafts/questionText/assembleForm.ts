import { difference, pick, trimEnd } from 'es-toolkit';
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
  const keptLines = new Set([titleLine].filter(fitsHeading));
  let sectionLine: TextLine | undefined;

  for (const { role, line } of lines) {
    if (role === 'section') {
      sectionLine = line;
    }
    if ((role === 'question' || role === 'statement') && questions.length < LIMITS.questionCount) {
      const sectionTitle = formatHeading(sectionLine);
      const question =
        role === 'question' ? buildQuestion(line) : buildStatement(line, sectionTitle);
      questions.push(repairPrintedQuestion({ ...question, sectionTitle }));
      keptLines.add(fitsLimits(question) ? line : undefined);
      keptLines.add(fitsHeading(sectionLine) ? sectionLine : undefined);
    }
  }

  // One pasted line can hold several items. It is used only if all of them are kept.
  const lostLines = lines.map(({ line }) => line).filter((line) => !keptLines.has(line));
  const usedSourceIndexes = new Set(
    difference(listSourceIndexes([...keptLines]), listSourceIndexes(lostLines)),
  );
  const title = fitOptionalText(formatHeading(titleLine), LIMITS.titleLength);
  return { form: { title, questions }, usedSourceIndexes };
}

function listSourceIndexes(lines: (TextLine | undefined)[]): number[] {
  return lines.flatMap((line) => line?.sourceIndexes ?? []);
}

/** A yes/no question or a scale keeps its printed options, so each used line is in the result. */
function repairPrintedQuestion(question: GeneratedQuestion): GeneratedQuestion {
  return { ...pick(question, ['options']), ...repairQuestion(question) };
}

function formatHeading(line: TextLine | undefined): string | undefined {
  return line && trimEnd(line.text, [':', '：']);
}

function buildStatement({ text, help }: TextLine, sectionTitle?: string): GeneratedQuestion {
  return {
    type: 'statement',
    label: sectionTitle ?? STATEMENT_LABEL,
    required: false,
    body: text,
    help,
  };
}

function fitsHeading(line: TextLine | undefined): boolean {
  return line !== undefined && line.text.length <= LIMITS.titleLength && line.help === undefined;
}

/** `repairQuestion` moves an overlong label to the body or the help text, if that is free. */
function fitsLimits(question: GeneratedQuestion): boolean {
  const {
    type,
    label,
    help = '',
    body = '',
    minLabel = '',
    maxLabel = '',
    options = [],
  } = question;
  const overflowLength = type === 'consent' ? LIMITS.bodyLength : LIMITS.helpLength;
  return (
    label.length <= (help === '' ? overflowLength : LIMITS.labelLength) &&
    help.length <= LIMITS.helpLength &&
    body.length <= LIMITS.bodyLength &&
    Math.max(minLabel.length, maxLabel.length) <= LIMITS.scaleLabelLength &&
    options.length <= LIMITS.optionCount &&
    options.every((option) => option.length <= LIMITS.optionLabelLength)
  );
}
