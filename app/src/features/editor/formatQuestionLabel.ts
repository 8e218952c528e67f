import { getQuestionNumber, type FormDefinition, type Question } from '@form-kiosk/domain';

export function formatQuestionLabel(question: Question): string {
  return question.label.trim() || 'Untitled question';
}

/** Returns `4. What brings you in today?`. */
export function formatNumberedLabel(definition: FormDefinition, question: Question): string {
  return `${getQuestionNumber(definition, question.id)}. ${formatQuestionLabel(question)}`;
}
