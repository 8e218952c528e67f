import { getQuestionRules, type Question } from '@form-kiosk/domain';

/** Returns the first publish problem among the fields that are particular to the question's type. */
export function findTypeProblem(question: Question): string | undefined {
  return getQuestionRules(question.type).listProblems?.(question)[0];
}
