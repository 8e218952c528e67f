import { mapValues, takeWhile } from 'es-toolkit';
import type { FormDefinition } from '../forms';
import type { Question } from '../questions';
import { findQuestion } from './questionEdits';

/** Returns an empty string for a question outside any section. */
export function getSectionTitle(question: Question | undefined): string {
  return question?.sectionTitle ?? '';
}

export function assignSection(question: Question, title: string): Question {
  return getSectionTitle(question) === title
    ? question
    : { ...question, sectionTitle: title || undefined };
}

/** Assigns `title` to the questions from `firstQuestionId` to the end of their current section. */
export function startSection(
  definition: FormDefinition,
  firstQuestionId: string,
  title: string,
): FormDefinition {
  const startIndex = definition.questions.findIndex(({ id }) => id === firstQuestionId);
  if (startIndex === -1) {
    return definition;
  }
  const currentTitle = getSectionTitle(definition.questions[startIndex]);
  const members = takeWhile(
    definition.questions.slice(startIndex),
    (question) => getSectionTitle(question) === currentTitle,
  );
  const questions = definition.questions.map((question) =>
    members.includes(question) ? assignSection(question, title) : question,
  );
  return { ...definition, questions };
}

/** The translations of the previous title carry over, and become outdated. */
export function renameSection(
  definition: FormDefinition,
  firstQuestionId: string,
  title: string,
): FormDefinition {
  const previousTitle = getSectionTitle(findQuestion(definition, firstQuestionId));
  const translations = mapValues(definition.translations, (translation = {}) => {
    const entry = translation[`section.${previousTitle}`];
    return entry === undefined ? translation : { [`section.${title}`]: entry, ...translation };
  });
  return { ...startSection(definition, firstQuestionId, title), translations };
}

/** The section's questions join the section above. */
export function removeSection(definition: FormDefinition, firstQuestionId: string): FormDefinition {
  const startIndex = definition.questions.findIndex(({ id }) => id === firstQuestionId);
  const titleAbove = getSectionTitle(definition.questions[startIndex - 1]);
  return startSection(definition, firstQuestionId, titleAbove);
}
