import type { ResponseStatus } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';

export function StatusBadge({ status }: { status: ResponseStatus }): ReactNode {
  return status === 'complete' ? (
    <Badge label="Complete" tone="success" icon="check" />
  ) : (
    <Badge label="Partial" tone="warning" icon="circle-half-full" />
  );
}
