import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { usePreferences, useUpdatePreferences } from '../../queries/usePreferences';
import { useServices } from '../../services/useServices';
import { KioskScreen } from './KioskScreen';
import { ResponseWriter } from './session/ResponseWriter';
import { KioskModeContext } from './useKioskMode';

/** Mounts either the kiosk or `children`, the admin area, and never both. */
export function KioskModeSwitch({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { activeKioskFormId } = usePreferences();
  const { mutateAsync: updatePreferences } = useUpdatePreferences();
  const [hasExited, setHasExited] = useState(false);
  const [responseWriter] = useState(() => new ResponseWriter(services));

  async function enterKiosk(formId: string): Promise<void> {
    await updatePreferences({ activeKioskFormId: formId });
    setHasExited(false);
  }

  // Staff get out even if storage is full. The next restart then reopens the kiosk.
  async function exitKiosk(): Promise<void> {
    await Promise.allSettled([
      updatePreferences({ activeKioskFormId: null }),
      services.kioskDevice.releaseLock(),
    ]);
    setHasExited(true);
  }

  const isKioskActive = activeKioskFormId !== null && !hasExited;
  return (
    <KioskModeContext value={{ hasExited, responseWriter, enterKiosk, exitKiosk }}>
      {isKioskActive ? <KioskScreen formId={activeKioskFormId} /> : children}
    </KioskModeContext>
  );
}
