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
  const isMultiline = question.type === 'long_text';
  const doesReturnAdvance = onSubmitEditing !== undefined && !isMultiline;
  return (
    <KioskTextInput
      label={question.label}
      value={input?.kind === 'text' ? input.text : ''}
      onChangeText={(text) => onChange(text === '' ? undefined : { kind: 'text', text })}
      hasError={error !== undefined}
      autoFocus={shouldAutoFocus}
      autoCapitalize={question.type === 'email' ? 'none' : 'sentences'}
      keyboardType={getKeyboardType(question)}
      multiline={isMultiline}
      {...(doesReturnAdvance && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing,
      })}
    />
  );
}

function getKeyboardType(question: TypedQuestion): TextInputProps['keyboardType'] {
  switch (question.type) {
    case 'short_text':
    case 'long_text':
      return 'default';
    case 'email':
      return 'email-address';
    case 'phone':
      return 'phone-pad';
    case 'number': {
      // The numeric keyboard of iOS has no minus sign.
      const canBeNegative = question.min === undefined || question.min < 0;
      return canBeNegative && Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    }
  }
}
