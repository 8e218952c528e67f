import type { ResponseFilter } from '@form-kiosk/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getAnalytics } from '../../database/analytics';
import { ProGate } from '../../entitlement/ProGate';
import { useProAccess } from '../../entitlement/useProAccess';
import { FormSegmentLayout } from '../../navigation/FormSegmentLayout';
import { ExportButton } from '../../responseFilters/ExportButton';
import { NoResponsesView } from '../../responseFilters/NoResponsesView';
import { useResponseCounts } from '../../responseFilters/useResponseCounts';
import { useSharedFilter } from '../../responseFilters/useSharedFilter';
import { getCurrentDate } from '../../services/Clock';
import { useServices } from '../../services/useServices';
import { QueryView } from '../../ui';
import { AnalyticsReport } from './AnalyticsReport';
import { AnalyticsSkeleton } from './AnalyticsSkeleton';

const QUERY_VIEW_PROPS = { subject: 'the analytics', skeleton: <AnalyticsSkeleton /> };

export function AnalyticsSegment({ formId }: { formId: string }): ReactNode {
  const formCounts = useResponseCounts({ formId });
  const [filter, setFilter] = useSharedFilter(formId);
  const { hasProAccess } = useProAccess();
  const hasResponses = (formCounts.data?.totalCount ?? 0) > 0;
  return (
    <FormSegmentLayout actions={hasProAccess && hasResponses && <ExportButton filter={filter} />}>
      <ProGate
        title="Analytics is part of Pro"
        message="See completion, ratings and choices at a glance."
      >
        <QueryView query={formCounts} {...QUERY_VIEW_PROPS}>
          {() =>
            hasResponses ? (
              <AnalyticsLoader filter={filter} onChangeFilter={setFilter} />
            ) : (
              <NoResponsesView formId={formId} />
            )
          }
        </QueryView>
      </ProGate>
    </FormSegmentLayout>
  );
}

interface AnalyticsLoaderProps {
  filter: ResponseFilter;
  onChangeFilter(filter: ResponseFilter): void;
}

function AnalyticsLoader({ filter, onChangeFilter }: AnalyticsLoaderProps): ReactNode {
  const { database, clock } = useServices();
  const query = useQuery({
    queryKey: ['analytics', filter],
    queryFn: () => getAnalytics(database, filter, getCurrentDate(clock)),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={query} {...QUERY_VIEW_PROPS}>
      {(analytics) => <AnalyticsReport analytics={analytics} onChangeFilter={onChangeFilter} />}
    </QueryView>
  );
}
