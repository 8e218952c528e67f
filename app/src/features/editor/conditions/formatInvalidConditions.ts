import { getQuestionNumber, type FormDefinition, type Question } from '@form-kiosk/domain';

/** Names the `questions` whose condition cannot be evaluated. */
export function formatInvalidConditions(definition: FormDefinition, questions: Question[]): string {
  const [first] = questions;
  return first !== undefined && questions.length === 1
    ? `“Show only if” on question ${getQuestionNumber(definition, first.id)} needs fixing.`
    : `“Show only if” on ${questions.length} questions needs fixing.`;
}
