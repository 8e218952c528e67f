import { addLocalDays } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../../responseFilters/formatDateRange';
import { getCurrentDate } from '../../../services/Clock';
import { useServices } from '../../../services/useServices';
import { DateField, Field, SegmentedControl, spacing, Text } from '../../../ui';

const RECENT_DAY_COUNT = 30;

type DateMode = 'all' | 'recent' | 'custom';

const MODE_OPTIONS: { value: DateMode; label: string }[] = [
  { value: 'all', label: 'All time' },
  { value: 'recent', label: `Last ${RECENT_DAY_COUNT} days` },
  { value: 'custom', label: 'Custom' },
];

interface DateRangeFieldProps {
  range: DateRange;
  onChange(changes: DateRange): void;
}

export function DateRangeField({ range, onChange }: DateRangeFieldProps): ReactNode {
  const { clock } = useServices();
  const { startDate, endDate } = range;
  const [selectedMode, setSelectedMode] = useState<DateMode>('custom');
  const mode = startDate === undefined && endDate === undefined ? 'all' : selectedMode;
  const isReversed = startDate !== undefined && endDate !== undefined && startDate > endDate;

  function selectMode(nextMode: DateMode): void {
    const today = getCurrentDate(clock);
    setSelectedMode(nextMode);
    if (nextMode === 'all') {
      onChange({ startDate: undefined, endDate: undefined });
    } else if (nextMode !== mode) {
      onChange({ startDate: addLocalDays(today, 1 - RECENT_DAY_COUNT), endDate: today });
    }
  }

  return (
    <Field
      label="Dates"
      error={isReversed ? 'Choose an end date on or after the start date.' : undefined}
    >
      <SegmentedControl label="Dates" options={MODE_OPTIONS} value={mode} onChange={selectMode} />
      {mode === 'custom' && (
        <View style={styles.row}>
          <DateField
            label="Start date"
            isLabelHidden
            value={startDate}
            onChange={(date) => onChange({ startDate: date })}
            style={styles.date}
          />
          <Text color="onSurfaceVariant">to</Text>
          <DateField
            label="End date"
            isLabelHidden
            value={endDate}
            onChange={(date) => onChange({ endDate: date })}
            style={styles.date}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  date: { flexGrow: 1, flexBasis: 120 },
});
