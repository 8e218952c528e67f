import { listOperands, localDateSchema, type Condition, type Question } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { NumberField } from '../../../questions/editorFields/NumberField';
import { DateField, Select, TextField } from '../../../ui';

const FIELD_PROPS = { label: 'Answer', isLabelHidden: true };

interface OperandFieldProps {
  source: Question;
  /** After a change of the type of `source`, it can be of another kind than the field takes. */
  value: Condition['value'];
  onChange(value: Condition['value']): void;
}

/** The input for the value that a condition compares with the answer to `source`. */
export function OperandField({ source, value, onChange }: OperandFieldProps): ReactNode {
  switch (source.type) {
    case 'short_text':
    case 'long_text':
    case 'email':
      return (
        <TextField
          {...FIELD_PROPS}
          placeholder="Text"
          autoCapitalize="none"
          value={String(value ?? '')}
          onChangeText={onChange}
        />
      );
    case 'number':
      return (
        <NumberField
          {...FIELD_PROPS}
          placeholder="Number"
          initialValue={typeof value === 'number' ? value : undefined}
          onChange={onChange}
        />
      );
    case 'date':
      return (
        <DateField
          {...FIELD_PROPS}
          placeholder="Choose"
          value={localDateSchema.safeParse(value).data}
          onChange={onChange}
        />
      );
    default:
      return (
        <Select {...FIELD_PROPS} options={listOperands(source)} value={value} onChange={onChange} />
      );
  }
}
