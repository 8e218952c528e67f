import {
  findConditionProblem,
  getDisplayTitle,
  isValidPattern,
  listQuestionProblems,
  type FormDefinition,
  type Question,
} from '@form-kiosk/domain';

/** Returns a working copy with whatever is unfinished replaced, so that every page can be passed. */
export function buildPreviewDefinition(definition: FormDefinition): FormDefinition {
  const questions = definition.questions.map((question) => {
    const hasBrokenCondition = findConditionProblem(question, definition.questions) !== undefined;
    const completedQuestion = completeQuestion({
      ...question,
      label: question.label.trim() || 'Untitled question',
      condition: hasBrokenCondition ? undefined : question.condition,
    });
    // A question with a remaining problem, such as a minimum above its maximum, may have no valid answer.
    const hasProblem = listQuestionProblems(completedQuestion).length > 0;
    return hasProblem ? { ...completedQuestion, required: false } : completedQuestion;
  });
  return { ...definition, title: getDisplayTitle(definition), questions };
}

function completeQuestion(question: Question): Question {
  if ('options' in question) {
    const options = question.options.map(({ id, label }, index) => ({
      id,
      label: label.trim() || `Option ${index + 1}`,
    }));
    return { ...question, options };
  }
  if ('pattern' in question && !isValidPattern(question.pattern ?? '')) {
    return { ...question, pattern: undefined };
  }
  return question;
}
