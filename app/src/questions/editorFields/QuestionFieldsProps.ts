import type { Question } from '@form-kiosk/domain';

export interface QuestionFieldsProps<TQuestion extends Question = Question> {
  question: TQuestion;
  /** False until a failed Publish, so that a new question does not open with errors. */
  shouldFlagEmptyFields: boolean;
  onChange(question: Question): void;
}
