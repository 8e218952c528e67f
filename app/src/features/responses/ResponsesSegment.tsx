import type { ResponseQuery, ResponseStatus } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { FormSegmentLayout } from '../../navigation/FormSegmentLayout';
import { ExportButton } from '../../responseFilters/ExportButton';
import { NoMatchesView } from '../../responseFilters/NoMatchesView';
import { NoResponsesView } from '../../responseFilters/NoResponsesView';
import { useResponseCounts } from '../../responseFilters/useResponseCounts';
import { useSharedFilter } from '../../responseFilters/useSharedFilter';
import { formatCount, QueryView } from '../../ui';
import { useDebouncedValue } from '../../useDebouncedValue';
import { ResponseBrowser } from './ResponseBrowser';
import { ResponseFilterBar } from './ResponseFilterBar';
import { ResponsesMenu } from './ResponsesMenu';

const SEARCH_DELAY_MILLISECONDS = 150;

export function ResponsesSegment({ formId }: { formId: string }): ReactNode {
  const formCounts = useResponseCounts({ formId });
  const [filter, setFilter] = useSharedFilter(formId);
  const [status, setStatus] = useState<ResponseStatus>();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MILLISECONDS) || undefined;

  const query: ResponseQuery = { ...filter, status, searchText };
  const criteria = [filter.versionId, filter.startDate, filter.endDate, status, searchText];
  const isFiltered = criteria.some((criterion) => criterion !== undefined);
  const responseCount = formCounts.data?.totalCount ?? 0;

  function clearFilters(): void {
    setFilter({ formId });
    setStatus(undefined);
    setTypedText('');
  }

  if (responseCount === 0) {
    return (
      <FormSegmentLayout>
        <QueryView query={formCounts} subject="the responses">
          {() => <NoResponsesView formId={formId} />}
        </QueryView>
      </FormSegmentLayout>
    );
  }
  return (
    <FormSegmentLayout
      subtitle={formatCount(responseCount, 'response')}
      actions={
        <>
          <ExportButton filter={filter} />
          <ResponsesMenu query={query} isFiltered={isFiltered} />
        </>
      }
    >
      <ResponseBrowser
        query={query}
        onClearFilters={isFiltered ? clearFilters : undefined}
        header={
          <ResponseFilterBar
            responseCount={responseCount}
            searchText={typedText}
            onChangeSearchText={setTypedText}
            status={status}
            onChangeStatus={setStatus}
            filter={filter}
            onChangeFilter={setFilter}
          />
        }
        emptyView={
          <NoMatchesView
            message="Try fewer words or other filters."
            onClearFilters={clearFilters}
          />
        }
      />
    </FormSegmentLayout>
  );
}
