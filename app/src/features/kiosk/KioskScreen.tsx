import type { ReactNode } from 'react';
import { Screen } from '../../ui';

export function KioskScreen({ formId }: { formId: string }): ReactNode {
  return <Screen key={formId} />;
}
