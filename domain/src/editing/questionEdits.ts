import { toMerged } from 'es-toolkit';
import { copyDefinition, type FormDefinition } from '../forms';
import type { GenerateId } from '../id';
import type { Question } from '../questions';
import { insertItem } from './arrayEdits';

export function findQuestion(
  { questions }: FormDefinition,
  questionId: string | undefined,
): Question | undefined {
  return questions.find(({ id }) => id === questionId);
}

/** Returns the one-based position of the question, or 0 if `definition` does not contain it. */
export function getQuestionNumber({ questions }: FormDefinition, questionId: string): number {
  return questions.findIndex(({ id }) => id === questionId) + 1;
}

export function insertQuestion(
  definition: FormDefinition,
  index: number,
  question: Question,
): FormDefinition {
  return { ...definition, questions: insertItem(definition.questions, index, question) };
}

/** Every other question keeps its object identity. */
export function updateQuestion(
  definition: FormDefinition,
  questionId: string,
  update: (question: Question) => Question,
): FormDefinition {
  const questions = definition.questions.map((question) =>
    question.id === questionId ? update(question) : question,
  );
  return { ...definition, questions };
}

/**
 * Keeps the question's translations and the conditions on it, so that `insertQuestion` is the
 * inverse. Until then those conditions are publish problems.
 */
export function removeQuestion(definition: FormDefinition, questionId: string): FormDefinition {
  return { ...definition, questions: definition.questions.filter(({ id }) => id !== questionId) };
}

/** Inserts a copy after the question, with new ids and with its translations. */
export function duplicateQuestion(
  definition: FormDefinition,
  questionId: string,
  generateId: GenerateId,
): FormDefinition {
  const originals = definition.questions.filter(({ id }) => id === questionId);
  const copy = copyDefinition({ ...definition, questions: originals }, generateId);
  return {
    ...definition,
    questions: definition.questions.flatMap((question) =>
      question.id === questionId ? [question, ...copy.questions] : [question],
    ),
    translations: toMerged(definition.translations, copy.translations),
  };
}
