import type { ResponseFilter } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui';

interface EmptyNoticeProps {
  filter: ResponseFilter;
  onClearFilters(): void;
}

export function EmptyNotice({ filter, onClearFilters }: EmptyNoticeProps): ReactNode {
  const isFiltered = (filter.versionId ?? filter.startDate ?? filter.endDate) !== undefined;
  return isFiltered ? (
    <Notice
      title="No responses match"
      message="Choose other dates or versions."
      actions={[{ label: 'Clear filters', onPress: onClearFilters }]}
    />
  ) : (
    <Notice
      title="Nothing to export yet"
      message="Launch the kiosk to collect responses, or choose another form."
    />
  );
}
