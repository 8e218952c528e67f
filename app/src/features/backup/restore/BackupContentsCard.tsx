import { getLocalDateTime } from '@form-kiosk/domain';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/useServices';
import { formatDate, SummaryCard } from '../../../ui';
import { CountTable } from '../CountTable';
import type { RestorePlan } from '../files/planRestore';

interface BackupContentsCardProps {
  fileName: string;
  plan: RestorePlan;
}

export function BackupContentsCard({ fileName, plan }: BackupContentsCardProps): ReactNode {
  const { clock } = useServices();
  const { kind, deviceName, createdAt, forms } = plan.manifest;
  const creationTime = getLocalDateTime(createdAt, clock.getUtcOffsetMinutes());
  return (
    <SummaryCard
      shape={kind === 'backup' ? 'check' : 'radio'}
      title={fileName}
      description={`${deviceName} · ${formatDate(creationTime, 'd MMM yyyy, H:mm')}`}
    >
      <CountTable
        columns={[
          { label: 'Forms', count: forms.length },
          { label: 'Versions', count: sumBy(forms, (form) => form.versions.length) },
          { label: 'Responses', count: sumBy(plan.changes, (change) => change.responseCount) },
        ]}
      />
    </SummaryCard>
  );
}
