import type { PropsWithChildren, ReactNode } from 'react';
import { LaunchKioskContext } from '../../navigation/useLaunchKiosk';
import { useUpdatePreferences } from '../../queries/usePreferences';

export function KioskLaunchProvider({ children }: PropsWithChildren): ReactNode {
  const { mutate } = useUpdatePreferences();
  return (
    <LaunchKioskContext value={(formId) => mutate({ activeKioskFormId: formId })}>
      {children}
    </LaunchKioskContext>
  );
}
