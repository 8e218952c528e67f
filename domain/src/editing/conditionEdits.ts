import { findConditionProblem, hasOperand, listConditionOperators } from '../forms';
import type { FormDefinition } from '../forms';
import { getQuestionRules, isAnswerable, listCategories } from '../questions';
import type { Condition, ConditionOperator, Question } from '../questions';

/** The operators that have the same meaning for one selection and for several. */
const EQUIVALENT_OPERATORS: Partial<Record<ConditionOperator, ConditionOperator>> = {
  equals: 'includes',
  includes: 'equals',
  not_equals: 'excludes',
  excludes: 'not_equals',
};

interface Operand {
  value: string | number;
  label: string;
}

/** Returns the questions whose answer a condition of question `questionId` can use. */
export function listConditionSources(
  { questions }: FormDefinition,
  questionId: string,
): Question[] {
  const index = questions.findIndex(({ id }) => id === questionId);
  return questions.slice(0, Math.max(index, 0)).filter(isAnswerable);
}

/** Returns an empty array if the operand is typed rather than selected. */
export function listOperands(source: Question): Operand[] {
  const isNumeric = getQuestionRules(source.type).operandKind === 'number';
  return listCategories(source).map(({ key, label }) => ({
    value: isNumeric ? Number(key) : key,
    label,
  }));
}

/** `operator` and `value` default to the first ones that suit `source`. */
export function createCondition(
  source: Question,
  operator = listConditionOperators(source)[0] ?? 'answered',
  value = listOperands(source)[0]?.value,
): Condition {
  return { questionId: source.id, operator, value: hasOperand(operator) ? value : undefined };
}

/** Keeps the meaning of `condition` where possible after its source question changed its type. */
export function adaptCondition(
  condition: Condition,
  previousSource: Question,
  source: Question,
): Condition {
  const operator = listConditionOperators(source).find(
    (candidate) =>
      candidate === condition.operator || candidate === EQUIVALENT_OPERATORS[condition.operator],
  );
  const previousOperand = listOperands(previousSource).find(
    ({ value }) => value === condition.value,
  );
  const operands = listOperands(source);
  const operand =
    operands.find(({ value }) => value === condition.value) ??
    operands.find(({ label }) => label === (previousOperand?.label ?? condition.value));
  // An option id is valid text, so it would remain as an operand that no answer matches.
  const isText = getQuestionRules(source.type).operandKind === 'text';
  const value = isText ? previousOperand?.label : operand?.value;
  return {
    ...condition,
    operator: operator ?? condition.operator,
    value: value ?? condition.value,
  };
}

/** Returns the questions whose condition cannot be evaluated. */
export function listQuestionsWithInvalidCondition({ questions }: FormDefinition): Question[] {
  return questions.filter((question) => findConditionProblem(question, questions) !== undefined);
}
