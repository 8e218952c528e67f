import { isConditionSatisfied, type FormDefinition } from '../forms';
import { translateDefinition } from '../languages';
import type { Question } from '../questions';
import type { Answer, FormResponse } from './response';

export interface ResponseEntry {
  question: Question;
  answer: Answer | undefined;
  /** False for an unanswered question after the one at which a partial response was abandoned. */
  isReached: boolean;
}

/** Returns the questions in the respondent's language, except those that a condition hid. */
export function listResponseEntries(
  definition: FormDefinition,
  response: FormResponse,
): ResponseEntry[] {
  const { questions } = translateDefinition(definition, response.language);
  const answersByQuestionId = new Map(response.answers.map((item) => [item.questionId, item]));
  const entriesByQuestionId = new Map<string, ResponseEntry>();

  function isVisible({ condition }: Question): boolean {
    if (condition === undefined) {
      return true;
    }
    const source = entriesByQuestionId.get(condition.questionId);
    return (
      source !== undefined && isConditionSatisfied(condition, source.question, source.answer?.value)
    );
  }

  let isAfterDropOff = false;
  for (const question of questions) {
    const answer = answersByQuestionId.get(question.id);
    if (answer !== undefined || isVisible(question)) {
      const isReached = answer !== undefined || !isAfterDropOff;
      entriesByQuestionId.set(question.id, { question, answer, isReached });
    }
    isAfterDropOff ||= question.id === response.dropOffQuestionId;
  }
  return [...entriesByQuestionId.values()];
}
