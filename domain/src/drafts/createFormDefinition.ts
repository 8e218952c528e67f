import { uniq } from 'es-toolkit';
import { createBlankDefinition, DEFAULT_FORM_TITLE, type FormDefinition } from '../forms';
import type { GenerateId } from '../id';
import { LIMITS, questionSchema, type Question } from '../questions';
import { fitText } from './fitText';
import type { GeneratedForm, GeneratedQuestion } from './generatedForm';

const OTHER_OPTION = /^other\W{0,4}((please )?(specify|describe|state|explain)\W{0,4})?$/i;
const UNLABELLED_OPTION = /^[-–—.]$/;

/** `form` comes from `parseModelOutput` or `parseQuestionText`, which enforce the limits. */
export function createFormDefinition(form: GeneratedForm, generateId: GenerateId): FormDefinition {
  return {
    ...createBlankDefinition(),
    title: form.title ?? DEFAULT_FORM_TITLE,
    questions: form.questions.map((question) => convertQuestion(question, generateId)),
  };
}

function convertQuestion(question: GeneratedQuestion, generateId: GenerateId): Question {
  const labels = uniq((question.options ?? []).map(labelScalePoint));
  const fixedLabels = labels.filter((label) => !OTHER_OPTION.test(label));
  const allowOther = fixedLabels.length > 0 && fixedLabels.length < labels.length;
  // The schema strips the fields that `question.type` does not have.
  return questionSchema.parse({
    ...question,
    id: generateId(),
    options: (allowOther ? fixedLabels : labels).map((label) => ({ id: generateId(), label })),
    allowOther,
  });
}

/** Printed scales show a dash between labelled points, and each option needs a distinct label. */
function labelScalePoint(option: string, index: number, options: string[]): string {
  const isInterior = index > 0 && index < options.length - 1;
  return isInterior && UNLABELLED_OPTION.test(option)
    ? fitText(`${options[index - 1]} – ${options[index + 1]}`, LIMITS.optionLabelLength)
    : option;
}
