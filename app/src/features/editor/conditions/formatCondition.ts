import { findQuestion, getQuestionNumber, hasOperand, listOperands } from '@form-kiosk/domain';
import type { Condition, ConditionOperator, FormDefinition, Question } from '@form-kiosk/domain';
import { formatDate } from '../../../ui';

const OPERATOR_LABELS: Record<ConditionOperator, string> = {
  equals: 'is',
  not_equals: 'is not',
  includes: 'includes',
  excludes: 'doesn’t include',
  contains: 'contains',
  less_than: 'is less than',
  greater_than: 'is more than',
  answered: 'is answered',
  not_answered: 'is skipped',
};

const DATE_OPERATOR_LABELS = {
  ...OPERATOR_LABELS,
  less_than: 'is before',
  greater_than: 'is after',
};

export function formatOperator(operator: ConditionOperator, source: Question): string {
  return (source.type === 'date' ? DATE_OPERATOR_LABELS : OPERATOR_LABELS)[operator];
}

/** Returns `Only if “A meeting”` or `Only if Q4 is less than 3` for a valid `condition`. */
export function formatCondition(condition: Condition, definition: FormDefinition): string {
  const { questionId, operator, value } = condition;
  const source = findQuestion(definition, questionId);
  if (source === undefined) {
    throw new Error(`Condition source not found: questionId=${questionId}`);
  }
  const prefix = `Only if Q${getQuestionNumber(definition, questionId)} ${formatOperator(operator, source)}`;
  if (!hasOperand(operator)) {
    return prefix;
  }
  if (typeof value !== 'string') {
    return `${prefix} ${value}`;
  }
  if (source.type === 'date') {
    return `${prefix} ${formatDate(value)}`;
  }
  const label = listOperands(source).find((operand) => operand.value === value)?.label ?? value;
  return operator === 'equals' || operator === 'includes'
    ? `Only if “${label}”`
    : `${prefix} “${label}”`;
}
