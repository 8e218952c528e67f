import type { Question, QuestionByType } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { KioskTextInput } from '../../formRenderer/controls/KioskTextInput';
import type { InputProps } from './InputProps';

const TYPED_QUESTION_TYPES = ['short_text', 'long_text', 'email', 'phone', 'number'] as const;

type TypedQuestion = QuestionByType[(typeof TYPED_QUESTION_TYPES)[number]];

/** Returns true if `question` is answered with the system keyboard. */
export function isTypedQuestion(question: Question): boolean {
  return TYPED_QUESTION_TYPES.some((type) => type === question.type);
}

export function TextAnswerInput(props: InputProps<TypedQuestion>): ReactNode {
  const { question, input, error, onChange, shouldAutoFocus, onSubmitEditing } = props;
  const doesReturnAdvance = onSubmitEditing !== undefined && question.type !== 'long_text';
  return (
    <KioskTextInput
      label={question.label}
      value={input?.kind === 'text' ? input.text : ''}
      onChangeText={(text) => onChange(text === '' ? undefined : { kind: 'text', text })}
      hasError={error !== undefined}
      autoFocus={shouldAutoFocus}
      {...getKeyboardProps(question)}
      {...(doesReturnAdvance && { submitBehavior: 'submit', onSubmitEditing })}
    />
  );
}

function getKeyboardProps(
  question: TypedQuestion,
): Pick<TextInputProps, 'keyboardType' | 'autoCapitalize' | 'multiline'> {
  switch (question.type) {
    case 'short_text':
      // Most short answers are names. An automatic capital could violate a pattern.
      return { autoCapitalize: question.pattern ? 'none' : 'words' };
    case 'long_text':
      return { autoCapitalize: 'sentences', multiline: true };
    case 'email':
      return { autoCapitalize: 'none', keyboardType: 'email-address' };
    case 'phone':
      return { keyboardType: 'phone-pad' };
    case 'number': {
      // The numeric keyboard of iOS has no minus sign.
      const needsMinusKey = Platform.OS === 'ios' && (question.min ?? -Infinity) < 0;
      return { keyboardType: needsMinusKey ? 'numbers-and-punctuation' : 'numeric' };
    }
  }
}
