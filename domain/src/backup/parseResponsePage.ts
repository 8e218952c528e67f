import { attempt, isSubset } from 'es-toolkit';
import type { FormVersion } from '../forms';
import { listCategories, listScaleValues } from '../questions';
import type { AnswerValue, ChoiceQuestion, Question } from '../questions';
import { listAnsweredQuestions, type AnsweredQuestion, type FormResponse } from '../responses';
import { localDateSchema } from '../time';
import { responsePageSchema } from './backupFormat';
import { hasDuplicates } from './hasDuplicates';

const ATTACHMENT_TYPES: Question['type'][] = ['signature', 'consent', 'photo'];

/** Returns `undefined` unless every response is well formed and matches its element of `versions`. */
export function parseResponsePage(
  json: string,
  versions: FormVersion[],
): FormResponse[] | undefined {
  const [, content] = attempt((): unknown => JSON.parse(json));
  const responses = responsePageSchema.safeParse(content).data;
  if (responses === undefined || hasDuplicates(responses.map(({ id }) => id))) {
    return undefined;
  }
  return responses.every((response) => matchesVersion(response, versions)) ? responses : undefined;
}

function matchesVersion(response: FormResponse, versions: FormVersion[]): boolean {
  const version = versions.find(({ id }) => id === response.versionId);
  if (version?.formId !== response.formId) {
    return false;
  }
  const { questions } = version.definition;
  const answeredQuestions = listAnsweredQuestions(questions, response.answers);
  return (
    // The lengths differ if an answer is repeated or its question is unknown.
    answeredQuestions.length === response.answers.length &&
    answeredQuestions.every(matchesQuestion) &&
    hasValidDropOff(response, questions)
  );
}

function hasValidDropOff(response: FormResponse, questions: Question[]): boolean {
  const { status, dropOffQuestionId } = response;
  return (
    dropOffQuestionId === null ||
    (status === 'partial' && questions.some(({ id }) => id === dropOffQuestionId))
  );
}

function matchesQuestion({ question, answer }: AnsweredQuestion): boolean {
  const hasValidAttachment =
    answer.attachmentPath === null || ATTACHMENT_TYPES.includes(question.type);
  return hasValidAttachment && matchesType(question, answer.value);
}

/** Ignores input rules such as patterns, so that a stricter rule never invalidates an old backup. */
function matchesType(question: Question, value: AnswerValue): boolean {
  switch (question.type) {
    case 'short_text':
    case 'long_text':
    case 'email':
    case 'phone':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'date':
      return localDateSchema.safeParse(value).success;
    case 'yes_no':
      return typeof value === 'boolean';
    case 'single_choice':
    case 'multi_choice':
      return typeof value === 'object' && isValidSelection(question, value.optionIds);
    case 'rating':
    case 'nps':
      return typeof value === 'number' && listScaleValues(question).includes(value);
    case 'signature':
    case 'consent':
    case 'photo':
      return value === true;
    case 'statement':
      return false;
  }
}

function isValidSelection(question: ChoiceQuestion, optionIds: string[]): boolean {
  const knownIds = listCategories(question).map(({ key }) => key);
  const hasValidCount =
    question.type === 'single_choice' ? optionIds.length === 1 : optionIds.length > 0;
  return hasValidCount && !hasDuplicates(optionIds) && isSubset(knownIds, optionIds);
}
