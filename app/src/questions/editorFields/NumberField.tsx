import { getDecimalSeparator, isAmbiguousNumber, parseNumber } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../services/useServices';
import { TextField, type FieldProps } from '../../ui';

interface NumberFieldProps extends FieldProps {
  initialValue: number | undefined;
  placeholder: string;
  /** Selects a keypad without a sign or a decimal separator. */
  isCount?: boolean;
  /** Receives `undefined` while the text is empty or is not a number. */
  onChange(value: number | undefined): void;
}

/** Holds the text as typed, so that `1.` and `-` are not rewritten on the way to a number. */
export function NumberField(props: NumberFieldProps): ReactNode {
  const { initialValue, isCount, onChange, ...fieldProps } = props;
  const locale = useServices().deviceInfo.getLocale();
  const [text, setText] = useState(() =>
    String(initialValue ?? '').replace('.', getDecimalSeparator(locale)),
  );
  // The decimal pad of iOS has no minus sign.
  const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

  return (
    <TextField
      {...fieldProps}
      value={text}
      error={findNumberError(text, locale)}
      keyboardType={isCount ? 'number-pad' : signedKeyboardType}
      autoCorrect={false}
      onChangeText={(newText) => {
        setText(newText);
        onChange(parseNumber(newText, locale));
      }}
    />
  );
}

function findNumberError(text: string, locale: string): string | undefined {
  const hasNoDigitsYet = /^\s*-?[.,]?\s*$/.test(text);
  if (hasNoDigitsYet || parseNumber(text, locale) !== undefined) {
    return undefined;
  }
  return isAmbiguousNumber(text) ? 'Leave out the thousands separator.' : 'Enter a number.';
}
