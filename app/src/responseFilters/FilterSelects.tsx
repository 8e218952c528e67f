import { getVersionName, type ResponseFilter } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormVersions } from '../queries/formQueries';
import { Select, spacing } from '../ui';
import { DateRangeSelect } from './DateRangeSelect';

interface FilterSelectsProps {
  filter: ResponseFilter;
  onChange(filter: ResponseFilter): void;
  style?: StyleProp<ViewStyle>;
}

/** The version filter and the date filter, side by side. */
export function FilterSelects({ filter, onChange, style }: FilterSelectsProps): ReactNode {
  const versions = useFormVersions(filter.formId).data ?? [];
  const versionOptions = versions
    .map((version) => ({ value: version.id, label: `v${getVersionName(version, versions)}` }))
    .reverse();
  return (
    <View style={[styles.row, style]}>
      <Select<string | undefined>
        isFilter
        label="Version"
        options={[{ value: undefined, label: 'All versions' }, ...versionOptions]}
        value={filter.versionId}
        onChange={(versionId) => onChange({ ...filter, versionId })}
        style={styles.select}
      />
      <DateRangeSelect
        range={filter}
        onChange={({ startDate, endDate }) => onChange({ ...filter, startDate, endDate })}
        style={styles.select}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  select: { flexGrow: 1, flexShrink: 1, minWidth: 96 },
});
