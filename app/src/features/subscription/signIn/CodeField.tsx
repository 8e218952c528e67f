import { normalizeDigits, SIGN_IN_CODE_LENGTH } from '@form-kiosk/domain';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, Field, spacing, Text, TextInput, useFieldStyles } from '../../../ui';

const LABEL = 'Sign-in code';
const MAX_DIGIT_FONT_SCALE = 1.4;

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange(code: string): void;
}

/** One invisible input covers the digit boxes, so paste, autofill and screen readers work as usual. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused ? code.length : undefined;
  return (
    <Field label={LABEL} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(SIGN_IN_CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                index === SIGN_IN_CODE_LENGTH / 2 && styles.groupStart,
                index === caretIndex && fieldStyles.focusedBox,
                error !== undefined && fieldStyles.invalidBox,
              ]}
            >
              <Text variant="numberMedium" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
                {code[index]}
              </Text>
              {index === caretIndex && <View style={styles.caret} />}
            </View>
          ))}
        </View>
        <TextInput
          label={LABEL}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: { flex: 1, minHeight: 64, justifyContent: 'center' },
  groupStart: { marginLeft: spacing.xs },
  caret: { width: 2, height: 28, backgroundColor: colors.primary },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
