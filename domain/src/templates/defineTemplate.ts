import type { FormDefinition } from '../forms';
import type { ChoiceOption, Condition } from '../questions';

/** A template's ids are readable names. `copyDefinition` replaces them when it becomes a form. */
export interface FormTemplate {
  summary: string;
  definition: FormDefinition;
}

type TemplateSource = Pick<FormDefinition, 'title' | 'description' | 'questions'> & {
  summary: string;
};

export function defineTemplate({ summary, ...content }: TemplateSource): FormTemplate {
  return { summary, definition: { ...content, language: 'en', translations: {} } };
}

/** The option ids are `<questionId>-1`, `<questionId>-2` and so on. */
export function defineOptions(questionId: string, labels: string[]): ChoiceOption[] {
  return labels.map((label, index) => ({ id: `${questionId}-${index + 1}`, label }));
}

export function defineSection(
  sectionTitle: string,
  questions: FormDefinition['questions'],
): FormDefinition['questions'] {
  return questions.map((question) => ({ ...question, sectionTitle }));
}

export function requireAnswer(questionId: string, value: string): Condition {
  return { questionId, operator: 'equals', value };
}
