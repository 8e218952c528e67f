import { compact } from 'es-toolkit';
import { isAnswerable, LIMITS, listQuestionProblems } from '../questions';
import { listLengthProblems, listRequiredTextProblems } from '../questions/textProblems';
import { findConditionProblem } from './findConditionProblem';
import type { FormDefinition } from './formDefinition';

export interface PublishProblem {
  /** Absent if the problem concerns the form as a whole. */
  questionId?: string;
  message: string;
}

export function listPublishProblems(definition: FormDefinition): PublishProblem[] {
  const { questions } = definition;
  const questionProblems = questions.flatMap((question) =>
    compact([...listQuestionProblems(question), findConditionProblem(question, questions)]).map(
      (message) => ({ questionId: question.id, message }),
    ),
  );
  return [...listFormProblems(definition).map((message) => ({ message })), ...questionProblems];
}

function listFormProblems({ title, description, questions }: FormDefinition): string[] {
  const messages = [
    ...listRequiredTextProblems('form title', title, LIMITS.titleLength),
    ...listLengthProblems('description', description, LIMITS.descriptionLength),
  ];
  if (!questions.some(isAnswerable)) {
    messages.push('Add at least one question that people can answer.');
  }
  if (questions.length > LIMITS.questionCount) {
    messages.push(`A form can have at most ${LIMITS.questionCount} questions.`);
  }
  return messages;
}
