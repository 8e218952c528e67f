import type { AnswerError, AnswerInput, Question } from '@form-kiosk/domain';

export interface InputProps<TQuestion extends Question = Question> {
  question: TQuestion;
  input: AnswerInput | undefined;
  /** Marks the control as invalid. The page shows the message. */
  error: AnswerError | undefined;
  /** `undefined` clears the answer. */
  onChange(input: AnswerInput | undefined): void;
  /** Whether a text field opens the keyboard when it mounts. */
  shouldAutoFocus?: boolean;
  /** Called by the keyboard's return key. Without it, that key closes the keyboard. */
  onSubmitEditing?(): void;
}
