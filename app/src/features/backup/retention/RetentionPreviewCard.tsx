import { getLocalDate, getRetentionCutoff } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/useServices';
import { formatCount, formatDate, SummaryCard } from '../../../ui';
import { CountTable } from '../CountTable';
import type { RetentionPreview } from './useRetentionForm';

interface RetentionPreviewCardProps {
  preview: RetentionPreview;
  responseCount: number;
}

export function RetentionPreviewCard(props: RetentionPreviewCardProps): ReactNode {
  const { clock } = useServices();
  const { policy, expiredCount } = props.preview;
  const cutoff = getRetentionCutoff(policy.retentionDays, policy.lastRunAt);
  const cutoffDate = getLocalDate(cutoff, clock.getUtcOffsetMinutes());
  return (
    <SummaryCard
      shape="lines"
      title={`Keeps the last ${formatCount(policy.retentionDays, 'day')}`}
      description={`Currently from ${formatDate(cutoffDate)}`}
      note="Older responses are deleted, with their signatures and photos, whenever the app is open, even in the kiosk. Backups and exports that you’ve shared keep their copies."
    >
      <CountTable
        columns={[
          { label: 'To delete now', count: expiredCount, isDestructive: expiredCount > 0 },
          { label: 'To keep', count: Math.max(0, props.responseCount - expiredCount) },
        ]}
      />
    </SummaryCard>
  );
}
