import type { KioskSettings } from '@form-kiosk/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { findKioskPin } from '../../../database/kioskPins';
import { RendererProvider } from '../../../formRenderer';
import { useServices } from '../../../services/useServices';
import { KIOSK_THEMES } from '../../../ui';
import { useAppStateChange } from '../../../useAppStateChange';
import { CoverableView } from '../CoverableView';
import { ExitCorner } from './ExitCorner';
import { PinGuard } from './PinGuard';
import { PinPrompt } from './PinPrompt';

interface ExitGateProps extends PropsWithChildren {
  formId: string;
  formTitle: string;
  settings: KioskSettings;
  onExit(): Promise<void>;
}

/** The only way out of the kiosk: the hidden corner, then the PIN prompt if the form has a PIN. */
export function ExitGate(props: ExitGateProps): ReactNode {
  const { formId, formTitle, settings, onExit, children } = props;
  const pinGuard = usePinGuard(formId);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  // Timers stop while the device sleeps, so typed digits would otherwise wait for the next person.
  useAppStateChange(() => setIsPromptOpen(false));

  const prompt =
    isPromptOpen && pinGuard ? (
      <RendererProvider theme={KIOSK_THEMES[settings.themeName]} textSize="large" language="en">
        <PinPrompt
          pinGuard={pinGuard}
          settings={settings}
          formTitle={formTitle}
          onVerified={onExit}
          onClose={() => setIsPromptOpen(false)}
        />
      </RendererProvider>
    ) : undefined;

  return (
    <CoverableView cover={prompt}>
      {children}
      {pinGuard !== undefined && (
        <ExitCorner
          hasPin={pinGuard !== null}
          onActivate={pinGuard === null ? () => void onExit() : () => setIsPromptOpen(true)}
        />
      )}
    </CoverableView>
  );
}

/** Returns null if the form has no PIN, and `undefined` until that is known. */
function usePinGuard(formId: string): PinGuard | null | undefined {
  const services = useServices();
  const { data: kioskPin } = useQuery({
    queryKey: ['kioskPin', formId],
    queryFn: async () => (await findKioskPin(services.database, formId)) ?? null,
    staleTime: 'static',
    retry: true,
  });
  const pinGuard = useMemo(
    () => kioskPin && new PinGuard(services, kioskPin),
    [services, kioskPin],
  );
  useEffect(() => {
    pinGuard?.start();
    return () => pinGuard?.stop();
  }, [pinGuard]);
  return pinGuard;
}
