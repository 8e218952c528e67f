import { parsePin, PIN_LENGTH } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, spacing, Text, TextField } from '../../../ui';

const LENGTH_DESCRIPTION = `${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`;

const PIN_INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  contextMenuHidden: true,
} as const;

interface PinEntry {
  pinText: string;
  confirmationText: string;
}

export const EMPTY_PIN_ENTRY: PinEntry = { pinText: '', confirmationText: '' };

interface PinFieldsProps {
  entry: PinEntry;
  shouldShowErrors: boolean;
  onChange(entry: PinEntry): void;
  onSubmit(): void;
}

export function PinFields(props: PinFieldsProps): ReactNode {
  const { entry, shouldShowErrors, onChange, onSubmit } = props;
  const [isRevealed, setIsRevealed] = useState(false);
  const pin = parsePin(entry.pinText);
  const isValid = pin !== undefined;
  const isConfirmed = isValid && pin === parsePin(entry.confirmationText);
  return (
    <>
      <TextField
        {...PIN_INPUT_PROPS}
        autoFocus
        label={`PIN, ${LENGTH_DESCRIPTION}`}
        secureTextEntry={!isRevealed}
        value={entry.pinText}
        onChangeText={(pinText) => onChange({ ...entry, pinText })}
        error={shouldShowErrors && !isValid ? `Enter ${LENGTH_DESCRIPTION}.` : undefined}
        trailing={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide PIN' : 'Show PIN'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      <TextField
        {...PIN_INPUT_PROPS}
        label="Enter it again"
        secureTextEntry={!isRevealed}
        value={entry.confirmationText}
        onChangeText={(confirmationText) => onChange({ ...entry, confirmationText })}
        onSubmitEditing={onSubmit}
        error={
          shouldShowErrors && isValid && !isConfirmed ? 'Enter the same PIN twice.' : undefined
        }
        trailing={
          isConfirmed && (
            <View style={styles.match}>
              <Icon name="check" color="primary" />
              <Text variant="labelMedium" color="primary">
                Matches
              </Text>
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  match: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingRight: spacing.sm },
});
