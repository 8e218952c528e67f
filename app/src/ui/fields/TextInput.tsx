import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../display/Text';
import { useAppTheme } from '../theme/theme';
import { useFieldStyles } from './useFieldStyles';

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  /** The accessible name. */
  label: string;
}

/** A themed text input without a box. */
export function TextInput({ label, style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const styles = useFieldStyles();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
