import type { FormStatus } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField, SegmentedControl, Select, spacing, useLayout } from '../../ui';

export interface FormFilter {
  searchText: string;
  status: FormStatus | 'all';
}

export const EMPTY_FORM_FILTER: FormFilter = { searchText: '', status: 'all' };

const STATUS_OPTIONS: { value: FormFilter['status']; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'archived', label: 'Archived' },
];

interface FormFilterBarProps {
  filter: FormFilter;
  onChange(filter: FormFilter): void;
}

export function FormFilterBar({ filter, onChange }: FormFilterBarProps): ReactNode {
  const { isCompact } = useLayout();
  const statusProps = {
    label: 'Status',
    options: STATUS_OPTIONS,
    value: filter.status,
    onChange: (status: FormFilter['status']) => onChange({ ...filter, status }),
  };
  return (
    <View style={styles.bar}>
      {!isCompact && <SegmentedControl {...statusProps} />}
      <SearchField
        label="Search forms"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
        style={[styles.search, !isCompact && styles.limitedSearch]}
      />
      {isCompact && <Select isFilter {...statusProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  search: { flex: 1 },
  limitedSearch: { maxWidth: 294 },
});
