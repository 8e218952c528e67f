import { getQuestionRules, isAnswerable, listCategoryKeys } from '../questions';
import type {
  AnswerValue,
  Condition,
  ConditionOperator,
  OperandKind,
  Question,
} from '../questions';
import { normalizeSearchText } from '../text';

const COMPARISON_OPERATORS: Record<OperandKind, ConditionOperator[]> = {
  none: [],
  text: ['equals', 'not_equals', 'contains'],
  number: ['equals', 'not_equals', 'less_than', 'greater_than'],
  date: ['equals', 'less_than', 'greater_than'],
  category: ['equals', 'not_equals'],
  category_list: ['includes', 'excludes'],
};

/** Returns the operators that a condition on the answer to `source` can use. */
export function listConditionOperators(source: Question): ConditionOperator[] {
  if (!isAnswerable(source)) {
    return [];
  }
  const { operandKind } = getQuestionRules(source.type);
  return [...COMPARISON_OPERATORS[operandKind], 'answered', 'not_answered'];
}

export function hasOperand(operator: ConditionOperator): boolean {
  return operator !== 'answered' && operator !== 'not_answered';
}

/** `answer` is the valid answer to `source`. Without one, only `not_answered` is satisfied. */
export function isConditionSatisfied(
  { operator, value: operand = '' }: Condition,
  source: Question,
  answer: AnswerValue | undefined,
): boolean {
  if (answer === undefined) {
    return operator === 'not_answered';
  }
  switch (operator) {
    case 'answered':
      return true;
    case 'not_answered':
      return false;
    case 'equals':
    case 'includes':
      return matchesOperand(source, answer, operand);
    case 'not_equals':
    case 'excludes':
      return !matchesOperand(source, answer, operand);
    case 'contains':
      return normalizeSearchText(String(answer)).includes(normalizeSearchText(String(operand)));
    case 'less_than':
      return compareWithOperand(answer, operand) < 0;
    case 'greater_than':
      return compareWithOperand(answer, operand) > 0;
  }
}

function matchesOperand(source: Question, answer: AnswerValue, operand: string | number): boolean {
  if (typeof answer === 'number') {
    return answer === operand;
  }
  if (typeof answer === 'string') {
    return normalizeSearchText(answer) === normalizeSearchText(String(operand));
  }
  return listCategoryKeys(source, answer).includes(String(operand));
}

/** Ordering operators apply to numbers and to `LocalDate` strings. */
function compareWithOperand(answer: AnswerValue, operand: string | number): number {
  return typeof answer === 'number'
    ? answer - Number(operand)
    : Date.parse(String(answer)) - Date.parse(String(operand));
}
