import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSnapshot } from 'valtio';
import { Notice } from '../../ui';
import { useKioskMode } from './useKioskMode';
import { useLockState } from './useLockState';

/** Tells staff who have left the kiosk what still needs their attention. */
export function KioskExitNotices(): ReactNode {
  const { hasExited, responseWriter } = useKioskMode();
  const { unsavedResponseCount } = useSnapshot(responseWriter.state);
  return (
    <>
      {unsavedResponseCount > 0 && (
        <Notice
          tone="error"
          title="The last response isn’t saved yet"
          message="Free some storage on this device, and don’t close the app. The response is saved as soon as there is room."
        />
      )}
      {hasExited && <SystemLockNotice />}
    </>
  );
}

function SystemLockNotice(): ReactNode {
  const lockState = useLockState();
  if (lockState === 'unlocked') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      title="This device is still locked to the app"
      message={`Sharing and the browser won’t open until you unlock it. ${getUnlockInstruction(lockState)}`}
    />
  );
}

function getUnlockInstruction(lockState: 'pinned' | 'locked'): string {
  if (Platform.OS === 'ios') {
    return 'Triple-click the top, side or Home button to end Guided Access, or ask your IT team.';
  }
  return lockState === 'pinned'
    ? 'To unpin it, swipe up and hold, or hold Back and Overview together.'
    : 'Ask your IT team to end lock task mode.';
}
