import { getTranslationStatus, LANGUAGES } from '@form-kiosk/domain';
import type { LanguageCode, TranslationEntry } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { findLengthError } from '../questions/editorFields/findLengthError';
import { Badge, Button, createThemedStyles, radii, spacing, Text, TextField } from '../ui';

interface TranslationFieldProps {
  /** Names the text, such as `Help text`. The input's accessible name is `<label> in Spanish`. */
  label: string;
  language: LanguageCode;
  sourceText: string;
  entry: TranslationEntry | undefined;
  /** In code points. Longer input is kept, and shows an error. */
  maxLength: number;
  /** By default the source text is above the input. */
  isSideBySide?: boolean;
  onChange(entry: TranslationEntry): void;
}

/** A source text, the input for its translation, and whether that is missing or outdated. */
export function TranslationField(props: TranslationFieldProps): ReactNode {
  const { label, language, sourceText, entry, maxLength, isSideBySide, onChange } = props;
  const styles = useStyles();
  const { englishName, direction } = LANGUAGES[language];
  const status = getTranslationStatus(entry, sourceText);
  const text = entry?.text ?? '';
  const columnStyle = isSideBySide && styles.column;

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="labelMedium" color="onSurfaceVariant" style={styles.column}>
          {label}
        </Text>
        {status === 'missing' && <Badge label="Missing" />}
        {status === 'outdated' && <Badge label="Outdated" tone="warning" icon="history" />}
      </View>
      <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
        <View style={columnStyle}>
          <Text variant="input" selectable style={isSideBySide && styles.besideInput}>
            {sourceText}
          </Text>
        </View>
        <View style={columnStyle}>
          <TextField
            label={`${label} in ${englishName}`}
            isLabelHidden
            multiline
            placeholder={englishName}
            value={text}
            error={findLengthError(text, maxLength)}
            inputStyle={direction === 'rtl' && styles.rightToLeft}
            onChangeText={(newText) => onChange({ text: newText, sourceText })}
          />
          {status === 'outdated' && (
            <Button
              label="Still correct"
              accessibilityLabel={`Still correct: ${label}`}
              variant="text"
              icon="check"
              style={styles.confirmButton}
              onPress={() => onChange({ text, sourceText })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xxs },
  // The height of a badge, so that the input does not move when the badge disappears.
  header: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stacked: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  column: { flex: 1 },
  besideInput: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  confirmButton: { alignSelf: 'flex-end' },
}));
