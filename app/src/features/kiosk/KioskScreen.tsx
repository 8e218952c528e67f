import { DEFAULT_KIOSK_SETTINGS } from '@form-kiosk/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RendererProvider } from '../../formRenderer';
import { useServices } from '../../services/useServices';
import { KIOSK_THEMES, Screen } from '../../ui';
import { ExitGate } from './exit/ExitGate';
import { KioskWindow } from './KioskWindow';
import { AskStaffPage } from './session/AskStaffPage';
import { getKioskForm } from './session/getKioskForm';
import { RunningKiosk } from './session/RunningKiosk';
import { useKioskMode } from './useKioskMode';

export function KioskScreen({ formId }: { formId: string }): ReactNode {
  return (
    <KioskWindow>
      <KioskContent formId={formId} />
    </KioskWindow>
  );
}

function KioskContent({ formId }: { formId: string }): ReactNode {
  const { database } = useServices();
  const { data: kioskForm, failureCount } = useQuery({
    queryKey: ['kioskForm', formId],
    queryFn: () => getKioskForm(database, formId),
    staleTime: 'static',
    // Nobody attends the device, so a failed read is repeated without a button.
    retry: true,
  });
  if (kioskForm !== undefined) {
    return <RunningKiosk kioskForm={kioskForm} />;
  }
  return failureCount === 0 ? <Screen /> : <UnavailableKiosk formId={formId} />;
}

function UnavailableKiosk({ formId }: { formId: string }): ReactNode {
  const { exitKiosk } = useKioskMode();
  const { themeName, textSize } = DEFAULT_KIOSK_SETTINGS;
  return (
    <ExitGate formId={formId} formTitle="" settings={DEFAULT_KIOSK_SETTINGS} onExit={exitKiosk}>
      <RendererProvider theme={KIOSK_THEMES[themeName]} textSize={textSize} language="en">
        <AskStaffPage />
      </RendererProvider>
    </ExitGate>
  );
}
