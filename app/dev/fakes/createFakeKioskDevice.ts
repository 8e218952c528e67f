import { noop } from 'es-toolkit';
import type { KioskDevice, LockState } from '../../src/services/KioskDevice';

/** `grantedState` is the result of a lock request. The default refuses, like an unmanaged iPad. */
export function createFakeKioskDevice(grantedState: LockState = 'unlocked'): KioskDevice {
  let lockState: LockState = 'unlocked';
  return {
    getLockState: async () => lockState,
    requestLock: async () => (lockState = grantedState),
    releaseLock: async () => (lockState = 'unlocked'),
    setKeepAwake: noop,
    setImmersiveMode: noop,
    setSecureWindow: noop,
    clearClipboard: noop,
    playSelectionHaptic: noop,
  };
}
