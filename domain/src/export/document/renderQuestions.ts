import { escape } from 'es-toolkit';
import type { Question } from '../../questions';
import { listResponseEntries, type ResponseEntry } from '../../responses';
import { formatSubmissionTime } from './formatDocumentTime';
import { renderImage, renderLine, renderParagraphs, renderWithSource } from './htmlElements';
import { renderAnswer } from './renderAnswer';
import type { ResponseDocument } from './ResponseDocument';

/** A longer answer uses the full page width and may continue on the next page. */
const MAX_ROW_ANSWER_LENGTH = 200;

/** Omits the questions that a condition hid, and the statements that the respondent never reached. */
export function renderQuestions(document: ResponseDocument): string {
  const { definition, response } = document;
  if (response.status === 'partial' && response.answers.length === 0) {
    return `<section>${renderLine('unanswered', 'The answers of this unfinished response were not kept.')}</section>`;
  }
  const entries = listResponseEntries(definition, response).filter(
    ({ question, isReached }) => isReached || question.type !== 'statement',
  );
  const blocks = entries.map((entry, index) => {
    const sectionTitle = entry.question.sectionTitle ?? '';
    const isSectionStart = sectionTitle !== (entries[index - 1]?.question.sectionTitle ?? '');
    const heading = isSectionStart ? `<h2><bdi>${escape(sectionTitle)}</bdi></h2>` : '';
    return heading + renderEntry(entry, document);
  });
  return blocks.join('\n');
}

function renderEntry(entry: ResponseEntry, document: ResponseDocument): string {
  const { question, answer, isReached } = entry;
  const sourceQuestion =
    document.definition.questions.find(({ id }) => id === question.id) ?? question;
  const label = renderLabel(question, sourceQuestion);
  if ('body' in question && isReached) {
    const agreement = question.type === 'consent' ? renderAgreement(entry, document) : '';
    return `<section>${label}${renderParagraphs('body', question.body)}${agreement}</section>`;
  }
  if (typeof answer?.value === 'string' && answer.value.length > MAX_ROW_ANSWER_LENGTH) {
    return `<section>${label}${renderParagraphs('answer', answer.value)}</section>`;
  }
  const content =
    answer === undefined
      ? renderLine('unanswered', isReached ? 'No answer' : 'Not reached')
      : renderAnswer({ question, answer }, sourceQuestion, document);
  return `<section class="row">${label}<div>${content}</div></section>`;
}

function renderLabel(question: Question, sourceQuestion: Question): string {
  const label = renderWithSource('label', question.label, sourceQuestion.label);
  return `<div class="question">${label}${renderLine('note', question.help)}</div>`;
}

/** Repeats the label and the response id, because the agreement may be alone on its page. */
function renderAgreement({ question, answer }: ResponseEntry, document: ResponseDocument): string {
  if (answer === undefined) {
    return `<div class="agreement">${renderLine('decision', 'Not agreed')}</div>`;
  }
  const { response, imageUris, translateControl, translateSourceControl } = document;
  const details = [
    renderWithSource('decision agreed', translateControl('agree'), translateSourceControl('agree')),
    renderLine('label', question.label),
    renderLine('label', response.status === 'partial' ? 'The form was not submitted.' : ''),
    renderLine('note', formatSubmissionTime(response)),
    renderLine('note', `Response ${response.id}`),
  ];
  const signature = renderImage('signature', imageUris, answer.attachmentPath);
  return `<div class="agreement"><div>${details.join('')}</div>${signature}</div>`;
}
