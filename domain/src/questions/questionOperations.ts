import type { GenerateId } from '../id';
import { EMPTY_ANSWER, rejectAnswer } from './answer';
import type { AnswerInput, AnswerResult, AnswerValue } from './answer';
import { LIMITS } from './limits';
import { getQuestionRules, type Question, type QuestionType } from './question';
import type { Category } from './questionRules';
import { listLengthProblems, listRequiredTextProblems } from './textProblems';

export function createQuestion(type: QuestionType, generateId: GenerateId): Question {
  const base = { id: generateId(), label: '', required: false };
  return getQuestionRules(type).createQuestion(base, generateId);
}

export function isAnswerable(question: Question): boolean {
  return question.type !== 'statement';
}

/** Validates `input`. `locale` is a BCP 47 tag and resolves the decimal separator. */
export function parseAnswer(
  question: Question,
  input: AnswerInput | undefined,
  locale: string,
): AnswerResult {
  const rules = getQuestionRules(question.type);
  const result = input === undefined ? EMPTY_ANSWER : rules.parseInput(question, input, locale);
  if (result.status === 'empty' && isAnswerRequired(question, input)) {
    return rejectAnswer({ code: 'required' });
  }
  return result;
}

/** A required photo does not block a respondent who cannot take one. */
function isAnswerRequired(question: Question, input: AnswerInput | undefined): boolean {
  const isWaived = question.type === 'photo' && input?.kind === 'camera_unavailable';
  return question.required && isAnswerable(question) && !isWaived;
}

/** Returns the answer as plain text, as it appears in exports. */
export function formatAnswer(question: Question, value: AnswerValue): string {
  return getQuestionRules(question.type).formatValue?.(value, question) ?? String(value);
}

/** Returns an empty array for types whose answers are not counted by value. */
export function listCategories(question: Question): Category[] {
  return getQuestionRules(question.type).listCategories?.(question) ?? [];
}

/** Returns the keys of the categories that `value` selects. They never contain typed text. */
export function listCategoryKeys(question: Question, value: AnswerValue): string[] {
  return getQuestionRules(question.type).listCategoryKeys?.(value) ?? [];
}

/** Returns a message for each field of `question` that blocks Publish, except its condition. */
export function listQuestionProblems(question: Question): string[] {
  return [
    ...listRequiredTextProblems('question', question.label, LIMITS.labelLength),
    ...listLengthProblems('help text', question.help, LIMITS.helpLength),
    ...listLengthProblems('section title', question.sectionTitle, LIMITS.sectionTitleLength),
    ...(getQuestionRules(question.type).listProblems?.(question) ?? []),
  ];
}
