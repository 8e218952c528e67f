import { formatAnswer, getQuestionRules, type Question } from '../questions';
import { normalizeDigits, normalizeSearchText } from '../text';
import { listAnsweredQuestions, type Answer, type AnsweredQuestion } from './response';

/** Seven or more digits, with or without the separators of a phone number. */
const PHONE_NUMBERS = /\d(?:[ ().-]{0,3}\d){6,}/g;

/** Returns the normalized text of the searchable answers, one line per answer. */
export function buildSearchText(questions: Question[], answers: Answer[]): string {
  return listSearchableAnswers(questions, answers)
    .map(({ question, answer }) => buildSearchLine(formatAnswer(question, answer.value)))
    .join('\n');
}

export function listSearchableAnswers(
  questions: Question[],
  answers: Answer[],
): AnsweredQuestion[] {
  return listAnsweredQuestions(questions, answers).filter(
    ({ question }) => getQuestionRules(question.type).isSearchable,
  );
}

/** Appends the digits of each phone number, so that it matches however a query groups them. */
export function buildSearchLine(text: string): string {
  const normalizedText = normalizeAnswerText(text);
  const phoneNumbers = (normalizedText.match(PHONE_NUMBERS) ?? []).map(removeNonDigits);
  return [normalizedText, ...phoneNumbers].join(' ');
}

export function normalizeAnswerText(text: string): string {
  return normalizeSearchText(normalizeDigits(text));
}

export function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}
