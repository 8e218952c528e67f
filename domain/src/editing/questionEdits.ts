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

/**
 * Inserts `question` after `previousQuestionId`, or at the end. Without a section title of its
 * own, it joins the section of the question above it.
 */
export function addQuestion(
  definition: FormDefinition,
  question: Question,
  previousQuestionId?: string,
): FormDefinition {
  const { questions } = definition;
  const previous = findQuestion(definition, previousQuestionId) ?? questions.at(-1);
  const index = previous === undefined ? 0 : questions.indexOf(previous) + 1;
  const sectionTitle = question.sectionTitle ?? previous?.sectionTitle;
  return { ...definition, questions: insertItem(questions, index, { ...question, sectionTitle }) };
}

/** Replaces the question with the id of `edited`. The others keep their object identity. */
export function updateQuestion(definition: FormDefinition, edited: Question): FormDefinition {
  const questions = definition.questions.map((question) =>
    question.id === edited.id ? edited : question,
  );
  return { ...definition, questions };
}

/** Undoes a deletion or a move: the question regains its index and its section in `previous`. */
export function restoreQuestion(
  definition: FormDefinition,
  previous: FormDefinition,
  questionId: string,
): FormDefinition {
  const original = findQuestion(previous, questionId);
  if (original === undefined) {
    throw new Error(`Question not found in the previous definition: questionId=${questionId}`);
  }
  const question = findQuestion(definition, questionId) ?? original;
  const questions = insertItem(
    removeQuestion(definition, questionId).questions,
    previous.questions.indexOf(original),
    { ...question, sectionTitle: original.sectionTitle },
  );
  return { ...definition, questions };
}

/**
 * Keeps the question's translations and the conditions on it, so that `restoreQuestion` is the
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
