import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useProAccess } from '../../entitlement/useProAccess';
import { LaunchKioskContext } from '../../navigation/useLaunchKiosk';
import { LaunchDialog } from './launch/LaunchDialog';
import { useLaunchFlow } from './launch/useLaunchFlow';
import { SetPinDialog } from './pin/SetPinDialog';

export function KioskLaunchProvider({ children }: PropsWithChildren): ReactNode {
  const { runWithProAccess } = useProAccess();
  const { pausedLaunch, startLaunch, cancelLaunch } = useLaunchFlow();
  const [isSettingPin, setIsSettingPin] = useState(false);

  function continueWithPin(): void {
    setIsSettingPin(false);
    // Otherwise the offer of a PIN would reappear while the checks run again.
    cancelLaunch();
    pausedLaunch?.retryLaunch();
  }

  return (
    <LaunchKioskContext value={(formId) => runWithProAccess(() => startLaunch(formId))}>
      {children}
      <LaunchDialog
        pausedLaunch={isSettingPin ? undefined : pausedLaunch}
        onSetPin={() => setIsSettingPin(true)}
        onCancel={cancelLaunch}
      />
      {pausedLaunch !== undefined && (
        <SetPinDialog
          formId={pausedLaunch.formId}
          isVisible={isSettingPin}
          onCancel={() => setIsSettingPin(false)}
          onComplete={continueWithPin}
        />
      )}
    </LaunchKioskContext>
  );
}
