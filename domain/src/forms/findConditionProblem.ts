import { getQuestionRules, listCategories, type Condition, type Question } from '../questions';
import { localDateSchema } from '../time';
import { hasOperand, listConditionOperators } from './conditionOperators';

/** Returns a message for the admin if the condition of `question` cannot be evaluated. */
export function findConditionProblem(
  question: Question,
  questions: Question[],
): string | undefined {
  const { condition } = question;
  if (condition === undefined) {
    return undefined;
  }
  const sourceIndex = questions.findIndex(({ id }) => id === condition.questionId);
  const source = questions[sourceIndex];
  if (source === undefined) {
    return '“Show only if” uses a question that was deleted.';
  }
  if (sourceIndex >= questions.findIndex(({ id }) => id === question.id)) {
    return '“Show only if” uses a question that comes later.';
  }
  if (!listConditionOperators(source).includes(condition.operator)) {
    return `“Show only if” no longer suits the type of question ${sourceIndex + 1}.`;
  }
  if (hasOperand(condition.operator) && !isValidOperand(source, condition.value)) {
    return `Choose the answer to question ${sourceIndex + 1} that “Show only if” looks for.`;
  }
  return undefined;
}

function isValidOperand(source: Question, operand: Condition['value']): boolean {
  const categoryKeys = listCategories(source).map((category) => category.key);
  const isCategoryKey = categoryKeys.includes(String(operand));
  switch (getQuestionRules(source.type).operandKind) {
    case 'none':
      return false;
    case 'text':
      return typeof operand === 'string' && operand.trim() !== '';
    case 'number':
      return typeof operand === 'number' && (categoryKeys.length === 0 || isCategoryKey);
    case 'date':
      return localDateSchema.safeParse(operand).success;
    case 'category':
    case 'category_list':
      return isCategoryKey;
  }
}
