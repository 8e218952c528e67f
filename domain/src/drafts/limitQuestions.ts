import { sortBy } from 'es-toolkit';
import type { GeneratedQuestion } from './generatedForm';

/** Returns the `maxQuestionCount` that Shorten requests for a draft of `questionCount` questions. */
export function getShortenedQuestionCount(questionCount: number): number {
  return Math.max(1, Math.floor(questionCount / 2));
}

/** Keeps signatures, then required questions, then the earliest others, in their original order. */
export function limitQuestions(
  questions: GeneratedQuestion[],
  maxQuestionCount: number,
): GeneratedQuestion[] {
  const entries = questions.map((question, index) => ({
    question,
    index,
    rank: getRank(question),
  }));
  const keptEntries = sortBy(entries, ['rank', 'index']).slice(0, maxQuestionCount);
  return sortBy(keptEntries, ['index']).map((entry) => entry.question);
}

function getRank({ type, required }: GeneratedQuestion): number {
  if (type === 'signature') {
    return 0;
  }
  if (type === 'statement') {
    return 3;
  }
  return required ? 1 : 2;
}
