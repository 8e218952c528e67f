import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../ui';
import { findLengthError } from './findLengthError';
import { joinLines } from './joinLines';

interface LimitedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** In code points. Longer input is kept, and shows an error. */
  maxLength: number;
  /** By default the text wraps but has no line breaks, and Return closes the keyboard. */
  hasParagraphs?: boolean;
  onChangeText(text: string): void;
}

export function LimitedTextField(props: LimitedTextFieldProps): ReactNode {
  const { maxLength, hasParagraphs, error, onChangeText, ...fieldProps } = props;
  return (
    <TextField
      multiline
      submitBehavior={hasParagraphs ? 'newline' : 'blurAndSubmit'}
      enterKeyHint={hasParagraphs ? undefined : 'done'}
      error={findLengthError(props.value, maxLength) ?? error}
      onChangeText={(text) => onChangeText(hasParagraphs ? text : joinLines(text))}
      {...fieldProps}
    />
  );
}
