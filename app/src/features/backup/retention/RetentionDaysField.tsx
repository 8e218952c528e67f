import { RETENTION_DAYS } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { Field, SegmentedControl, TextField } from '../../../ui';

const PRESET_DAYS = ['7', '30', '90'];
const CUSTOM_VALUE = 'custom';
const OPTIONS = [
  ...PRESET_DAYS.map((days) => ({ value: days, label: `${days} days` })),
  { value: CUSTOM_VALUE, label: 'Custom' },
];
const LABEL = 'Keep responses for';
const ERROR = `Enter a whole number from ${RETENTION_DAYS.min} to ${RETENTION_DAYS.max}.`;

interface RetentionDaysFieldProps {
  text: string;
  isValid: boolean;
  onChange(text: string): void;
}

export function RetentionDaysField({
  text,
  isValid,
  onChange,
}: RetentionDaysFieldProps): ReactNode {
  const [isCustom, setIsCustom] = useState(!PRESET_DAYS.includes(text));

  function selectOption(value: string): void {
    setIsCustom(value === CUSTOM_VALUE);
    if (value !== CUSTOM_VALUE) {
      onChange(value);
    }
  }

  return (
    <>
      <Field label={LABEL}>
        <SegmentedControl
          label={LABEL}
          options={OPTIONS}
          value={isCustom ? CUSTOM_VALUE : text}
          onChange={selectOption}
        />
      </Field>
      {isCustom && (
        <TextField
          label="Number of days"
          value={text}
          error={isValid ? undefined : ERROR}
          onChangeText={onChange}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
    </>
  );
}
