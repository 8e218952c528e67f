import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, SegmentedControl, SwitchRow } from '../../../ui';
import type { ExportFormat, ExportOptions } from '../files/exportPlan';

const FORMAT_OPTIONS: { value: ExportFormat; label: string; help?: string }[] = [
  { value: 'csv', label: 'CSV' },
  {
    value: 'xlsx',
    label: 'Excel',
    help: 'Keeps phone numbers and postcodes as typed, and adds each response’s language and device.',
  },
  {
    value: 'zip',
    label: 'ZIP',
    help: 'The CSV with every signature and photo, each named after its response ID and column.',
  },
];

interface FormatFieldProps {
  options: ExportOptions;
  onChange(changes: Partial<ExportOptions>): void;
}

export function FormatField({ options, onChange }: FormatFieldProps): ReactNode {
  const help = FORMAT_OPTIONS.find(({ value }) => value === options.format)?.help;
  return (
    <View>
      <Field label="Format" help={help}>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => onChange({ format })}
        />
      </Field>
      {options.format !== 'xlsx' && (
        <SwitchRow
          label="Use semicolons"
          description="If your spreadsheet writes 1.5 as 1,5"
          value={options.delimiter === ';'}
          onChange={(isEnabled) => onChange({ delimiter: isEnabled ? ';' : ',' })}
        />
      )}
    </View>
  );
}
