import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice, radii, Skeleton, SkeletonBlock } from '../../../ui';
import type { ExportPlan } from '../files/exportPlan';
import { FileCard } from './FileCard';

const FILE_CARD_HEIGHT = 232;

interface ExportPreviewProps {
  planQuery: UseQueryResult<ExportPlan>;
  /** Whether the form has responses, whatever the filter. */
  hasResponses: boolean;
  onClearFilters(): void;
}

/** The file that the options produce, or the reason why there is none. */
export function ExportPreview({
  planQuery,
  hasResponses,
  onClearFilters,
}: ExportPreviewProps): ReactNode {
  if (!hasResponses) {
    return (
      <Notice
        title="This form has no responses yet"
        message="Launch its kiosk to collect some, or choose another form."
      />
    );
  }
  if (planQuery.data?.rowCount === 0) {
    return (
      <Notice
        title="No responses match"
        message="Choose other dates or versions."
        actions={[{ label: 'Clear filters', onPress: onClearFilters }]}
      />
    );
  }
  if (planQuery.data !== undefined) {
    return <FileCard plan={planQuery.data} />;
  }
  if (planQuery.isError) {
    return (
      <Notice
        tone="error"
        title="Couldn’t load the responses"
        message="Nothing was changed or lost."
        actions={[{ label: 'Try again', onPress: planQuery.refetch }]}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={FILE_CARD_HEIGHT} borderRadius={radii.card} />
    </Skeleton>
  );
}
