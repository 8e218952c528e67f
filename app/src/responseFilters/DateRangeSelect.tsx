import { addLocalDays, type LocalDate } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getCurrentDate } from '../services/Clock';
import { useServices } from '../services/useServices';
import { DateField, Dialog, Select, type SelectOption } from '../ui';
import { formatDateRange, type DateRange } from './formatDateRange';

const PRESET_DAY_COUNTS = [7, 14, 30, 90];
const CUSTOM_OPTION = { label: 'Choose dates…', value: 'custom' } as const;

interface DateRangeSelectProps {
  range: DateRange;
  onChange(range: DateRange): void;
  style?: StyleProp<ViewStyle>;
}

export function DateRangeSelect({ range, onChange, style }: DateRangeSelectProps): ReactNode {
  const { clock } = useServices();
  // The dialog is visible while `draftRange` is defined.
  const [draftRange, setDraftRange] = useState<DateRange>();
  const presets = listPresets(getCurrentDate(clock));
  const selectedPreset = presets.find(
    ({ value }) => value.startDate === range.startDate && value.endDate === range.endDate,
  );
  const { startDate, endDate } = draftRange ?? {};
  const isReversed = startDate !== undefined && endDate !== undefined && startDate > endDate;

  function closeDialog(): void {
    setDraftRange(undefined);
  }

  function applyDraftRange(): void {
    closeDialog();
    onChange({ startDate, endDate });
  }

  return (
    <>
      <Select<DateRange | 'custom'>
        isFilter
        label="Dates"
        options={[...presets, CUSTOM_OPTION]}
        value={selectedPreset?.value}
        placeholder={formatDateRange(range)}
        onChange={(value) => (value === 'custom' ? setDraftRange(range) : onChange(value))}
        style={style}
      />
      <Dialog
        title="Choose dates"
        isVisible={draftRange !== undefined}
        onDismiss={closeDialog}
        actions={[
          { label: 'Cancel', onPress: closeDialog },
          { label: 'Apply', variant: 'filled', isDisabled: isReversed, onPress: applyDraftRange },
        ]}
      >
        <DateField
          label="From"
          value={startDate}
          onChange={(date) => setDraftRange({ startDate: date, endDate })}
        />
        <DateField
          label="To"
          value={endDate}
          onChange={(date) => setDraftRange({ startDate, endDate: date })}
          help="Both days are included."
          error={isReversed ? 'Choose a day on or after the first one.' : undefined}
        />
      </Dialog>
    </>
  );
}

function listPresets(today: LocalDate): SelectOption<DateRange>[] {
  const yesterday = addLocalDays(today, -1);
  return [
    { label: 'Any date', value: {} },
    { label: 'Today', value: { startDate: today, endDate: today } },
    { label: 'Yesterday', value: { startDate: yesterday, endDate: yesterday } },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      label: `Last ${dayCount} days`,
      value: { startDate: addLocalDays(today, 1 - dayCount), endDate: today },
    })),
  ];
}
