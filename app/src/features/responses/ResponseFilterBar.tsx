import type { ResponseFilter, ResponseStatus } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterSelects } from '../../responseFilters/FilterSelects';
import { formatCount, SearchField, Select, spacing, useLayout, type SelectOption } from '../../ui';

const STATUS_OPTIONS: SelectOption<ResponseStatus | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'complete', label: 'Complete' },
  { value: 'partial', label: 'Partial' },
];

interface ResponseFilterBarProps {
  responseCount: number;
  searchText: string;
  onChangeSearchText(searchText: string): void;
  status: ResponseStatus | undefined;
  onChangeStatus(status: ResponseStatus | undefined): void;
  filter: ResponseFilter;
  onChangeFilter(filter: ResponseFilter): void;
}

export function ResponseFilterBar(props: ResponseFilterBarProps): ReactNode {
  const { breakpoint, isCompact, isSmallPhone } = useLayout();
  const isSingleRow = breakpoint === 'medium';
  // The compact app bar has no subtitle, so the placeholder states the count.
  const countLabel = formatCount(props.responseCount, 'response');
  const countPlaceholder = isSmallPhone ? countLabel : `Search ${countLabel}`;
  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      <View style={[styles.row, isSingleRow && styles.fill]}>
        <SearchField
          label="Search answers"
          placeholder={isCompact ? countPlaceholder : undefined}
          value={props.searchText}
          onChangeText={props.onChangeSearchText}
          style={styles.fill}
        />
        <Select
          isFilter
          label="Status"
          options={STATUS_OPTIONS}
          value={props.status}
          onChange={props.onChangeStatus}
        />
      </View>
      <FilterSelects
        filter={props.filter}
        onChange={props.onChangeFilter}
        style={isSingleRow && styles.inlineSelects}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  inlineSelects: { maxWidth: '50%', flexWrap: 'nowrap' },
});
