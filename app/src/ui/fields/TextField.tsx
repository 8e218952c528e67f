import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { useFieldStyles } from './useFieldStyles';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  inputStyle?: TextInputProps['style'];
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { isLabelHidden, help, error, style, inputStyle, trailing, ...inputProps } = props;
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={props.label}
      isLabelHidden={isLabelHidden}
      help={help}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          {...inputProps}
          style={inputStyle}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
