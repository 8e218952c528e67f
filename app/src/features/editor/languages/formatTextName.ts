import { findQuestion, getQuestionNumber, listCategories } from '@form-kiosk/domain';
import type { FormDefinition, FormText } from '@form-kiosk/domain';

const FIELD_NAMES: Record<FormText['field'], string> = {
  title: 'Form title',
  description: 'Description',
  section: 'Section title',
  label: 'Question',
  help: 'Help text',
  body: 'Text',
  option: 'Option',
  minLabel: 'Low label',
  maxLabel: 'High label',
};

/** Returns `Form title`, `Question 4` or `Question 4 · Option 2`. */
export function formatTextName(text: FormText, definition: FormDefinition): string {
  const fieldName = FIELD_NAMES[text.field];
  const question = findQuestion(definition, text.questionId);
  if (question === undefined || text.field === 'section') {
    return fieldName;
  }
  const questionName = `Question ${getQuestionNumber(definition, question.id)}`;
  if (text.field === 'label') {
    return questionName;
  }
  if (text.field === 'option') {
    const optionIndex = listCategories(question).findIndex(
      ({ key }) => text.key === `${key}.option`,
    );
    return `${questionName} · ${fieldName} ${optionIndex + 1}`;
  }
  return `${questionName} · ${fieldName}`;
}
