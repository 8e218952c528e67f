import type { FormDefinition } from '../forms';
import type { GenerateId } from '../id';
import { createQuestion, listCategories, questionSchema } from '../questions';
import type { Question, QuestionType } from '../questions';
import { adaptCondition } from './conditionEdits';

interface TypeChange {
  question: Question;
  type: QuestionType;
  /** The question before each of its earlier type changes, oldest first. */
  history: Question[];
}

/**
 * Keeps each field that `type` also has, restores its other fields from `history`, and adapts the
 * conditions on the question.
 */
export function changeQuestionType(
  definition: FormDefinition,
  change: TypeChange,
  generateId: GenerateId,
): FormDefinition {
  const converted = convertQuestion(change, generateId);
  const questions = definition.questions.map((question) => {
    if (question.id === converted.id) {
      return converted;
    }
    return question.condition?.questionId === converted.id
      ? { ...question, condition: adaptCondition(question.condition, change.question, converted) }
      : question;
  });
  return { ...definition, questions };
}

function convertQuestion(
  { question, type, history }: TypeChange,
  generateId: GenerateId,
): Question {
  const fields = { ...createQuestion(type, generateId) };
  if (question.type === 'yes_no') {
    const options = listCategories(question).map(({ label }) => ({ id: generateId(), label }));
    Object.assign(fields, { options });
  }
  Object.assign(fields, ...history, question);
  // The schema strips the fields that `type` does not have.
  return questionSchema.parse({
    ...fields,
    type,
    required: question.required && type !== 'statement',
  });
}
