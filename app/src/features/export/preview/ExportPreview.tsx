import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice, radii, Skeleton, SkeletonBlock } from '../../../ui';
import type { ExportPlan } from '../files/exportPlan';
import { EmptyNotice } from './EmptyNotice';
import { FileCard } from './FileCard';

const FILE_CARD_HEIGHT = 232;

interface ExportPreviewProps {
  planQuery: UseQueryResult<ExportPlan>;
  onClearFilters(): void;
}

/** The file that the options produce, or the reason why there is none. */
export function ExportPreview({ planQuery, onClearFilters }: ExportPreviewProps): ReactNode {
  const plan = planQuery.data;
  if (plan?.rowCount === 0) {
    return <EmptyNotice filter={plan.filter} onClearFilters={onClearFilters} />;
  }
  if (plan !== undefined) {
    return <FileCard plan={plan} />;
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
