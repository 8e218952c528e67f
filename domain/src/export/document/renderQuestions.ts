import { escape } from 'es-toolkit';
import { isConditionSatisfied } from '../../forms';
import { formatAnswer, listScaleValues } from '../../questions';
import type { AnswerValue, ConsentQuestion, Question, ScaleQuestion } from '../../questions';
import type { Answer } from '../../responses';
import { formatLongDate, formatSubmissionTime } from './formatDocumentTime';
import { renderImage, renderLine, renderParagraphs } from './htmlElements';
import type { ResponseDocument } from './ResponseDocument';

/** A longer answer uses the full page width and may continue on the next page. */
const MAX_ROW_ANSWER_LENGTH = 200;

interface DocumentEntry {
  /** In the respondent's language. */
  question: Question;
  /** In the form's base language, which staff read. */
  sourceQuestion: Question;
  answer: Answer | undefined;
}

/** `questions` are in the respondent's language. Those that a condition hid are omitted. */
export function renderQuestions(document: ResponseDocument, questions: Question[]): string {
  const entries = listEntries(document, questions);
  const blocks = entries.map((entry, index) => {
    const sectionTitle = entry.question.sectionTitle ?? '';
    const isSectionStart = sectionTitle !== (entries[index - 1]?.question.sectionTitle ?? '');
    const heading = isSectionStart ? `<h2><bdi>${escape(sectionTitle)}</bdi></h2>` : '';
    return heading + renderEntry(entry, document);
  });
  return blocks.join('\n');
}

function listEntries(document: ResponseDocument, questions: Question[]): DocumentEntry[] {
  const entries: DocumentEntry[] = [];
  for (const [index, question] of questions.entries()) {
    const { condition } = question;
    const source = entries.find((entry) => entry.question.id === condition?.questionId);
    if (
      !condition ||
      (source && isConditionSatisfied(condition, source.question, source.answer?.value))
    ) {
      entries.push({
        question,
        sourceQuestion: document.definition.questions[index] ?? question,
        answer: document.response.answers.find(({ questionId }) => questionId === question.id),
      });
    }
  }
  return entries;
}

function renderEntry(entry: DocumentEntry, document: ResponseDocument): string {
  const { question, answer } = entry;
  const label = renderLabel(entry);
  if (question.type === 'statement') {
    return `<section>${label}${renderParagraphs('body', question.body)}</section>`;
  }
  if (question.type === 'consent') {
    return `<section>${label}${renderConsent(question, answer, document)}</section>`;
  }
  const text = answer === undefined ? '' : formatAnswer(question, answer.value);
  if (question.type === 'long_text' && text.length > MAX_ROW_ANSWER_LENGTH) {
    return `<section>${label}${renderParagraphs('answer', text)}</section>`;
  }
  return `<section class="row">${label}<div>${renderAnswer(entry, document)}</div></section>`;
}

function renderLabel({ question, sourceQuestion }: DocumentEntry): string {
  const label = renderWithSource('label', question.label, sourceQuestion.label);
  return `<div class="question">${label}${renderLine('note', question.help)}</div>`;
}

function renderAnswer(entry: DocumentEntry, { imageUris }: ResponseDocument): string {
  const { question, sourceQuestion, answer } = entry;
  if (answer === undefined) {
    return renderLine('unanswered', 'Not answered');
  }
  switch (question.type) {
    case 'signature':
    case 'photo':
      return renderImage(question.type, imageUris, answer.attachmentPath);
    case 'rating':
    case 'nps':
      return renderScaleAnswer(question, answer.value);
    case 'date':
      return renderLine('answer', formatLongDate(String(answer.value)));
    default:
      return renderWithSource(
        'answer',
        formatAnswer(question, answer.value),
        formatAnswer(sourceQuestion, answer.value),
      );
  }
}

function renderScaleAnswer(question: ScaleQuestion, value: AnswerValue): string {
  const { minLabel, maxLabel } = question;
  const values = listScaleValues(question);
  return [
    renderLine('answer', `${formatAnswer(question, value)} out of ${values.at(-1)}`),
    renderLine('note', minLabel && `${values[0]} = ${minLabel}`),
    renderLine('note', maxLabel && `${values.at(-1)} = ${maxLabel}`),
  ].join('');
}

/** The agreement repeats the label and the response id, because it may be alone on its page. */
function renderConsent(
  question: ConsentQuestion,
  answer: Answer | undefined,
  { response, imageUris }: ResponseDocument,
): string {
  const body = renderParagraphs('body', question.body);
  if (answer === undefined) {
    return `${body}<div class="agreement">${renderLine('unanswered', 'No agreement recorded')}</div>`;
  }
  const details = [
    renderLine('agreed', response.status === 'complete' ? 'Agreed' : 'Agreed, but not submitted'),
    renderLine('label', question.label),
    renderLine('note', formatSubmissionTime(response)),
    renderLine('note', `Response ${response.id}`),
  ];
  const signature = renderImage('signature', imageUris, answer.attachmentPath);
  return `${body}<div class="agreement"><div>${details.join('')}</div>${signature}</div>`;
}

function renderWithSource(className: string, text: string, sourceText: string): string {
  return (
    renderLine(className, text) + (text === sourceText ? '' : renderLine('source-text', sourceText))
  );
}
