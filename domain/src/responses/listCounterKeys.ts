import { listCategories, listCategoryKeys, type Question } from '../questions';
import { listAnsweredQuestions, type FormResponse } from './response';

/** Metrics that are not category keys. No category key contains a colon. */
export const ANSWERED_METRIC = ':answered';
export const DROP_OFF_METRIC = ':drop_off';

export interface CounterKey {
  questionId: string;
  /** `ANSWERED_METRIC`, `DROP_OFF_METRIC` or a category key. */
  metric: string;
}

/** Returns every metric that a counter of `question` can have. */
export function listQuestionMetrics(question: Question): string[] {
  return [ANSWERED_METRIC, DROP_OFF_METRIC, ...listCategories(question).map(({ key }) => key)];
}

/** Returns each question counter to which `response` contributes 1. */
export function listCounterKeys(questions: Question[], response: FormResponse): CounterKey[] {
  const keys = listAnsweredQuestions(questions, response.answers).flatMap(({ question, answer }) =>
    [ANSWERED_METRIC, ...listCategoryKeys(question, answer.value)].map((metric) => ({
      questionId: question.id,
      metric,
    })),
  );
  if (response.dropOffQuestionId !== null) {
    keys.push({ questionId: response.dropOffQuestionId, metric: DROP_OFF_METRIC });
  }
  return keys;
}
