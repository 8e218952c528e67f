import { formatAnswer, getQuestionRules, type Question } from '../questions';
import { normalizeSearchText } from '../text';
import { listAnsweredQuestions, type Answer, type AnsweredQuestion } from './response';

/** Returns the normalized text of the searchable answers, one line per answer. */
export function buildSearchText(questions: Question[], answers: Answer[]): string {
  return listAnsweredQuestions(questions, answers)
    .filter(({ question }) => getQuestionRules(question.type).isSearchable)
    .map(buildAnswerSearchText)
    .join('\n');
}

function buildAnswerSearchText({ question, answer }: AnsweredQuestion): string {
  const text = normalizeSearchText(formatAnswer(question, answer.value));
  // Without its spaces, a phone number matches however the query groups the digits.
  return question.type === 'phone' ? text.replaceAll(' ', '') : text;
}
