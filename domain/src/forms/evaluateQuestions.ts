import { parseAnswer, type AnswerInputs, type AnswerResult, type Question } from '../questions';
import { isConditionSatisfied } from './conditionOperators';

export interface EvaluatedQuestion {
  question: Question;
  result: AnswerResult;
}

/** Returns the questions that `inputs` make visible. A hidden question hides its dependents. */
export function listVisibleQuestions(
  questions: Question[],
  inputs: AnswerInputs,
  locale: string,
): Question[] {
  const visibleQuestions: Question[] = [];

  function isVisible({ condition }: Question): boolean {
    if (condition === undefined) {
      return true;
    }
    const source = visibleQuestions.find(({ id }) => id === condition.questionId);
    if (source === undefined) {
      return false;
    }
    const result = parseAnswer(source, inputs[source.id], locale);
    const answer = result.status === 'valid' ? result.value : undefined;
    return isConditionSatisfied(condition, source, answer);
  }

  for (const question of questions) {
    if (isVisible(question)) {
      visibleQuestions.push(question);
    }
  }
  return visibleQuestions;
}

/** Returns each visible question with the result of validating its input. */
export function evaluateQuestions(
  questions: Question[],
  inputs: AnswerInputs,
  locale: string,
): EvaluatedQuestion[] {
  return listVisibleQuestions(questions, inputs, locale).map((question) => ({
    question,
    result: parseAnswer(question, inputs[question.id], locale),
  }));
}
