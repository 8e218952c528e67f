import { normalizeDigits } from '@form-kiosk/domain';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError, IconButton, ListRow, sizes, TextInput, useFieldStyles } from '../../../ui';

const INPUT_WIDTH = 52;

interface SecondsRange {
  min: number;
  max: number;
}

interface DurationRowProps {
  title: string;
  description?: string;
  range: SecondsRange;
  stepSeconds: number;
  seconds: number;
  onChange(seconds: number): void;
}

/** A number of seconds that can be stepped or typed. Only a value within `range` is reported. */
export function DurationRow(props: DurationRowProps): ReactNode {
  const { title, description, range, stepSeconds, seconds, onChange } = props;
  const fieldStyles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState<string>();
  const isInvalid = typedText !== undefined && parseSeconds(typedText, range) === undefined;

  function changeText(text: string): void {
    setTypedText(text);
    const typedSeconds = parseSeconds(text, range);
    if (typedSeconds !== undefined) {
      onChange(typedSeconds);
    }
  }

  function addSeconds(difference: number): void {
    setTypedText(undefined);
    onChange(clamp(seconds + difference, range.min, range.max));
  }

  const stepper = (
    <View style={[fieldStyles.box, fieldStyles.hairlineBox, isInvalid && fieldStyles.invalidBox]}>
      <IconButton
        icon="minus"
        label={`Decrease: ${title}`}
        color="onSurface"
        isDisabled={seconds <= range.min}
        onPress={() => addSeconds(-stepSeconds)}
      />
      <View style={{ width: INPUT_WIDTH * fontScale }}>
        <TextInput
          label={`${title}, in seconds`}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={typedText ?? `${seconds} s`}
          onChangeText={changeText}
          onBlur={() => setTypedText(isInvalid ? typedText : undefined)}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="plus"
        label={`Increase: ${title}`}
        color="onSurface"
        isDisabled={seconds >= range.max}
        onPress={() => addSeconds(stepSeconds)}
      />
    </View>
  );
  return (
    <>
      <ListRow title={title} description={description} trailing={stepper} />
      {isInvalid && <FieldError message={`Enter ${range.min} to ${range.max} seconds.`} />}
    </>
  );
}

function parseSeconds(text: string, { min, max }: SecondsRange): number | undefined {
  const seconds = Number(normalizeDigits(text).replace(/s$/, ''));
  return Number.isInteger(seconds) && seconds >= min && seconds <= max ? seconds : undefined;
}

const styles = StyleSheet.create({
  input: {
    flexBasis: 'auto',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
});
