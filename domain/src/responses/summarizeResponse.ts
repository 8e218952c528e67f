import { formatAnswer, type Question, type QuestionType } from '../questions';
import { listSearchableAnswers } from './buildSearchText';
import { findSearchMatch } from './findSearchMatch';
import { ANSWERED_METRIC } from './listCounterKeys';
import { parseSearchTerms, type SearchTerm } from './parseSearchTerms';
import { listAnsweredQuestions, type AnsweredQuestion, type FormResponse } from './response';
import type { ResponseQuery } from './responseQuery';

const TEXT_TYPES: QuestionType[] = ['short_text', 'long_text'];
const CONTACT_TYPES: QuestionType[] = ['email', 'phone'];
const SUBTITLE_ANSWER_COUNT = 2;

/** Two lines that identify a response in a list. */
interface ResponseSummary {
  /** The first text answer, or the first answer if there is none. */
  title: string;
  /** The answer that the list's query selects, where the respondent stopped, or further answers. */
  subtitle: string;
}

export interface SummaryOptions {
  searchTerms: SearchTerm[];
  /** The question whose answer the summary must include. */
  questionId?: string;
}

export function buildSummaryOptions({ searchText = '', counter }: ResponseQuery): SummaryOptions {
  return {
    searchTerms: parseSearchTerms(searchText),
    questionId: counter?.metrics.includes(ANSWERED_METRIC) ? counter.questionId : undefined,
  };
}

export function summarizeResponse(
  questions: Question[],
  response: FormResponse,
  { searchTerms, questionId }: SummaryOptions = { searchTerms: [] },
): ResponseSummary {
  const answered = listAnsweredQuestions(questions, response.answers);
  const titleAnswer =
    answered.find(({ question }) => TEXT_TYPES.includes(question.type)) ??
    answered.find(isContactAnswer) ??
    answered[0];
  const title = titleAnswer === undefined ? 'No answers' : formatPreview(titleAnswer);
  const otherAnswers = response.answers.filter((answer) => answer !== titleAnswer?.answer);

  const selectedAnswer =
    answered.find((item) => item !== titleAnswer && item.question.id === questionId) ??
    listSearchableAnswers(questions, otherAnswers).find(
      (item) => findSearchMatch(formatPreview(item), searchTerms) !== undefined,
    );
  if (selectedAnswer !== undefined) {
    return { title, subtitle: formatPreview(selectedAnswer) };
  }
  const dropOffIndex = questions.findIndex(({ id }) => id === response.dropOffQuestionId);
  if (dropOffIndex !== -1) {
    return { title, subtitle: `Stopped at question ${dropOffIndex + 1}` };
  }
  return { title, subtitle: formatSubtitle(listAnsweredQuestions(questions, otherAnswers)) };
}

function isContactAnswer({ question }: AnsweredQuestion): boolean {
  return CONTACT_TYPES.includes(question.type);
}

/** Contact details come last, because they are long and repeat the name. */
function formatSubtitle(answered: AnsweredQuestion[]): string {
  return [...answered.filter((item) => !isContactAnswer(item)), ...answered.filter(isContactAnswer)]
    .slice(0, SUBTITLE_ANSWER_COUNT)
    .map(formatPreview)
    .join(' · ');
}

/** Returns one line that is meaningful without the question's label. */
function formatPreview({ question, answer }: AnsweredQuestion): string {
  const text = formatAnswer(question, answer.value).replace(/\s+/g, ' ');
  switch (question.type) {
    case 'rating':
      return `${text} of ${question.ratingMax} stars`;
    case 'nps':
      return `${text} out of 10`;
    case 'signature':
      return 'Signed';
    case 'consent':
      return 'Agreed';
    case 'photo':
      return 'Photo';
    default:
      return text;
  }
}
