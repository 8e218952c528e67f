import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, type GenerateId } from '../../id';
import { countCodePoints } from '../../text';
import { acceptAnswer, EMPTY_ANSWER, rejectAnswer } from '../answer';
import type { AnswerInput, AnswerResult, AnswerValue } from '../answer';
import { LIMITS } from '../limits';
import { questionBaseSchema, type Category, type QuestionRules } from '../questionRules';
import { listLengthProblems } from '../textProblems';

/** The id of the "Other" option that `allowOther` adds. It is not an element of `options`. */
export const OTHER_OPTION_ID = 'other';
const MAX_OTHER_TEXT_LENGTH = 200;

const optionSchema = z.object({ id: idSchema, label: z.string() });

export const singleChoiceSchema = questionBaseSchema.extend({
  type: z.literal('single_choice'),
  options: z.array(optionSchema),
  allowOther: z.boolean().optional(),
});
export const multiChoiceSchema = singleChoiceSchema.extend({ type: z.literal('multi_choice') });

type SingleChoiceQuestion = z.infer<typeof singleChoiceSchema>;
type MultiChoiceQuestion = z.infer<typeof multiChoiceSchema>;
export type ChoiceQuestion = SingleChoiceQuestion | MultiChoiceQuestion;
export type ChoiceOption = z.infer<typeof optionSchema>;

function listCategories(question: ChoiceQuestion): Category[] {
  const categories = question.options.map(({ id, label }) => ({ key: id, label }));
  return question.allowOther
    ? [...categories, { key: OTHER_OPTION_ID, label: 'Other' }]
    : categories;
}

function listCategoryKeys(value: AnswerValue): string[] {
  return typeof value === 'object' ? value.optionIds : [];
}

function parseInput(question: ChoiceQuestion, input: AnswerInput): AnswerResult {
  if (input.kind !== 'choice' || input.optionIds.length === 0) {
    return EMPTY_ANSWER;
  }
  // The stored order is the order of the options, not the order of selection.
  const optionIds = listCategories(question)
    .map((category) => category.key)
    .filter((key) => input.optionIds.includes(key));
  const hasTooManySelections = question.type === 'single_choice' && optionIds.length > 1;
  if (optionIds.length !== input.optionIds.length || hasTooManySelections) {
    return rejectAnswer({ code: 'invalid_selection' });
  }
  if (!optionIds.includes(OTHER_OPTION_ID)) {
    return acceptAnswer({ optionIds });
  }

  const otherText = input.otherText?.trim() ?? '';
  if (otherText === '') {
    return rejectAnswer({ code: 'other_text_required' });
  }
  if (countCodePoints(otherText) > MAX_OTHER_TEXT_LENGTH) {
    return rejectAnswer({ code: 'text_too_long', maxLength: MAX_OTHER_TEXT_LENGTH });
  }
  return acceptAnswer({ optionIds, otherText });
}

function formatValue(value: AnswerValue, question: ChoiceQuestion): string {
  if (typeof value !== 'object') {
    return String(value);
  }
  const labels = question.options
    .filter((option) => value.optionIds.includes(option.id))
    .map((option) => option.label);
  if (value.otherText !== undefined) {
    labels.push(`Other: ${value.otherText}`);
  }
  return labels.join('; ');
}

function listProblems(question: ChoiceQuestion): string[] {
  if (question.options.length === 0) {
    return ['Add at least one option.'];
  }
  if (question.options.length > LIMITS.optionCount) {
    return [`A question can have at most ${LIMITS.optionCount} options.`];
  }
  const labels = listCategories(question).map((category) => category.label.trim());
  if (labels.includes('')) {
    return ['Fill in or remove the empty option.'];
  }
  const duplicateLabels = labels.filter((label, index) => labels.indexOf(label) !== index);
  return uniq([
    ...duplicateLabels.map((label) => `The option “${label}” appears more than once.`),
    ...labels.flatMap((label) => listLengthProblems('options', label, LIMITS.optionLabelLength)),
  ]);
}

function createOptions(generateId: GenerateId): ChoiceOption[] {
  return [{ id: generateId(), label: '' }];
}

const choiceRules = {
  isSearchable: true,
  parseInput,
  formatValue,
  listCategories,
  listCategoryKeys,
  listProblems,
};

export const singleChoiceRules: QuestionRules<SingleChoiceQuestion> = {
  ...choiceRules,
  operandKind: 'category',
  createQuestion: (base, generateId) => ({
    ...base,
    type: 'single_choice',
    options: createOptions(generateId),
  }),
};

export const multiChoiceRules: QuestionRules<MultiChoiceQuestion> = {
  ...choiceRules,
  operandKind: 'category_list',
  createQuestion: (base, generateId) => ({
    ...base,
    type: 'multi_choice',
    options: createOptions(generateId),
  }),
};
